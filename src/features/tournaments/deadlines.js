import { DAY_MS } from '../../../server/src/domain/dates.js';
import { getCountdown } from '../../utils/countdown';
import { formatInstant, formatTime } from '../../utils/dates';
import { convertToWallClock, getDateInZone, getZoneAbbreviation } from '../../utils/timezones';

/** @import { Tournament } from '../../api/types' */

const INACTIVE_STATUSES = ['withdrawn', 'completed'];
const WEEK_MS = 7 * DAY_MS;

/** Only an active tournament's deadlines are shown. */
export const isActive = ({ status }) => !INACTIVE_STATUSES.includes(status);

/**
 * The deadline that a tournament counts down to: the earliest open one, except that the withdrawal
 * deadline comes first once the player is entered. Null when none is open.
 *
 * @param {number} now Epoch milliseconds.
 * @returns {{kind: 'entry' | 'withdrawal', closesAt: string} | null}
 */
function getNextDeadline({ status, entryDeadline, withdrawalDeadline }, now) {
  if (!isActive({ status })) {
    return null;
  }
  const [entry, withdrawal] = [
    { kind: 'entry', closesAt: entryDeadline },
    { kind: 'withdrawal', closesAt: withdrawalDeadline },
  ].map((deadline) => (deadline.closesAt && Date.parse(deadline.closesAt) > now ? deadline : null));
  if (!entry || !withdrawal) {
    return entry ?? withdrawal;
  }
  const isWithdrawalFirst =
    status === 'entered' || Date.parse(withdrawal.closesAt) < Date.parse(entry.closesAt);
  return isWithdrawalFirst ? withdrawal : entry;
}

/**
 * An entry deadline does not count once the player is entered.
 *
 * @param {Tournament[]} tournaments
 * @returns {{kind: string, closesAt: string, tournament: Tournament} | null}
 */
export function findEarliestDeadline(tournaments, now) {
  let earliest = null;
  for (const tournament of tournaments) {
    const deadline = getNextDeadline(tournament, now);
    const isCounted = deadline && !(deadline.kind === 'entry' && tournament.status === 'entered');
    if (isCounted && (!earliest || Date.parse(deadline.closesAt) < Date.parse(earliest.closesAt))) {
      earliest = { ...deadline, tournament };
    }
  }
  return earliest;
}

/** `Entry closes` or `Withdrawal closes`. */
export function getDeadlineLabel(kind) {
  return kind === 'entry' ? 'Entry closes' : 'Withdrawal closes';
}

/**
 * @param {Tournament} tournament
 * @returns {{label: string, tone: string} | null} Null when a row shows only its status.
 */
export function getDeadlineBadge(tournament, now) {
  if (!isActive(tournament) || !(tournament.entryDeadline || tournament.withdrawalDeadline)) {
    return null;
  }
  const deadline = getNextDeadline(tournament, now);
  if (!deadline) {
    return { label: 'Closed', tone: 'neutral' };
  }
  const { text, isUrgent } = getCountdown(deadline.closesAt, now);
  const label = `${getDeadlineLabel(deadline.kind)} in ${text}`;
  if (isUrgent) {
    return { label, tone: 'danger' };
  }
  return { label, tone: Date.parse(deadline.closesAt) - now < WEEK_MS ? 'accent' : 'neutral' };
}

/**
 * `instant` in the tournament's `timezone`, or null when the phone's zone has the same offset. It names
 * the zone, not the city: an ITF deadline is in GMT wherever the tournament is played.
 */
export function formatOrganizerTime(instant, timezone, phoneTimeFormat) {
  const phoneTimezone = phoneTimeFormat.timezone;
  if (convertToWallClock(instant, timezone) === convertToWallClock(instant, phoneTimezone)) {
    return null;
  }
  const timeFormat = { ...phoneTimeFormat, timezone };
  return getDateInZone(instant, timezone) === getDateInZone(instant, phoneTimezone)
    ? `${formatTime(instant, timeFormat)} ${getZoneAbbreviation(timezone, instant)}`
    : formatInstant(instant, { ...timeFormat, isShort: true });
}
