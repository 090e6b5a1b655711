import { useEffect, useState } from 'react';
import { showToast } from '../../../components';
import { useServices } from '../../../services/ServicesContext';

const COPIED_DURATION_MS = 3000;

/** `buttonProps` make a button copy `confirmation`. `isCopied` is true for a moment afterwards. */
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

  const buttonProps = {
    label: confirmation,
    'aria-label': `Copy confirmation number ${confirmation}`,
    icon: isCopied ? 'check' : 'content-copy',
    onPress: copyConfirmation,
  };
  return { isCopied, buttonProps };
}
