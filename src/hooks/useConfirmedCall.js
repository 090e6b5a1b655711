import { useDispatch } from 'react-redux';
import { describeApiError } from '../api/describeApiError';
import { showToast, useConfirm } from '../components';
import { useServerCall } from './useServerCall';

/** A call that needs consent: `startCall(dialog, thunk)` asks first and shows a failure in a toast. */
export function useConfirmedCall({ messages } = {}) {
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const { startCall, isRunning, isOffline } = useServerCall(dispatch);

  async function confirmAndStartCall(dialog, thunk) {
    if (await confirm({ isDestructive: true, ...dialog })) {
      const { error } = await startCall(thunk);
      if (error) {
        showToast(describeApiError(error, messages), { isError: true });
      }
    }
  }

  return { startCall: confirmAndStartCall, isRunning, isOffline };
}
