import { DateTime } from 'luxon';
import { addDays } from '../../../domain/dates.js';
import { isIanaZone } from '../../../domain/timezones.js';
import { getZone } from '../../../timezones.js';

// A missing year is the one within six months of this many days before the start date, so a
// deadline is up to ten months before its tournament.
const YEAR_REFERENCE_DAY_COUNT = 120;
const MIDNIGHT_TIMES = { start: '00:00', end: '23:59' };

function askTime(isMidnight, example, questions) {
  const answer = questions.ask(isMidnight ? 'midnight' : 'deadlineTime', { example });
  const [hour, minute] = (MIDNIGHT_TIMES[answer] ?? answer ?? '00:00').split(':').map(Number);
  return { hour, minute };
}

function askZone(unknownZone, example, questions) {
  const id = unknownZone ? `timezone:${unknownZone}` : 'timezone';
  return questions.ask(id, { example, isValid: isIanaZone }) ?? 'UTC';
}

/**
 * @param {import('./rowReader.js').RowReader} row
 * @returns {{instant: string, zone: string} | null} Provisional while a question is open.
 */
export function readDeadline(row, field, { startDate, rowZone, readDates, questions }) {
  return row.readOptional(field, (text) => {
    const dates = readDates(text, { nearbyDate: addDays(startDate, -YEAR_REFERENCE_DAY_COUNT) });
    if (!dates || dates.endDate) {
      return null;
    }
    const time = dates.time ?? askTime(dates.isMidnight, text, questions);
    const unknownZone = dates.unknownZone ?? row.getValue('timezone');
    const zone = dates.zone ?? rowZone ?? askZone(unknownZone, text, questions);
    const deadline = DateTime.fromISO(dates.startDate, { zone: getZone(zone) }).set(time);
    return { instant: deadline.toUTC().toISO(), zone };
  });
}
