import { showToast } from '../../../components';
import { useServices } from '../../../services/ServicesContext';

export function useOpenUrl() {
  const { links } = useServices();
  return (url) =>
    links.openUrl(url).catch(() => showToast('Couldn’t open that page.', { isError: true }));
}
