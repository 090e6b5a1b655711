import { useCopyConfirmation } from '../hooks/useCopyConfirmation';
import { BadgeButton } from './BadgeButton';

/** The badge itself confirms the copy too, because on Android a sheet covers the toast. */
export function ConfirmationButton({ confirmation }) {
  const { isCopied, buttonProps } = useCopyConfirmation(confirmation);
  return confirmation ? (
    <BadgeButton {...buttonProps} tone={isCopied ? 'success' : 'neutral'} />
  ) : null;
}
