import { useSelector } from 'react-redux';
import { useRecordForm } from '../../../forms/useRecordForm';
import { selectRecord } from '../../../store';
import { useToday } from '../../../utils/clock';
import { selectTournamentMatches } from '../../tournaments/matchSelectors';
import { buildVenueTimezoneWrites, selectVenueTimezone } from '../../venue/venueTimezone';
import { buildMatchSchema, toMatchFields, toMatchValues } from '../matchForm';
import { buildMatchDraft, canAddMatch } from '../nextMatch';

/** `useRecordForm` for a match of `tournament`, plus `changeEvent` and `deleteMatch`. */
export function useMatchForm({ tournament, matchId, event, rejectedWriteKey }) {
  const today = useToday();
  const matches = useSelector((state) => selectTournamentMatches(state, tournament.id));
  const previous = useSelector((state) => selectRecord(state, 'matches', matchId));
  const { timezone } = useSelector((state) => selectVenueTimezone(state, tournament));

  const buildDraft = (draftEvent) =>
    buildMatchDraft(matches, { tournament, today, event: draftEvent });

  const recordForm = useRecordForm({
    collection: 'matches',
    recordId: matchId,
    rejectedWriteKey,
    schema: buildMatchSchema({ tournament, previous }),
    toValues: (match) => toMatchValues(match ?? buildDraft(event), timezone),
    toFields: toMatchFields,
    buildCreateFields: () => ({ tournamentId: tournament.id }),
    toWrites: (writes, { venueTimezone }) => [
      ...buildVenueTimezoneWrites(tournament, venueTimezone),
      ...writes,
    ],
  });
  const { form, id, isNew, record } = recordForm;

  // A new match follows the chosen event's own draw, and its day unless the user has picked one.
  function changeEvent(newEvent) {
    const { event: oldEvent, date } = form.getValues();
    if (newEvent === oldEvent) {
      return;
    }
    const isDatePicked = date !== buildDraft(oldEvent).date;
    const values = record
      ? { event: newEvent }
      : { ...buildDraft(newEvent), ...(isDatePicked && { date }) };
    for (const [name, value] of Object.entries(values)) {
      form.setValue(name, value, { shouldDirty: true });
    }
  }

  const deleteMatch = () =>
    recordForm.deleteRecord({
      title: 'Delete this match?',
      message: `This removes it${previous?.result ? ' and its score' : ''} for the whole family.`,
      toast: 'Match deleted',
    });

  const isOverLimit = isNew && !canAddMatch(matches.filter((match) => match.id !== id));
  return { ...recordForm, isOverLimit, changeEvent, deleteMatch };
}
