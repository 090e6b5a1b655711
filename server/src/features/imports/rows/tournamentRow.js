import { DateTime } from 'luxon';
import { findZoneByName } from '../../../domain/zoneNames.js';
import { getZone } from '../../../timezones.js';
import { validateTournament } from '../../../domain/tournament.js';
import { findBooleanWord, findStatus, isAlternateStatus } from '../cells/vocabulary.js';
import { joinNotes, readOptionalDates, readRequiredDates } from './rowReader.js';

const DEADLINE_FIELDS = ['entryDeadline', 'withdrawalDeadline'];
const MAX_DEGREES = { lat: 90, lng: 180 };

function readDateRange(row, readDates) {
  const start = readRequiredDates(row, 'startDate', readDates);
  const end = start && readOptionalDates(row, 'endDate', readDates, start.startDate);
  return {
    startDate: start?.startDate,
    endDate: end?.endDate ?? end?.startDate ?? start?.endDate ?? start?.startDate,
  };
}

function readRowZone(row) {
  const text = row.getValue('timezone');
  const zone = text ? findZoneByName(text) : undefined;
  if (text && !zone) {
    row.addError('timezone', 'invalid');
  }
  return zone;
}

/** @returns {DateTime | null} */
function readDeadline(row, field, { startDate, rowZone, readDates, questions }) {
  const dates = startDate && readOptionalDates(row, field, readDates, startDate);
  if (!dates) {
    return null;
  }
  if (dates.endDate) {
    row.addError(field, 'invalid_date');
    return null;
  }
  const example = row.getValue(field);
  const timeText = dates.time ? '00:00' : questions.ask('deadlineTime', { example });
  const zone = dates.zone ?? rowZone ?? questions.ask('timezone', { example });
  if (!timeText || !zone) {
    return null;
  }
  return DateTime.fromISO(`${dates.startDate}T${timeText}`, { zone: getZone(zone) }).set(
    dates.time ?? {},
  );
}

function readPin(row) {
  const [lat, lng] = ['lat', 'lng'].map((field) => {
    const text = row.getValue(field);
    const degrees = text ? Number(text.replace(',', '.')) : null;
    if (!(Math.abs(degrees) <= MAX_DEGREES[field])) {
      row.addError(field, 'invalid');
    }
    return degrees;
  });
  return { lat, lng };
}

/** A Link cell often holds a link's caption, which is kept in the notes. */
function readLink(row) {
  const text = row.getValue('sourceUrl');
  const url = text.replace(/^www\./i, 'https://$&');
  const isLink = /^https?:\/\//i.test(url);
  return { sourceUrl: isLink ? url : '', caption: isLink ? '' : text };
}

function readStatus(row) {
  const text = row.getValue('status');
  const status = text ? findStatus(text) : 'planned';
  if (!status) {
    row.addWarning('status', 'unknown_status');
  }
  return {
    status: status ?? 'planned',
    isAlternate: isAlternateStatus(text) || findBooleanWord(row.getValue('isAlternate')) === 'yes',
    unknownText: status ? '' : text,
  };
}

/** @param {import('./rowReader.js').RowReader} row */
export function readTournamentRow(row, { readDates, questions, family }) {
  const name = row.getLine('name');
  if (!name) {
    row.addError('name', 'required');
  }
  const { startDate, endDate } = readDateRange(row, readDates);
  const rowZone = readRowZone(row);
  const deadlines = DEADLINE_FIELDS.map((field) =>
    readDeadline(row, field, { startDate, rowZone, readDates, questions }),
  );
  const deadlineZone = deadlines.find((deadline) => deadline?.zone.isUniversal === false)?.zoneName;
  const { status, isAlternate, unknownText } = readStatus(row);
  const { sourceUrl, caption } = readLink(row);
  const tournament = {
    name,
    startDate,
    endDate,
    timezone: rowZone ?? deadlineZone ?? family.timezone,
    entryDeadline: deadlines[0]?.toUTC().toISO() ?? null,
    withdrawalDeadline: deadlines[1]?.toUTC().toISO() ?? null,
    city: row.getLine('city'),
    venueName: row.getLine('venueName'),
    address: row.getText('address'),
    division: row.getLine('division'),
    status,
    isAlternate,
    sourceUrl,
    notes: joinNotes(row.getText('notes'), unknownText, caption),
    ...readPin(row),
  };
  if (row.errors.length === 0) {
    validateTournament(tournament).forEach(({ field, code }) => row.addError(field, code));
  }
  return tournament;
}
