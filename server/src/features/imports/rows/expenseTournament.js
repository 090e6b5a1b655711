import { addDays } from '../../../domain/dates.js';
import { toMatchKey } from '../cells/text.js';
import { readOptionalDates } from './rowReader.js';

// Beyond half a year, another year's edition of the tournament is meant.
const MAX_DISTANCE_MS = 183 * 86_400_000;
const TRAVEL_DAY_COUNT = 3;

function preferMatches(tournaments, isMatch) {
  const matches = tournaments.filter(isMatch);
  return matches.length > 0 ? matches : tournaments;
}

function listNamesakes(name, { playerId, tournamentsByKey }) {
  const namesakes = tournamentsByKey.get(toMatchKey(name)) ?? [];
  return namesakes.filter((tournament) => tournament.playerId === playerId);
}

function listNearest(tournaments, date) {
  const getDistance = ({ startDate }) => Math.abs(Date.parse(startDate) - Date.parse(date));
  const minDistance = Math.min(MAX_DISTANCE_MS, ...tournaments.map(getDistance));
  return tournaments.filter((tournament) => getDistance(tournament) === minDistance);
}

function matchByName(row, name, date, context) {
  const division = row.getLine('tournamentDivision');
  const startDate = readOptionalDates(row, 'tournamentStart', context.readDates, date)?.startDate;
  const namesakes = listNamesakes(name, context);
  const editions = startDate
    ? namesakes.filter((tournament) => tournament.startDate === startDate)
    : listNearest(namesakes, date);
  const [tournament] = preferMatches(
    preferMatches(editions, (edition) => edition.division === division),
    (edition) => edition.name === name,
  );
  if (!tournament) {
    const code = namesakes.length > 0 ? 'distant_tournament' : 'unknown_tournament';
    row.addWarning('tournament', code, { value: name });
  }
  return { tournament, unmatchedName: tournament ? '' : name };
}

/** An empty cell means "none" in some sheets and "as above" in others. In an export it is "none". */
function matchEmptyCell({ section }, date, context) {
  if (!section.previousTournamentName || 'tournamentStart' in section.columnIndexes) {
    return {};
  }
  const tournament = listNamesakes(section.previousTournamentName, context).find(
    ({ startDate, endDate }) =>
      addDays(startDate, -TRAVEL_DAY_COUNT) <= date && date <= addDays(endDate, TRAVEL_DAY_COUNT),
  );
  const answer =
    tournament && context.questions.ask('emptyTournament', { example: tournament.name });
  return answer === 'above' ? { tournament } : {};
}

/** @returns {{tournament?: object, unmatchedName?: string}} */
export function matchTournament(row, date, context) {
  if (!row.getText('tournament')) {
    const heading = row.section.tournamentHeading;
    return heading ? matchByName(row, heading, date, context) : matchEmptyCell(row, date, context);
  }
  const name = row.getLine('tournament');
  const isNone = !row.getValue('tournament') && listNamesakes(name, context).length === 0;
  return isNone ? {} : matchByName(row, name, date, context);
}
