import { useSelector } from 'react-redux';
import { RowCard, RowGroup, Text } from '../../../components';
import { formatDateRange } from '../../../utils/dates';
import { joinDetails } from '../../../utils/joinDetails';
import { selectTournaments } from '../../tournaments/selectors';
import { listNextTournaments } from '../dayList';
import { EventRow } from './EventRow';

const NEXT_TOURNAMENT_COUNT = 3;

export function EmptyDay({ date }) {
  const tournaments = useSelector(selectTournaments);
  const nextTournaments = listNextTournaments(tournaments, date, NEXT_TOURNAMENT_COUNT);

  if (nextTournaments.length === 0) {
    return (
      <RowCard
        icon="calendar-blank-outline"
        title="Nothing on this day"
        subtitle="Tournaments and deadlines show up here as your family adds them."
      />
    );
  }

  return (
    <>
      <Text color="textMuted">Nothing on this day. Next tournaments:</Text>
      <RowGroup>
        {nextTournaments.map((tournament) => (
          <EventRow
            key={tournament.id}
            tournament={tournament}
            subtitle={joinDetails([
              formatDateRange(tournament.startDate, tournament.endDate),
              tournament.city,
            ])}
          />
        ))}
      </RowGroup>
    </>
  );
}
