import { showToast } from '../../../components';
import { useServices } from '../../../services/ServicesContext';
import { BadgeButton } from './BadgeButton';

export function ConfirmationButton({ confirmation }) {
  const { clipboard } = useServices();
  if (!confirmation) {
    return null;
  }

  async function copyConfirmation() {
    await clipboard.setText(confirmation);
    showToast('Confirmation number copied');
  }

  return (
    <BadgeButton
      label={confirmation}
      aria-label={`Copy confirmation number ${confirmation}`}
      icon="content-copy"
      onPress={copyConfirmation}
    />
  );
}
