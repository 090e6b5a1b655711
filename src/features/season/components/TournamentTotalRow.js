import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { ListRow } from '../../../components';
import { describeTournament } from '../../expenses/expenseLabels';

export const TournamentTotalRow = memo(function TournamentTotalRow({ tournament, totalText }) {
  const navigation = useNavigation();
  return (
    <ListRow
      title={tournament.name}
      subtitle={describeTournament(tournament)}
      value={totalText}
      onPress={() => navigation.navigate('Expenses', { tournamentId: tournament.id })}
    />
  );
});
