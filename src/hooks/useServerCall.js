import { useRef, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { isConnectionError, reportUnlessApiError } from '../api/ApiError';
import { describeApiError } from '../api/describeApiError';
import { showToast } from '../components';
import { useServices } from '../services/ServicesContext';
import { pullChanges, selectIsOffline } from '../store';

/**
 * The state of a call that cannot be queued. `startCall` never rejects, and does nothing while a
 * call is running.
 *
 * @param {(...args: any[]) => Promise<any>} call
 * @param {object} [options]
 * @param {Record<string, string>} [options.messages] The user's words by error code.
 * @param {boolean} [options.hasErrorToast] Shows a failure in a toast.
 */
export function useServerCall(call, { messages, hasErrorToast = false } = {}) {
  const dispatch = useDispatch();
  const { reportError } = useServices();
  const isOffline = useSelector(selectIsOffline);
  const [isRunning, setIsRunning] = useState(false);
  const [error, setError] = useState(null);
  // State would be stale for a second tap in the same frame.
  const isRunningRef = useRef(false);

  async function startCall(...args) {
    if (isRunningRef.current) {
      return { isSuccess: false };
    }
    isRunningRef.current = true;
    setIsRunning(true);
    setError(null);
    try {
      return { isSuccess: true, data: await call(...args) };
    } catch (callError) {
      reportUnlessApiError(callError, reportError);
      setError(callError);
      if (hasErrorToast) {
        showToast(describeApiError(callError, messages), { isError: true });
      }
      if (isConnectionError(callError)) {
        // One slow call must not leave the app offline until the next poll.
        dispatch(pullChanges());
      }
      return { isSuccess: false, error: callError };
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return {
    startCall,
    isRunning,
    isOffline,
    error,
    errorMessage: error && describeApiError(error, messages),
    clearError: () => setError(null),
  };
}
