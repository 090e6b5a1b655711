import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { reportUnlessApiError } from '../../../api/ApiError';
import { Banner } from '../../../components';
import { useServices } from '../../../services/ServicesContext';
import { callApi, selectIsOffline } from '../../../store';

const CONNECTION_CHECK_INTERVAL_MS = 5_000;

/** Says why signing in is not possible: the phone is offline, or the last attempt failed. */
export function SignInBanner({ errorMessage }) {
  const dispatch = useDispatch();
  const { reportError } = useServices();
  const isOffline = useSelector(selectIsOffline);

  // No pull runs without a session, so nothing else would notice that the server is back.
  useEffect(() => {
    if (!isOffline) {
      return undefined;
    }
    const checkConnection = () =>
      dispatch(callApi({ url: '/health' })).catch((error) =>
        reportUnlessApiError(error, reportError),
      );
    const timer = setInterval(checkConnection, CONNECTION_CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [dispatch, isOffline, reportError]);

  if (isOffline) {
    return (
      <Banner
        tone="warning"
        icon="cloud-off-outline"
        title="Offline"
        message="You need a connection to sign in."
      />
    );
  }
  return errorMessage ? <Banner tone="danger" message={errorMessage} /> : null;
}
