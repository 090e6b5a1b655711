import { useDispatch } from 'react-redux';
import { useConfirm } from '../components';
import { useServerCall } from './useServerCall';

/** A call that needs consent: `startCall(dialog, thunk)` asks first and shows a failure in a toast. */
export function useConfirmedCall({ messages } = {}) {
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const { startCall, isRunning, isOffline } = useServerCall(dispatch, {
    messages,
    hasErrorToast: true,
  });

  async function confirmAndStartCall(dialog, thunk) {
    if (await confirm({ isDestructive: true, ...dialog })) {
      await startCall(thunk);
    }
  }

  return { startCall: confirmAndStartCall, isRunning, isOffline };
}
