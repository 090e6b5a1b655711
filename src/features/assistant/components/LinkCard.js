import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { ListRow, RowGroup } from '../../../components';
import { selectCollection, selectPlayers } from '../../../store';

const SCREENS_BY_TARGET = {
  tournament: { name: 'TournamentDetail', icon: 'trophy-outline' },
  expenses: { name: 'Expenses', icon: 'receipt-text-outline' },
  season: { name: 'Season', icon: 'chart-box-outline' },
  calendar: { name: 'Calendar', icon: 'calendar-month-outline' },
  reminders: { name: 'Reminders', icon: 'bell-outline' },
  meals: { name: 'Meals', icon: 'silverware-fork-knife' },
};

/**
 * Opens the screens behind a reply. A link to a deleted tournament, or to a screen that this
 * version lacks, is left out.
 *
 * @param {{links: import('../../../api/types').ChatLink[]}} props
 */
export function LinkCard({ links }) {
  const navigation = useNavigation();
  const tournaments = useSelector((state) => selectCollection(state, 'tournaments'));
  const hasSiblings = useSelector((state) => selectPlayers(state).length > 1);
  const validLinks = links.filter(
    ({ target, tournamentId }) =>
      target in SCREENS_BY_TARGET && (!tournamentId || tournamentId in tournaments),
  );

  function openLink({ target, title, ...params }) {
    // A reply totals the whole family, whereas the Season tab shows one player.
    const isFamilySeason = target === 'season' && hasSiblings;
    navigation.navigate(isFamilySeason ? 'AllPlayers' : SCREENS_BY_TARGET[target].name, params);
  }

  return validLinks.length > 0 ? (
    <RowGroup>
      {validLinks.map((link) => (
        <ListRow
          key={link.tournamentId ?? link.target}
          icon={SCREENS_BY_TARGET[link.target].icon}
          title={link.title}
          onPress={() => openLink(link)}
        />
      ))}
    </RowGroup>
  ) : null;
}
