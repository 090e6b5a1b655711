import { useNavigation } from '@react-navigation/native';
import { useDirections } from '../../venue/hooks/useDirections';

/** The buttons that several top cards share. `directions` is false when `location` has no address. */
export function useCardActions(tournament, location) {
  const navigation = useNavigation();
  const { hasDirections, openDirections } = useDirections(location);
  return {
    directions: hasDirections && { label: 'Directions', icon: 'near-me', onPress: openDirections },
    addMatch: {
      label: 'Add match',
      onPress: () => navigation.navigate('MatchForm', { tournamentId: tournament.id }),
    },
    expense: {
      label: 'Expense',
      onPress: () => navigation.navigate('ExpenseForm', { tournamentId: tournament.id }),
    },
  };
}
