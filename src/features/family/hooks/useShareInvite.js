import { useShareText } from '../../../components';
import { buildShareContent } from '../familyRules';

export function useShareInvite() {
  const shareText = useShareText();
  return (invite) => shareText(buildShareContent(invite));
}
