import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { selectAccess } from '../../../store';

/** Returns a function that opens the tournament's form, or undefined for a view-only member. */
export function useEditAction(tournamentId) {
  const navigation = useNavigation();
  const hasFullAccess = useSelector(selectAccess) === 'full';
  return hasFullAccess ? () => navigation.navigate('TournamentForm', { tournamentId }) : undefined;
}
