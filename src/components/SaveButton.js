import { useState } from 'react';
import { Button } from './Button';

/**
 * Shows a spinner until the promise that `onSave` returns is settled. The state is kept here, so
 * that a save does not render the whole form again. `isSaving` shows it for a save begun elsewhere.
 */
export function SaveButton({ onSave, isSaving = false, ...buttonProps }) {
  const [isPending, setIsPending] = useState(false);

  async function handlePress() {
    setIsPending(true);
    try {
      await onSave();
    } finally {
      setIsPending(false);
    }
  }

  return <Button isLoading={isSaving || isPending} onPress={handlePress} {...buttonProps} />;
}
