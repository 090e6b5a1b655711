import { useState } from 'react';
import { useDispatch, useStore } from 'react-redux';
import { useConfirm } from '../../../components';
import {
  selectIsQueueUnreadable,
  selectPendingCount,
  selectRejectedWrites,
  signOut,
} from '../../../store';
import { formatCount } from '../../../utils/formatCount';

function buildDialog(state) {
  const unsentCount = selectPendingCount(state) + selectRejectedWrites(state).length;
  if (unsentCount === 0 && !selectIsQueueUnreadable(state)) {
    return {
      title: 'Sign out?',
      message: 'Your family’s season stays in your account and is removed from this phone.',
      confirmLabel: 'Sign out',
    };
  }
  const changes = unsentCount > 0 ? formatCount(unsentCount, 'changes') : 'changes';
  return {
    title: `Sign out and lose ${changes}?`,
    message: 'What hasn’t synced is only on this phone. Signing out deletes it for good.',
    confirmLabel: 'Sign out anyway',
    cancelLabel: 'Stay signed in',
    isDestructive: true,
  };
}

export function useSignOut() {
  const store = useStore();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const [isSigningOut, setIsSigningOut] = useState(false);

  async function confirmAndSignOut() {
    if (await confirm(buildDialog(store.getState()))) {
      setIsSigningOut(true);
      await dispatch(signOut());
    }
  }

  return { signOut: confirmAndSignOut, isSigningOut };
}
