import { useSelector } from 'react-redux';
import { listRecords } from '../../../store';
import { useNow } from '../../../utils/clock';
import { useTimeFormat } from '../../../utils/useTimeFormat';
import { selectTournamentReminderRecords } from '../../reminders/selectors';
import { getReminderHint } from '../reminderHint';

/** @param {Parameters<typeof getReminderHint>[0]} tournament As the form would save it. */
export function useReminderHint(tournament) {
  const records = useSelector((state) => selectTournamentReminderRecords(state, tournament.id));
  return getReminderHint(tournament, {
    savedTournament: records.tournaments[tournament.id],
    reminders: listRecords(records.reminders),
    now: useNow(),
    timezone: useTimeFormat().timezone,
  });
}
