import { toTournamentValues } from './tournamentForm';

/** @import { Tournament } from '../../api/types' */

// The values of a group are replaced together, so that no address joins another venue's pin.
const VALUE_GROUPS = [
  ['name'],
  ['startDate', 'endDate'],
  ['circuit', 'level'],
  ['division'],
  ['entryDeadline', 'withdrawalDeadline', 'timezone'],
  ['venueName', 'address', 'city', 'pin', 'venueTimezone'],
  ['sourceUrl'],
  ['notes'],
];

/**
 * The form values that `draft` replaces.
 *
 * @param {Partial<Tournament>} draft
 */
export function getDraftValues(draft, familyTimezone) {
  const values = toTournamentValues(draft, familyTimezone);
  const names = VALUE_GROUPS.filter((group) => group.some((name) => draft[name])).flat();
  return Object.fromEntries(names.map((name) => [name, values[name]]));
}

/**
 * A draft's zone alone would clear the deadlines that the form has, so it gives way to them.
 *
 * @param {Partial<Tournament>} draft
 */
export function omitConflictingTimezone(draft, formValues) {
  const hasDeadline = ({ entryDeadline, withdrawalDeadline }) =>
    entryDeadline || withdrawalDeadline;
  return hasDeadline(formValues) && !hasDeadline(draft) ? { ...draft, timezone: undefined } : draft;
}

/** Changes `values` as the user would: the form counts as edited, and stale errors go. */
export function setFormValues(form, values) {
  for (const [name, value] of Object.entries(values)) {
    form.setValue(name, value, { shouldDirty: true });
  }
  if (form.formState.isSubmitted) {
    form.trigger();
  }
}
