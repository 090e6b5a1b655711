import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { RowCard } from '../../../components';
import { describeBalances } from '../ledgerText';
import { selectBalances, selectViewpoint } from '../selectors';

/** Opens Shared costs. It shows the balance while they are on or anything is owed. */
export function SharedCostsRow() {
  const navigation = useNavigation();
  const viewpoint = useSelector(selectViewpoint);
  const balances = useSelector(selectBalances);
  const hasBalance = Boolean(viewpoint) && (viewpoint.agreement.isEnabled || balances.length > 0);
  return (
    <RowCard
      icon="scale-balance"
      title={hasBalance ? describeBalances(viewpoint, balances) : 'Shared costs'}
      subtitle={hasBalance ? 'Shared costs, all players' : 'Track who paid and who owes'}
      onPress={() => navigation.navigate('SharedCosts')}
    />
  );
}
