import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useConfirm } from '../components';

/** Returns a function that resolves with whether changes may be dropped; it asks when `isDirty`. */
function useConfirmDiscard(isDirty) {
  const confirm = useConfirm();
  return async () =>
    !isDirty ||
    confirm({
      title: 'Discard changes?',
      message: 'What you entered hasn’t been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
}

/**
 * Asks before the screen is left while `isDirty`, and calls `onLeave` once it may be. Returns a
 * function that lifts the guard.
 */
export function useDiscardGuard(isDirty, onLeave) {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard(isDirty);
  const isLeavingAllowedRef = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (isLeavingAllowedRef.current || (await confirmDiscard())) {
      onLeave?.();
      navigation.dispatch(data.action);
    }
  });

  return function allowLeaving() {
    isLeavingAllowedRef.current = true;
    onLeave?.();
  };
}
