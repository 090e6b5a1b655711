import { useEffect, useState } from 'react';
import { showToast } from '../../../components';
import { useServices } from '../../../services/ServicesContext';

const COPIED_DURATION_MS = 3000;

/** The props of a button that copies `confirmation`. Its icon is a check for a moment afterwards. */
export function useCopyConfirmation(confirmation) {
  const { clipboard } = useServices();
  const [isCopied, setIsCopied] = useState(false);

  useEffect(() => {
    const timeoutId = isCopied ? setTimeout(setIsCopied, COPIED_DURATION_MS, false) : undefined;
    return () => clearTimeout(timeoutId);
  }, [isCopied]);

  async function copyConfirmation() {
    await clipboard.setText(confirmation);
    setIsCopied(true);
    showToast('Confirmation number copied');
  }

  return {
    label: confirmation,
    'aria-label': `Copy confirmation number ${confirmation}`,
    icon: isCopied ? 'check' : 'content-copy',
    tone: isCopied ? 'success' : 'neutral',
    onPress: copyConfirmation,
  };
}
