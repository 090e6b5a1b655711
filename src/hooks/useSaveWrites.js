import { useDispatch } from 'react-redux';
import { showToast } from '../components';
import { useServices } from '../services/ServicesContext';
import { saveWrites } from '../store';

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
      showToast('Couldn’t save on this phone. Free up some space and try again.', {
        isError: true,
      });
      return false;
    }
  };
}

/** Returns a function that queues writes and resolves with whether they were stored. */
export function useSaveWrites() {
  const updateQueue = useQueueUpdate();
  return (writes, options) => updateQueue(saveWrites(writes, options));
}
