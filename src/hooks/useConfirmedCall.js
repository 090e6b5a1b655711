import { useDispatch } from 'react-redux';
import { describeApiError } from '../api/describeApiError';
import { showToast, useConfirm } from '../components';
import { useServerCall } from './useServerCall';

/** A destructive server call: `run(dialog, thunk)` asks first and reports a failure in a toast. */
export function useConfirmedCall({ messages } = {}) {
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const { run, isRunning, isOffline } = useServerCall(dispatch);

  async function confirmAndRun(dialog, thunk) {
    if (await confirm({ ...dialog, isDestructive: true })) {
      const { error } = await run(thunk);
      if (error) {
        showToast(describeApiError(error, messages), { isError: true });
      }
    }
  }

  return { run: confirmAndRun, isRunning, isOffline };
}
