import { MINUTE_MS } from './dates.js';
import { formatCourt } from './matchText.js';
import { getVenueTimezone } from './tournament.js';

// Rounding to the minute first keeps a send that is seconds late from reading "71h".
function formatTimeLeft(durationMs) {
  const minutes = Math.max(1, Math.round(durationMs / MINUTE_MS));
  return minutes < 60 ? `${minutes}m` : `${Math.floor(minutes / 60)}h`;
}

const PHRASE_BY_KIND = {
  entry_deadline: 'Entry closes',
  withdrawal_deadline: 'Withdrawal closes',
  cancellation_deadline: 'Free cancellation ends',
};

const NOTE_BY_ENTRY_STATUS = {
  entered: 'Already entered. ',
  alternate: 'Entered as an alternate. ',
};

const getEntryNote = ({ kinds, entryStatus }) =>
  (kinds.includes('entry_deadline') && NOTE_BY_ENTRY_STATUS[entryStatus]) || '';

/** Of two deadlines at one instant, the one that the family can still act on comes first. */
const sortKinds = (reminder) =>
  getEntryNote(reminder) ? [...reminder.kinds].reverse() : reminder.kinds;

/**
 * One line, such as "Entry closes in 47h".
 *
 * @param {import('./reminders.js').PlannedReminder} reminder
 * @param {number} sendTime In epoch milliseconds.
 */
export function composeSummary(reminder, sendTime) {
  const [kind] = sortKinds(reminder);
  if (!reminder.deadlineAt) {
    return reminder.title;
  }
  const timeLeft = formatTimeLeft(Date.parse(reminder.deadlineAt) - sendTime);
  if (kind === 'match') {
    return `${reminder.title} in ${timeLeft}${reminder.isNotBefore ? ' at the earliest' : ''}`;
  }
  const prefix = reminder.isFinal ? 'Final reminder: ' : getEntryNote(reminder);
  return `${prefix}${PHRASE_BY_KIND[kind]} in ${timeLeft}`;
}

export const getBookingName = (travelItem) =>
  travelItem.name || travelItem.company || `your ${travelItem.type}`;

/** Such as " Court 4 at Reffkin Center.", or nothing when neither is known. */
function composeCourtSentence({ court, siteName }) {
  const text = [court && formatCourt(court), siteName].filter(Boolean).join(' at ');
  return text && ` ${text}.`;
}

function composeBody(reminder, { tournament, travelItem, match, sendTime, formatDeadline }) {
  const summary = composeSummary(reminder, sendTime);
  if (!reminder.deadlineAt) {
    return summary;
  }
  if (match) {
    const startTime = formatDeadline(reminder.deadlineAt, getVenueTimezone(tournament));
    return `${summary} (${startTime}).${composeCourtSentence(match)}`;
  }
  const booking = travelItem ? ` for ${getBookingName(travelItem)}` : '';
  const [, secondKind] = sortKinds(reminder);
  const sharedDeadline = secondKind ? ` ${PHRASE_BY_KIND[secondKind]} at the same time.` : '';
  return `${summary}${booking} (${formatDeadline(reminder.deadlineAt)}).${sharedDeadline}`;
}

/**
 * @param {import('./reminders.js').PlannedReminder} reminder
 * @param {object} context
 * @param {import('./types.js').Player} context.player
 * @param {import('./types.js').Tournament | null} context.tournament
 * @param {import('./types.js').TravelItem | null} context.travelItem
 * @param {import('./types.js').Match | null} context.match
 * @param {number} context.sendTime When the text reaches the user, in epoch milliseconds.
 * @param {(instant: string, timezone?: string) => string} context.formatDeadline Without
 *   `timezone`, in the recipient's zone.
 */
export function composeNotification(reminder, context) {
  const { player, tournament } = context;
  return {
    id: reminder.key,
    title: tournament ? `${player.name} · ${tournament.name}` : player.name,
    body: composeBody(reminder, context),
    data: tournament ? { tournamentId: tournament.id } : {},
  };
}
