import { buildMatch, buildTournament } from '../../../dev/jest/builders';
import { getGap, listDelays, listRescheduleDates } from './matchTimes';

const tournament = buildTournament({
  startDate: '2027-01-23',
  endDate: '2027-01-25',
  venueTimezone: 'America/Phoenix',
});

function listDelayPatches(time, venueWallClock) {
  const now = Date.parse(`${venueWallClock}:00-07:00`);
  return listDelays(buildMatch({ time }), { tournament, now }).map(({ patch }) => patch);
}

it('delays a match by changing only its time', () => {
  expect(listDelayPatches('14:45', '2027-01-23T14:50')).toEqual([
    { time: '15:15' },
    { time: '15:45' },
  ]);
});

it('delays a match past midnight into the next day', () => {
  expect(listDelayPatches('23:15', '2027-01-23T22:00')).toEqual([
    { time: '23:45' },
    { date: '2027-01-24', time: '00:15' },
  ]);
});

it('delays a long overdue match from the venue’s current time', () => {
  expect(listDelayPatches('12:00', '2027-01-23T13:22')).toEqual([
    { time: '13:50' },
    { time: '14:20' },
  ]);
});

it.each([
  ['yesterday', '2027-01-23', '2027-01-24', ['2027-01-24', '2027-01-25']],
  ['a later day', '2027-01-24', '2027-01-20', ['2027-01-24', '2027-01-25']],
  ['the last day', '2027-01-25', '2027-01-25', ['2027-01-25']],
  ['a rain day after the last', '2027-01-26', '2027-01-26', ['2027-01-26']],
  ['a tournament that is over', '2027-01-25', '2027-01-26', []],
])('lists the days to which a match of %s can move', (_title, date, today, expected) => {
  expect(listRescheduleDates(buildMatch({ date }), tournament, today)).toEqual(expected);
});

it.each([
  ['the same day', { time: '09:00' }, { times: ['09:00', '14:30'], minuteCount: 330 }],
  ['the day before', { time: '09:00', date: '2027-01-22' }, null],
  ['no time', { time: null }, null],
  ['a walkover', { time: '09:00', result: { isWin: true, ending: 'walkover', sets: [] } }, null],
  [
    'a default before play',
    { time: '09:00', result: { isWin: true, ending: 'default', sets: [] } },
    null,
  ],
])('measures the gap after a match with %s', (_title, fields, expected) => {
  const match = buildMatch({ time: '14:30' });

  expect(getGap(match, [buildMatch(fields), match])).toEqual(expected);
});
