import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { RowCard } from '../../../components';
import { selectPlayers } from '../../../store';

/** Opens the family's total. It shows no amount, so that a player's tab holds only their own. */
export function AllPlayersRow({ season }) {
  const navigation = useNavigation();
  const hasSiblings = useSelector(selectPlayers).length > 1;
  return hasSiblings ? (
    <RowCard
      icon="account-multiple-outline"
      title="All players"
      subtitle={`The family’s total for ${season}`}
      onPress={() => navigation.navigate('AllPlayers', { season })}
    />
  ) : null;
}
