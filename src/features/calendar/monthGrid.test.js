import {
  buildCar,
  buildFlight,
  buildTournament,
  buildTravelItem,
} from '../../../dev/jest/builders';
import { buildMonthGrid } from './monthGrid';

const buildSpan = (start, end, fields) =>
  buildTournament({ startDate: `2027-${start}`, endDate: `2027-${end}`, ...fields });

const buildGrid = (options) =>
  buildMonthGrid({
    month: '2027-06',
    firstWeekday: 0,
    tournaments: [],
    bookings: [],
    timezone: 'America/Los_Angeles',
    ...options,
  });

const listDays = (options) => buildGrid(options).flatMap(({ days }) => days);
const listDates = (days, isIncluded) => days.filter(isIncluded).map(({ date }) => date);
const hasBar = ({ barCount }) => barCount > 0;
// The week of June 6 to 12.
const getLanes = (tournaments) => buildGrid({ tournaments })[1].lanes;

it('covers three days, across a week boundary, for June 11 to 13', () => {
  const days = listDays({ tournaments: [buildSpan('06-11', '06-13')] });

  expect(listDates(days, hasBar)).toEqual(['2027-06-11', '2027-06-12', '2027-06-13']);
});

it('shows the visible part of a span that starts in an earlier month', () => {
  const days = listDays({ tournaments: [buildSpan('05-20', '06-01')] });

  expect(listDates(days, hasBar)).toEqual(['2027-05-30', '2027-05-31', '2027-06-01']);
});

it('ends with the week of the month’s last day', () => {
  expect(listDays().at(-1).date).toBe('2027-07-03');
});

it('puts overlapping spans in separate lanes', () => {
  expect(getLanes([buildSpan('06-07', '06-09'), buildSpan('06-09', '06-11')])).toMatchObject([
    [{ firstColumn: 1, lastColumn: 3 }],
    [{ firstColumn: 3, lastColumn: 5 }],
  ]);
});

it('reuses a lane for a span that starts after another ends', () => {
  expect(getLanes([buildSpan('06-07', '06-08'), buildSpan('06-09', '06-11')])).toHaveLength(1);
});

it('gives bars to two of four spans on one day', () => {
  const tournaments = Array.from({ length: 4 }, () => buildSpan('06-09', '06-09'));

  expect(listDays({ tournaments }).find(hasBar)).toMatchObject({ tournaments, barCount: 2 });
});

it('draws no bar for a withdrawn tournament', () => {
  expect(getLanes([buildSpan('06-11', '06-13', { status: 'withdrawn' })])).toEqual([]);
});

it('marks a conflict only on the shared days', () => {
  const playerId = 'maya';
  const days = listDays({
    tournaments: [
      buildSpan('06-10', '06-13', { playerId }),
      buildSpan('06-12', '06-15', { playerId }),
    ],
  });

  expect(listDates(days, (day) => day.conflicts.length > 0)).toEqual(['2027-06-12', '2027-06-13']);
});

it.each([
  ['America/Los_Angeles', '2027-06-08'],
  ['Pacific/Auckland', '2027-06-09'],
])('puts a deadline on its date in %s', (timezone, expectedDate) => {
  const tournament = buildSpan('08-01', '08-02', { entryDeadline: '2027-06-09T03:59:00.000Z' });

  const days = listDays({ tournaments: [tournament], timezone });

  expect(listDates(days, (day) => day.deadlines.length > 0)).toEqual([expectedDate]);
});

it('keeps a deadline on the last day of the grid that is the next day in UTC', () => {
  const tournament = buildSpan('08-01', '08-02', { entryDeadline: '2027-07-04T06:59:00.000Z' });

  expect(listDays({ tournaments: [tournament] }).at(-1).deadlines).toHaveLength(1);
});

describe('travel', () => {
  const listLabels = (bookings, date) =>
    listDays({ month: '2027-01', bookings, timezone: 'Pacific/Auckland' })
      .find((day) => day.date === date)
      .travelEvents.map(({ label }) => label);

  it('orders a day’s events, on the dates of the bookings and not of the phone', () => {
    const bookings = [buildTravelItem(), buildCar(), buildFlight()];

    expect(listLabels(bookings, '2027-01-22')).toEqual(['Departs SAN', 'Pick-up', 'Check-in']);
  });

  it('lists the end of a stay and of a rental', () => {
    expect(listLabels([buildCar(), buildTravelItem()], '2027-01-25')).toEqual([
      'Check-out',
      'Drop-off',
    ]);
  });

  it('lists the arrival of an overnight flight', () => {
    const flight = buildFlight({ arriveAt: '2027-01-23T13:00:00.000Z' });

    expect(listLabels([flight], '2027-01-23')).toEqual(['Arrives TUS']);
  });
});
