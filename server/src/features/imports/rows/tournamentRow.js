import { isIanaZone } from '../../../domain/timezones.js';
import { validateTournament } from '../../../domain/tournament.js';
import { findZoneByName } from '../../../domain/zoneNames.js';
import { findAlternateWord, findBooleanWord, findStatus } from '../cells/vocabulary.js';
import { readDeadline } from './deadline.js';
import { readLevel } from './level.js';

const WEB_URL = /^https?:\/\/\S+$/i;

function readDateRange(row, rowZone, { readDates, questions }) {
  const getTimezone = (example) => rowZone ?? questions.ask('dateTimezone', { example });
  const options = { sectionYear: row.section.year, getTimezone };
  // Read as one range, either cell completes the other: "4" and "January 10, 2027".
  const range = readDates(`${row.getValue('startDate')} to ${row.getValue('endDate')}`, options);
  if (range?.endDate && !range.time) {
    return range;
  }
  const start = row.readRequiredDate('startDate', (text) => readDates(text, options));
  const readEnd = (text) => readDates(text, { nearbyDate: start.startDate, getTimezone });
  const end = start && row.readOptional('endDate', readEnd);
  const lastDates = end ?? start;
  return { startDate: start?.startDate, endDate: lastDates?.endDate ?? lastDates?.startDate };
}

function readPin(row) {
  const parseDegrees = (field) => Number(row.getValue(field).replace(',', '.') || NaN);
  const [lat, lng] = [parseDegrees('lat'), parseDegrees('lng')];
  const isValid = Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
  return {
    lat: row.readOptional('lat', () => (isValid ? lat : null)),
    lng: row.readOptional('lng', () => (isValid ? lng : null)),
  };
}

function parseLink(text) {
  const url = text.replace(/^www\./i, 'https://$&');
  return WEB_URL.test(url) ? url : null;
}

function readStatus(row) {
  const text = row.getValue('status');
  if (text && !findStatus(text)) {
    row.moveToNotes('status', 'unknown_status', text);
  }
  const alternateWord = findAlternateWord(text) ?? row.readOptional('isAlternate', findBooleanWord);
  return { status: findStatus(text) ?? 'planned', isAlternate: alternateWord === 'yes' };
}

/** @param {import('./rowReader.js').RowReader} row */
export function readTournamentRow(row, context) {
  const name = row.getLine('name');
  if (!name) {
    row.addError('name', 'required');
  }
  const rowZone = row.readOptional('timezone', findZoneByName);
  const { startDate, endDate } = readDateRange(row, rowZone, context);
  const [entry, withdrawal] = ['entryDeadline', 'withdrawalDeadline'].map(
    (field) => startDate && readDeadline(row, field, { ...context, startDate, rowZone }),
  );
  const deadlineZone = [entry?.zone, withdrawal?.zone].find((zone) => zone && isIanaZone(zone));
  const tournament = {
    name,
    startDate,
    endDate,
    timezone: rowZone ?? deadlineZone ?? context.family.timezone,
    venueTimezone: row.readOptional('venueTimezone', findZoneByName),
    entryDeadline: entry?.instant ?? null,
    withdrawalDeadline: withdrawal?.instant ?? null,
    city: row.getLine('city'),
    venueName: row.getLine('venueName'),
    address: row.getText('address'),
    division: row.getLine('division'),
    ...readLevel(row),
    chaperoneName: row.getValue('chaperoneName') && row.getLine('chaperoneName'),
    ...readStatus(row),
    sourceUrl: row.readOptional('sourceUrl', parseLink) ?? '',
    notes: row.getText('notes'),
    ...readPin(row),
  };
  if (row.errors.length === 0) {
    validateTournament(tournament).forEach(({ field, code }) => row.addError(field, code));
  }
  return tournament;
}
