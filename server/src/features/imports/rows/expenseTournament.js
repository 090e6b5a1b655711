import { addDays, DAY_MS } from '../../../domain/dates.js';
import { shortenText, toMatchKey } from '../cells/text.js';

// Beyond half a year, another year's edition of the tournament is meant.
const MAX_DISTANCE_MS = 183 * DAY_MS;
const TRAVEL_DAY_COUNT = 3;

function preferMatches(tournaments, isMatch) {
  const matches = tournaments.filter(isMatch);
  return matches.length > 0 ? matches : tournaments;
}

function listTournamentsByName(name, { playerId, tournamentsByKey, maxNameLength }) {
  const candidates = tournamentsByKey.get(toMatchKey(shortenText(name, maxNameLength))) ?? [];
  return candidates.filter((tournament) => tournament.playerId === playerId);
}

function listNearest(tournaments, date) {
  const getDistance = ({ startDate }) => Math.abs(Date.parse(startDate) - Date.parse(date));
  const minDistance = Math.min(MAX_DISTANCE_MS, ...tournaments.map(getDistance));
  return tournaments.filter((tournament) => getDistance(tournament) === minDistance);
}

function matchByName(row, name, date, context) {
  const division = row.getLine('tournamentDivision');
  const readStart = (text) => context.readDates(text, { nearbyDate: date })?.startDate;
  const startDate = row.readOptional('tournamentStart', readStart);
  const candidates = listTournamentsByName(name, context);
  const editions = startDate
    ? candidates.filter((tournament) => tournament.startDate === startDate)
    : listNearest(candidates, date);
  const [tournament, ...others] = preferMatches(
    preferMatches(editions, (edition) => edition.division === division),
    (edition) => edition.name === name,
  );
  if (!tournament) {
    const code = candidates.length > 0 ? 'distant_tournament' : 'unknown_tournament';
    row.moveToNotes('tournament', code, name);
  } else if (others.length > 0) {
    row.warnings.push({
      field: 'tournament',
      code: 'ambiguous_tournament',
      value: tournament.name,
    });
  }
  return tournament;
}

/** An empty cell means "none" in some sheets and "as above" in others. In an export it is "none". */
function matchEmptyCell({ section }, date, context) {
  if (!section.previousTournamentName || 'tournamentStart' in section.columnIndexes) {
    return undefined;
  }
  const tournament = listTournamentsByName(section.previousTournamentName, context).find(
    ({ startDate, endDate }) =>
      addDays(startDate, -TRAVEL_DAY_COUNT) <= date && date <= addDays(endDate, TRAVEL_DAY_COUNT),
  );
  const answer =
    tournament && context.questions.ask('emptyTournament', { example: tournament.name });
  return answer === 'above' ? tournament : undefined;
}

export function matchTournament(row, date, context) {
  if (!row.getText('tournament')) {
    const heading = row.section.tournamentHeading;
    return heading ? matchByName(row, heading, date, context) : matchEmptyCell(row, date, context);
  }
  const name = row.getLine('tournament');
  const isNone = !row.getValue('tournament') && listTournamentsByName(name, context).length === 0;
  return isNone ? undefined : matchByName(row, name, date, context);
}
