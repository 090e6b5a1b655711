import { formatLevel } from '../../../server/src/domain/circuits.js';
import { addDays } from '../../../server/src/domain/dates.js';
import { formatDateRange, formatFullDate, formatShortMonth } from '../../utils/dates';
import { formatFinish } from '../matches/finish';
import { getDecidedFinish } from '../matches/tournamentResults';
import { describeWinLoss, wasStarted } from '../matches/winLoss';
import { isActive } from '../tournaments/deadlines';
import { DISPLAY_STATUSES, getDisplayStatus } from '../tournaments/displayStatus';
import { formatRating } from './ratingLabels';

/** @import { Player, Rating, Tournament } from '../../api/types' */
/** @import { TournamentResult } from '../matches/tournamentResults' */

const RECENT_DAY_COUNT = 365;
const FINISH_COUNT = 3;
const SCHEDULE_COUNT = 5;

const joinParts = (parts) => parts.filter(Boolean).join(', ');

/** The finishes of the events in which the player won a main-draw match, by round, then singles first. */
function listBestFinishes(results, today) {
  const hasWin = ({ matches }, event) =>
    matches.some(
      (match) =>
        match.event === event && !match.isConsolation && wasStarted(match) && match.result.isWin,
    );
  const newestFirst = [...results].reverse();
  return ['singles', 'doubles']
    .flatMap((event) =>
      newestFirst
        .filter((result) => hasWin(result, event))
        .map((result) => ({ ...result, event, finish: getDecidedFinish(result, event, today) })),
    )
    .filter(({ finish }) => finish)
    .sort((first, second) => second.finish.rank - first.finish.rank)
    .slice(0, FINISH_COUNT);
}

function formatFinishLine({ tournament, event, finish }) {
  const month = formatShortMonth(tournament.startDate);
  const details = joinParts([formatLevel(tournament), tournament.division, month]);
  return `${formatFinish(finish.label, event)}, ${tournament.name} (${details})`;
}

// A coach may travel to watch, so an entry that is not certain says so.
function formatScheduleLine(tournament) {
  const { name, startDate, endDate, city } = tournament;
  const status = getDisplayStatus(tournament);
  const statusText = status !== 'entered' && DISPLAY_STATUSES[status].label.toLowerCase();
  const details = joinParts([formatLevel(tournament), statusText]);
  const title = details ? `${name} (${details})` : name;
  return `${formatDateRange(startDate, endDate)}: ${joinParts([title, city])}`;
}

const formatSection = (title, lines) =>
  lines.length > 0 && [title, ...lines.map((line) => `• ${line}`)].join('\n');

/**
 * A short introduction for a college coach. It has no birth date and names no opponent.
 *
 * @param {object} records
 * @param {Player} records.player
 * @param {Rating[]} records.ratings The latest in each system.
 * @param {TournamentResult[]} records.results Oldest first.
 * @param {Tournament[]} records.tournaments By start date.
 * @param {string} today
 */
export function formatCoachProfile({ player, ratings, results, tournaments }, today) {
  const minDate = addDays(today, -RECENT_DAY_COUNT);
  const recentResults = results.filter(({ tournament }) => tournament.endDate >= minDate);
  const winLoss = describeWinLoss(recentResults.flatMap(({ matches }) => matches));
  const schedule = tournaments
    .filter((tournament) => isActive(tournament) && tournament.endDate >= today)
    .slice(0, SCHEDULE_COUNT);
  const summaryLines = [
    joinParts([player.name, player.graduationYear && `class of ${player.graduationYear}`]),
    ...ratings.map((rating) => `${formatRating(rating)} (${formatFullDate(rating.recordedOn)})`),
    winLoss && `Last 12 months: ${winLoss}`,
  ];
  return [
    summaryLines.filter(Boolean).join('\n'),
    formatSection('Best finishes', listBestFinishes(recentResults, today).map(formatFinishLine)),
    formatSection('Coming up', schedule.map(formatScheduleLine)),
  ]
    .filter(Boolean)
    .join('\n\n');
}
