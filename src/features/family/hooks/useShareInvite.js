import { showToast } from '../../../components';
import { useServices } from '../../../services/ServicesContext';
import { buildShareContent } from '../familyRules';

export function useShareInvite() {
  const { share } = useServices();
  return (invite) =>
    share
      .shareText(buildShareContent(invite))
      .catch(() => showToast('Couldn’t open sharing. Try again.', { isError: true }));
}
