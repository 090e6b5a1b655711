import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { showToast } from '../components';
import { saveWrites } from '../store';

/** Resolves with whether `operation` succeeded, and tells the user when it did not. */
export async function reportStorageFailure(operation) {
  try {
    await operation;
    return true;
  } catch {
    showToast('Couldn’t save on this phone. Free up some space and try again.', { isError: true });
    return false;
  }
}

/** Returns a stable function that queues writes and resolves with whether they were stored. */
export function useSaveWrites() {
  const dispatch = useDispatch();
  return useCallback(
    (writes, options) => reportStorageFailure(dispatch(saveWrites(writes, options))),
    [dispatch],
  );
}
