import { DateTime } from 'luxon';
import { addDays } from '../../../domain/dates.js';
import { isIanaZone } from '../../../domain/timezones.js';
import { getZone } from '../../../timezones.js';

// A missing year is the one within six months of this many days before the start date, so a
// deadline is up to ten months before its tournament.
const YEAR_REFERENCE_DAY_COUNT = 120;

function resolveTime(time, example, questions) {
  if (time === 'midnight') {
    const isStartOfDay = questions.ask('midnight', { example }) === 'start';
    return isStartOfDay ? { hour: 0 } : { hour: 23, minute: 59 };
  }
  if (time) {
    return time;
  }
  const [hour, minute] = (questions.ask('deadlineTime', { example }) ?? '0:0').split(':');
  return { hour: Number(hour), minute: Number(minute) };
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
    const time = resolveTime(dates.time, text, questions);
    const zone = dates.zone ?? rowZone ?? askZone(dates.unknownZone, text, questions);
    const deadline = DateTime.fromISO(dates.startDate, { zone: getZone(zone) }).set(time);
    return { instant: deadline.toUTC().toISO(), zone };
  });
}
