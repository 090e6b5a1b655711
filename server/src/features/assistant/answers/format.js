import { DateTime } from 'luxon';
import { getZoneAbbreviation } from '../../../domain/timezones.js';
import { getZone } from '../../../timezones.js';

export const formatDate = (date) =>
  DateTime.fromISO(date, { locale: 'en-US' }).toFormat('ccc, LLL d');

/** `time` is `HH:mm`. */
export const formatTime = (time) =>
  DateTime.fromISO(`2000-01-01T${time}`, { locale: 'en-US' }).toFormat('h:mm a');

export function formatInstant(instant, timezone) {
  const time = DateTime.fromISO(instant, { zone: getZone(timezone), locale: 'en-US' });
  return `${time.toFormat("ccc, LLL d 'at' h:mm a")} ${getZoneAbbreviation(timezone, instant)}`;
}

export const joinLines = (lines) => lines.filter(Boolean).join('\n');
