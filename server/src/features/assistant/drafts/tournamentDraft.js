import { DateTime } from 'luxon';
import { getZone } from '../../../timezones.js';
import { getMaxLengths } from '../../../openapi.js';
import { findPhrases } from '../time/phrases.js';
import { MAX_DAYS_WITHOUT_YEAR, resolveParts } from '../time/readings.js';
import { mergeParts } from '../time/timeParts.js';
import { findCircuitLevel } from './circuitLevel.js';
import { createSourceVerifier, omitUndefined } from './sourceText.js';

const MAX_LENGTHS = getMaxLengths('tournaments.yaml', 'Tournament');
const MAX_QUOTE_LENGTH = 200;
const TEXT_FIELDS = ['name', 'venueName', 'address', 'city', 'division'];
const DEADLINE_LABEL_PATTERNS = {
  entryDeadline: /entr(?:y|ies)|regist|sign.?up|closing/i,
  withdrawalDeadline: /withdr/i,
};

const describeText = (description) => ({ type: ['string', 'null'], description });

export const TOURNAMENT_TOOL = {
  name: 'report_tournament',
  description:
    'Reports the tournament that the given text describes. Copy each value exactly as written, ' +
    'and omit what the text does not state.',
  parameters: {
    type: 'object',
    properties: {
      pageIndex: { type: ['integer', 'null'], description: 'The index of the page, if several' },
      name: describeText('Omit when the text describes no matching tournament'),
      venueName: describeText('The club or facility'),
      address: describeText('The street address of the venue'),
      city: describeText('The city, with its state or country if that follows it'),
      division: describeText('The age division or draw'),
      startDate: describeText('YYYY-MM-DD'),
      endDate: describeText('YYYY-MM-DD'),
      entryDeadline: describeText('The exact quote, with its label, date, time and time zone'),
      withdrawalDeadline: describeText('The exact quote, with its label, date, time and time zone'),
    },
  },
};

/** Returns `{ instant, zone }`, or null unless `quote` states a date, a time and a zone. */
function parseDeadline(quote, endDate) {
  const phrases = findPhrases(quote.replace(/(\d)(GMT|UTC)/, '$1 $2'));
  const parts = mergeParts(phrases.map((phrase) => phrase.parts));
  if (!parts.month || !parts.zone || !endDate) {
    return null;
  }
  // Resolving from before the tournament supplies a missing year and admits a closed deadline.
  const lastInstant = DateTime.fromISO(endDate, { zone: getZone(parts.zone) }).endOf('day');
  const now = lastInstant.minus({ days: MAX_DAYS_WITHOUT_YEAR }).toJSDate();
  const is24Hour = parts.is24Hour || (parts.zone === 'UTC' && !parts.meridiem);
  const instant = resolveParts({ ...parts, is24Hour }, { now, timezone: parts.zone });
  return instant && instant <= lastInstant ? { instant, zone: parts.zone } : null;
}

/** An incomplete deadline stays empty, and its quote goes into the notes for the parent. */
function buildDeadlineFields(report, verifier, endDate) {
  const fields = {};
  const unresolvedQuotes = new Set();
  for (const [field, labelPattern] of Object.entries(DEADLINE_LABEL_PATTERNS)) {
    const quote = verifier.verifyText(report[field], MAX_QUOTE_LENGTH);
    if (!quote || !labelPattern.test(quote)) {
      continue;
    }
    const deadline = parseDeadline(quote, endDate);
    if (deadline) {
      fields[field] = deadline.instant.toISOString();
      fields.timezone ??= deadline.zone;
    } else {
      unresolvedQuotes.add(quote);
    }
  }
  return { ...fields, notes: [...unresolvedQuotes].join('\n') || undefined };
}

/**
 * Keeps the values of a model's `report` that `text` contains. Null without a name.
 *
 * @param {{report: object, text: string, sourceUrl?: string, today: string}} input
 * @returns {import('../../../domain/types.js').Schemas['ChatAction']['draft'] | null}
 */
export function buildTournamentDraft({ report, text, sourceUrl, today }) {
  const verifier = createSourceVerifier(text, today);
  const textFields = Object.fromEntries(
    TEXT_FIELDS.map((field) => [field, verifier.verifyText(report[field], MAX_LENGTHS[field])]),
  );
  if (!textFields.name) {
    return null;
  }
  const startDate = verifier.verifyDate(report.startDate);
  const endDate = report.endDate < startDate ? undefined : verifier.verifyDate(report.endDate);
  return omitUndefined({
    ...textFields,
    ...findCircuitLevel(`${text}\n${sourceUrl ?? ''}`),
    startDate,
    endDate,
    ...buildDeadlineFields(report, verifier, endDate ?? startDate),
    sourceUrl: sourceUrl?.length <= MAX_LENGTHS.sourceUrl ? sourceUrl : undefined,
  });
}
