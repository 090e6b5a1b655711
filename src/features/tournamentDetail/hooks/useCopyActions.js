import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { selectPlayers } from '../../../store';
import { buildNextYearDraft, buildSiblingDraft, NEXT_YEAR_NOTICE } from '../../tournaments/copies';

/** The menu entries that open the form with a copy of `tournament`. Nothing is saved until then. */
export function useCopyActions(tournament) {
  const navigation = useNavigation();
  const siblings = useSelector(selectPlayers).filter(({ id }) => id !== tournament.playerId);
  const openCopy = (draft, notice) => navigation.navigate('TournamentForm', { draft, notice });

  return [
    ...siblings.map(({ id, name }) => ({
      label: `Copy to ${name}`,
      icon: 'account-multiple-plus-outline',
      onPress: () =>
        openCopy(
          buildSiblingDraft(tournament, id),
          `Same dates, venue and deadlines. Check ${name}’s division, then save.`,
        ),
    })),
    {
      label: 'Copy to next year',
      icon: 'calendar-arrow-right',
      onPress: () => openCopy(buildNextYearDraft(tournament), NEXT_YEAR_NOTICE),
    },
  ];
}
