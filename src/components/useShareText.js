import { useServices } from '../services/ServicesContext';
import { showToast } from './Toast';

/** Returns a function that opens the share sheet, and tells the user when it cannot. */
export function useShareText() {
  const { share, reportError } = useServices();
  return (content) =>
    share.shareText(content).catch((error) => {
      reportError(error);
      showToast('Couldn’t open sharing. Try again.', { isError: true });
    });
}
