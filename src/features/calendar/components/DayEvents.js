import { useState } from 'react';
import { useSelector } from 'react-redux';
import { ListRow, RowGroup } from '../../../components';
import { ConflictBanner } from '../../tournaments/components/ConflictBanner';
import { useConflictDismissals } from '../../tournaments/hooks/useConflictDismissals';
import { selectMatchesByTournament } from '../../tournaments/matchSelectors';
import { selectTournaments } from '../../tournaments/selectors';
import { listDayTournaments } from '../dayList';
import { DeadlineRow, TournamentRow, TravelRow } from './dayRows';
import { EmptyDay } from './EmptyDay';

// Dismissing a banner shows the next.
const MAX_BANNER_COUNT = 2;
const PAGE_SIZE = 12;

const listSeparatedIds = (conflicts) =>
  conflicts
    .filter(({ kind }) => kind === 'different_cities')
    .flatMap(({ first, second }) => [first.id, second.id]);

/** @param {{day: import('../monthGrid').Day}} props */
export function DayEvents({ day: { date, deadlines, travelEvents, conflicts } }) {
  const tournaments = useSelector(selectTournaments);
  const matchesByTournament = useSelector(selectMatchesByTournament);
  const { isDismissed } = useConflictDismissals();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const openConflicts = conflicts.filter((conflict) => !isDismissed(conflict));
  const separatedIds = new Set(listSeparatedIds(openConflicts));

  const rows = [
    ...deadlines.map((deadline) => (
      <DeadlineRow key={`${deadline.tournament.id} ${deadline.kind}`} deadline={deadline} />
    )),
    ...listDayTournaments(tournaments, matchesByTournament, date).map(({ tournament, matches }) => (
      <TournamentRow
        key={tournament.id}
        tournament={tournament}
        matches={matches}
        date={date}
        needsChaperone={separatedIds.has(tournament.id)}
      />
    )),
    ...travelEvents.map((event) => (
      <TravelRow key={`${event.booking.id} ${event.label}`} event={event} />
    )),
  ];
  if (rows.length === 0) {
    return <EmptyDay date={date} />;
  }

  return (
    <>
      <RowGroup>
        {rows.slice(0, visibleCount)}
        {rows.length > visibleCount ? (
          <ListRow
            title={`Show more (${rows.length - visibleCount})`}
            titleColor="accentText"
            hasChevron={false}
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        ) : null}
      </RowGroup>
      {openConflicts.slice(0, MAX_BANNER_COUNT).map((conflict) => (
        <ConflictBanner key={conflict.key} conflict={conflict} />
      ))}
    </>
  );
}
