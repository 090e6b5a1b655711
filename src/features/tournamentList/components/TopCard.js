import { useNavigation } from '@react-navigation/native';
import { RowCard } from '../../../components';
import { useNow } from '../../../utils/clock';
import { getCountdown } from '../../../utils/countdown';
import { findEarliestDeadline, getDeadlineLabel } from '../../tournaments/deadlines';
import { useNextItem } from '../../tournaments/hooks/useNextItem';
import { CurrentTournamentCard } from './CurrentTournamentCard';
import { NextBookingCard } from './NextBookingCard';
import { NextDeadlineCard } from './NextDeadlineCard';
import { NextMatchCard } from './NextMatchCard';

const CARDS_BY_KIND = {
  match: NextMatchCard,
  booking: NextBookingCard,
  tournament: CurrentTournamentCard,
  deadline: NextDeadlineCard,
};

function NextDeadlineRow({ tournaments }) {
  const navigation = useNavigation();
  const now = useNow();
  const deadline = findEarliestDeadline(tournaments, now);
  if (!deadline) {
    return null;
  }
  const { kind, closesAt, tournament } = deadline;
  const { text, isUrgent } = getCountdown(closesAt, now);
  return (
    <RowCard
      icon="timer-outline"
      tone={isUrgent ? 'danger' : 'accent'}
      title={`${getDeadlineLabel(kind)} in ${text}`}
      titleColor={isUrgent ? 'danger' : 'text'}
      subtitle={tournament.name}
      onPress={() => navigation.navigate('TournamentDetail', { tournamentId: tournament.id })}
    />
  );
}

/** What comes next among one player's `tournaments`. The next deadline is always in view. */
export function TopCard({ tournaments }) {
  const item = useNextItem(tournaments);
  if (!item) {
    return null;
  }
  const ItemCard = CARDS_BY_KIND[item.kind];
  return (
    <>
      <ItemCard key={item.match?.id} {...item} />
      {item.kind === 'deadline' ? null : <NextDeadlineRow tournaments={tournaments} />}
    </>
  );
}
