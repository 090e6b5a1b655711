import { RowGroup } from '../../../components';
import { formatTime } from '../../../utils/dates';
import { joinDetails } from '../../../utils/joinDetails';
import { useTimeFormat } from '../../../utils/useTimeFormat';
import { ConflictBanner } from '../../tournaments/components/ConflictBanner';
import { formatOrganizerTime } from '../../tournaments/deadlines';
import { useConflictDismissals } from '../../tournaments/hooks/useConflictDismissals';
import { formatDayNumber } from '../dayLabels';
import { EventRow } from './EventRow';

// Conflicts are pairs, so a busy day has many. Dismissing one shows the next.
const MAX_BANNER_COUNT = 2;

function formatDeadline({ label, closesAt, tournament }, timeFormat) {
  const text = `${label} at ${formatTime(closesAt, timeFormat)}`;
  const organizerTime = formatOrganizerTime(closesAt, tournament.timezone, timeFormat);
  return organizerTime ? `${text} (${organizerTime})` : text;
}

export function DayEvents({ day: { date, tournaments, deadlines, conflicts } }) {
  const timeFormat = useTimeFormat();
  const { isDismissed } = useConflictDismissals();
  const visibleConflicts = conflicts
    .filter((conflict) => !isDismissed(conflict))
    .slice(0, MAX_BANNER_COUNT);
  return (
    <>
      {visibleConflicts.map((conflict) => (
        <ConflictBanner key={conflict.key} conflict={conflict} />
      ))}
      <RowGroup>
        {deadlines.map((deadline) => (
          <EventRow
            key={`${deadline.tournament.id} ${deadline.kind}`}
            tournament={deadline.tournament}
            subtitle={formatDeadline(deadline, timeFormat)}
          />
        ))}
        {tournaments.map((tournament) => (
          <EventRow
            key={tournament.id}
            tournament={tournament}
            subtitle={joinDetails([formatDayNumber(tournament, date), tournament.city])}
          />
        ))}
      </RowGroup>
    </>
  );
}
