import { useServices } from '../services/ServicesContext';
import { showToast } from './Toast';

/** Returns a function that opens a URL in another app, and tells the user when none can. */
export function useOpenUrl(failureMessage = 'We couldn’t open that link.') {
  const { links, reportError } = useServices();
  return (url) =>
    links.openUrl(url).catch((error) => {
      reportError(error);
      showToast(failureMessage, { isError: true });
    });
}
