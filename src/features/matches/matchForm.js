import { MATCH_DEFAULTS, validateMatch } from '../../../server/src/domain/match.js';
import { buildRecordSchema } from '../../forms/buildRecordSchema';
import { describeFormError } from '../../forms/describeFieldErrorCode';

/** @import { Match, Tournament } from '../../api/types' */

/** @param {Partial<Match>} match A saved match, or the draft of a new one. */
export const toMatchValues = (match, venueTimezone) => ({
  ...MATCH_DEFAULTS,
  ...match,
  venueTimezone,
});

/** The result is not among the fields: only the score keypad writes it. */
export const toMatchFields = (values) => ({
  event: values.event,
  date: values.date,
  time: values.time,
  isNotBefore: values.isNotBefore,
  round: values.round,
  isConsolation: values.isConsolation,
  court: values.court.trim(),
  opponentName: values.opponentName.trim(),
  partnerName: values.event === 'doubles' ? values.partnerName.trim() : '',
  siteName: values.siteName.trim(),
  siteAddress: values.siteAddress.trim(),
  notes: values.notes.trim(),
});

/** @param {{tournament: Tournament, previous?: Match}} context */
export const buildMatchSchema = (context) =>
  buildRecordSchema((values) => validateMatch(toMatchFields(values), context), describeFormError);
