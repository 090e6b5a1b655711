import { addDays } from '../../src/domain/dates.js';
import { getIsWinBySets } from '../../src/domain/match.js';
import { convertToWallClock } from '../../src/domain/timezones.js';
import { matchResource } from '../../src/features/matches/matchResource.js';
import { seedRecords } from './support.js';

const HALF_HOUR_MS = 30 * 60_000;
const DOUBLES = { event: 'doubles', partnerName: 'P. Nair' };

// Tournament key, day index, time, round, opponent, score, other fields.
const RESULTS = [
  ['sonoran', 0, '09:00', 'round_of_32', 'J. Patel', '6-3 6-4'],
  ['sonoran', 1, '08:00', 'round_of_16', 'R. Okafor', '4-6 6-3 [10-7]'],
  ['harbor', 0, '09:00', 'round_of_16', 'L. Moreau', '6-2 6-1'],
  ['harbor', 0, '15:00', 'semifinal', 'Kim / Alvarez', '8-5', DOUBLES],
  ['harbor', 1, '09:00', 'quarterfinal', 'S. Novak', '7-5 6-4'],
  ['harbor', 1, '13:30', 'semifinal', 'T. Brooks', '6-4 3-6 [10-8]'],
  ['harbor', 2, '10:00', 'final', 'A. Chen', '4-6 5-7'],
  ['harbor', 2, '14:00', 'final', 'Chen / Ito', '8-6', DOUBLES],
  ['foothill', 0, '08:30', 'quarterfinal', 'M. Haddad', '6-1 6-3'],
  ['foothill', 0, '13:00', 'semifinal', 'A. Chen', '7-6 6-4'],
  ['foothill', 1, '10:00', 'final', 'E. Lindqvist', '6-3 6-2'],
  ['sectionals', 0, '11:00', 'round_of_32', 'K. Ito', '6-4 6-4'],
  ['sectionals', 1, '09:30', 'round_of_16', 'R. Okafor', '3-6 2-6'],
  ['sectionals', 2, '12:00', 'quarterfinal', 'D. Reyes', '6-4 4-6 [6-10]', { isConsolation: true }],
  ['starter', 0, '09:00', 'round_robin', 'O. Fischer', '4-2 4-1'],
  ['starter', 0, '10:30', 'round_robin', 'N. Park', '2-4 3-4'],
];

function parseResult(score) {
  const sets = score.split(' ').map((set) => {
    const [playerScore, opponentScore] = set.match(/\d+/g).map(Number);
    return { playerScore, opponentScore, isMatchTiebreak: set.startsWith('[') };
  });
  return { isWin: getIsWinBySets(sets), ending: 'played_out', sets };
}

/** The date and time at the venue, on a half hour at least 90 minutes after `now`. */
function getUpcomingStart(now, { venueTimezone }) {
  const startMs = (Math.ceil(now / HALF_HOUR_MS) + 3) * HALF_HOUR_MS;
  const [date, time] = convertToWallClock(startMs, venueTimezone).split('T');
  return { date, time };
}

export function seedMatches(write, { tournaments }) {
  const { sonoran, bayside } = tournaments;
  return seedRecords(write, matchResource, [
    ...RESULTS.map(([key, dayIndex, time, round, opponentName, score, fields]) => ({
      tournamentId: tournaments[key].id,
      event: 'singles',
      date: addDays(tournaments[key].startDate, dayIndex),
      time,
      round,
      opponentName,
      result: parseResult(score),
      ...fields,
    })),
    {
      tournamentId: sonoran.id,
      event: 'singles',
      ...getUpcomingStart(write.now, sonoran),
      round: 'quarterfinal',
      court: '7',
      opponentName: 'A. Chen',
    },
    { tournamentId: bayside.id, event: 'singles', date: bayside.startDate, round: 'round_robin' },
  ]);
}
