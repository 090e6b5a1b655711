import { useServices } from '../services/ServicesContext';
import { showToast } from './Toast';

/** Returns a function that opens a URL in another app, and tells the user when none can. */
export function useOpenUrl() {
  const { links, reportError } = useServices();
  return (url) =>
    links.openUrl(url).catch((error) => {
      reportError(error);
      showToast('We couldn’t open that link.', { isError: true });
    });
}
