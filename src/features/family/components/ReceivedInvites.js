import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { Banner } from '../../../components';
import { selectAccount } from '../../../store';
import { useNow } from '../../../utils/clock';
import { listOpenInvites } from '../familyRules';

export function ReceivedInvites() {
  const navigation = useNavigation();
  const invites = listOpenInvites(useSelector(selectAccount), useNow());
  return invites.map((invite) => (
    <Banner
      key={invite.id}
      tone="accent"
      icon="email-open-outline"
      message={`${invite.ownerName} invited you to their family`}
      action={{
        label: 'View invite',
        onPress: () => navigation.navigate('InviteOffer', { invite }),
      }}
    />
  ));
}
