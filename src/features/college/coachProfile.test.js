import { buildMatch, buildPlayer, buildRating, buildTournament } from '../../../dev/jest/builders';
import { formatCoachProfile } from './coachProfile';

const TODAY = '2027-06-01';
const player = buildPlayer({ name: 'Maya', graduationYear: 2030 });

const buildPlayed = (round, isWin) =>
  buildMatch({
    round,
    opponentName: 'Ava Chen',
    result: { isWin, ending: 'played_out', sets: [] },
  });
const buildResult = (name, date, matches) => ({
  tournament: buildTournament({
    name,
    startDate: date,
    endDate: date,
    circuit: 'usta',
    level: 'L4',
    division: '',
  }),
  matches,
});
const formatProfile = (records) =>
  formatCoachProfile({ player, ratings: [], results: [], tournaments: [], ...records }, TODAY);

it('opens with the class year and the ratings', () => {
  const ratings = [buildRating({ value: '6.42', recordedOn: '2027-05-04' })];

  expect(formatProfile({ ratings })).toBe('Maya, class of 2030\nUTR 6.42 (May 4, 2027)');
});

it('gives the record and the best finishes first', () => {
  const results = [
    buildResult('Coastal Classic', '2027-02-13', [buildPlayed('final', true)]),
    buildResult('Mesa Open', '2027-03-06', [
      buildPlayed('quarterfinal', true),
      buildPlayed('semifinal', false),
    ]),
  ];

  expect(formatProfile({ results }).split('\n').slice(1)).toEqual([
    'Last 12 months: 2–1 in singles',
    '',
    'Best finishes',
    '• Champion, Coastal Classic (USTA L4, Feb 2027)',
    '• Semifinal, Mesa Open (USTA L4, Mar 2027)',
  ]);
});

it('does not call a first-round loss a best finish', () => {
  const results = [buildResult('Mesa Open', '2027-03-06', [buildPlayed('semifinal', false)])];

  expect(formatProfile({ results })).not.toContain('Best finishes');
});

it('does not call a first-round loss a best finish after a consolation win', () => {
  const matches = [
    buildPlayed('round_of_32', false),
    { ...buildPlayed(null, true), isConsolation: true },
  ];
  const results = [buildResult('Mesa Open', '2027-03-06', matches)];

  expect(formatProfile({ results })).not.toContain('Best finishes');
});

it('omits results older than a year', () => {
  const results = [buildResult('Mesa Open', '2026-05-30', [buildPlayed('final', true)])];

  expect(formatProfile({ results })).toBe('Maya, class of 2030');
});

it('lists the coming tournaments and marks an uncertain entry', () => {
  const june = { startDate: '2027-06-12', endDate: '2027-06-14', city: 'Mesa, AZ' };
  const tournaments = [
    buildTournament({ name: 'Past Open' }),
    buildTournament({ ...june, name: 'Left Open', status: 'withdrawn' }),
    buildTournament({ ...june, name: 'Mesa Open', status: 'entered', isAlternate: true }),
  ];

  expect(formatProfile({ tournaments })).toMatch(
    /Coming up\n• Jun 12–14.*: Mesa Open \(alternate\), Mesa, AZ$/,
  );
});
