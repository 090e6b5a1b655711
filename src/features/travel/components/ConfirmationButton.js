import { useEffect, useState } from 'react';
import { showToast } from '../../../components';
import { useServices } from '../../../services/ServicesContext';
import { BadgeButton } from './BadgeButton';

const COPIED_DURATION_MS = 3000;

/** The badge itself confirms the copy too, because on Android a sheet covers the toast. */
export function ConfirmationButton({ confirmation }) {
  const { clipboard } = useServices();
  const [isCopied, setIsCopied] = useState(false);

  useEffect(() => {
    const timeoutId = isCopied ? setTimeout(setIsCopied, COPIED_DURATION_MS, false) : undefined;
    return () => clearTimeout(timeoutId);
  }, [isCopied]);

  if (!confirmation) {
    return null;
  }

  async function copyConfirmation() {
    await clipboard.setText(confirmation);
    setIsCopied(true);
    showToast('Confirmation number copied');
  }

  return (
    <BadgeButton
      label={confirmation}
      aria-label={`Copy confirmation number ${confirmation}`}
      icon={isCopied ? 'check' : 'content-copy'}
      tone={isCopied ? 'success' : 'neutral'}
      onPress={copyConfirmation}
    />
  );
}
