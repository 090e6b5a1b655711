import { buildMatch } from '../../../dev/jest/builders';
import { buildDelayPatch, getGap } from './matchTimes';

it('delays a match by changing only its time', () => {
  expect(buildDelayPatch(buildMatch({ time: '14:45' }), 30)).toEqual({ time: '15:15' });
});

it('delays a match past midnight into the next day', () => {
  expect(buildDelayPatch(buildMatch({ time: '23:30' }), 60)).toEqual({
    date: '2027-01-24',
    time: '00:30',
  });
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
