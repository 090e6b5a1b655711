import { useDispatch } from 'react-redux';
import { showToast } from '../components';
import { useServices } from '../services/ServicesContext';
import { saveWrites } from '../store';

/** A `Sheet` repeats it in a `Banner`, because on Android it covers the toast. */
export const SAVE_FAILURE_MESSAGE =
  'Couldn’t save on this phone. Free up some space and try again.';

/** Returns a function that dispatches a queue thunk and resolves with whether it was stored. */
export function useQueueUpdate() {
  const dispatch = useDispatch();
  const { reportError } = useServices();

  return async function updateQueue(thunk) {
    try {
      await dispatch(thunk);
      return true;
    } catch (error) {
      reportError(error);
      showToast(SAVE_FAILURE_MESSAGE, { isError: true });
      return false;
    }
  };
}

/**
 * Returns a function that queues writes and resolves with whether they were stored. Once they are,
 * it shows `toast`, with an Undo button when there is an `onUndo`.
 */
export function useSaveWrites() {
  const updateQueue = useQueueUpdate();

  return async function saveAndReport(writes, { replacedKey, toast, onUndo } = {}) {
    const isStored = await updateQueue(saveWrites(writes, { replacedKey }));
    if (isStored && toast) {
      showToast(toast, { action: onUndo && { label: 'Undo', onPress: onUndo } });
    }
    return isStored;
  };
}
