import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { Badge, ListRow } from '../../../components';
import { selectAccount } from '../../../store';
import { useClockValue } from '../../../utils/clock';
import { listOpenInvites } from '../familyRules';

export function FamilyRow() {
  const navigation = useNavigation();
  const account = useSelector(selectAccount);
  const hasInvite = useClockValue((now) => listOpenInvites(account, now).length > 0);
  const names = account.members.map(({ displayName }) => displayName);
  return (
    <ListRow
      icon="account-group-outline"
      title="Family"
      subtitle={names.length > 1 ? names.join(', ') : 'Invite a parent, coach or grandparent'}
      trailing={hasInvite ? <Badge label="New invite" tone="accent" /> : null}
      onPress={() => navigation.navigate('Family')}
    />
  );
}
