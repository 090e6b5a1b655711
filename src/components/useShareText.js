import { useServices } from '../services/ServicesContext';
import { showToast } from './Toast';

/** Returns a function that opens the share sheet, and tells the user when it cannot. */
export function useShareText() {
  const { share } = useServices();
  return (content) =>
    share
      .shareText(content)
      .catch(() => showToast('Couldn’t open sharing. Try again.', { isError: true }));
}
