import { buildTournament } from '../../../dev/jest/builders';
import { buildMonthGrid, groupDeadlinesByDate, listNextTournaments } from './monthGrid';

const buildSpan = (start, end, fields) =>
  buildTournament({ startDate: `2027-${start}`, endDate: `2027-${end}`, ...fields });

function listJuneDays(tournaments, timezone = 'America/Los_Angeles') {
  const deadlinesByDate = groupDeadlinesByDate(tournaments, timezone);
  return buildMonthGrid({ month: '2027-06', firstWeekday: 0, tournaments, deadlinesByDate }).flat();
}

const listDates = (days, isIncluded) => days.filter(isIncluded).map(({ date }) => date);
const hasSpan = ({ lanes }) => lanes.some(Boolean);
const getLanes = (days, date) => days.find((day) => day.date === date).lanes;

it('covers three days, across a week boundary, for June 11 to 13', () => {
  const days = listJuneDays([buildSpan('06-11', '06-13')]);

  expect(listDates(days, hasSpan)).toEqual(['2027-06-11', '2027-06-12', '2027-06-13']);
});

it('shows the visible part of a span that starts in an earlier month', () => {
  const days = listJuneDays([buildSpan('05-20', '06-01')]);

  expect(listDates(days, hasSpan)).toEqual(['2027-05-30', '2027-05-31', '2027-06-01']);
});

it('puts overlapping spans in separate lanes', () => {
  const spans = [buildSpan('06-07', '06-09'), buildSpan('06-09', '06-11')];

  expect(getLanes(listJuneDays(spans), '2027-06-09')).toEqual(spans);
});

it('keeps a span in its lane after the one above it ends', () => {
  const spans = [buildSpan('06-07', '06-09'), buildSpan('06-09', '06-11')];

  expect(getLanes(listJuneDays(spans), '2027-06-10')).toEqual([null, spans[1]]);
});

it('reuses a lane for a span that starts after another ends', () => {
  const spans = [buildSpan('06-07', '06-08'), buildSpan('06-09', '06-11')];

  expect(getLanes(listJuneDays(spans), '2027-06-09')).toEqual([spans[1]]);
});

it('draws no span for a withdrawn tournament', () => {
  const days = listJuneDays([buildSpan('06-11', '06-13', { status: 'withdrawn' })]);

  expect(listDates(days, hasSpan)).toEqual([]);
});

it('marks a conflict only on the shared days', () => {
  const playerId = 'maya';
  const days = listJuneDays([
    buildSpan('06-10', '06-13', { playerId }),
    buildSpan('06-12', '06-15', { playerId }),
  ]);

  expect(listDates(days, (day) => day.conflicts.length > 0)).toEqual(['2027-06-12', '2027-06-13']);
});

it.each([
  ['America/Los_Angeles', '2027-06-08'],
  ['Pacific/Auckland', '2027-06-09'],
])('puts a deadline on its date in %s', (timezone, expectedDate) => {
  const tournament = buildSpan('08-01', '08-02', { entryDeadline: '2027-06-09T03:59:00.000Z' });

  const days = listJuneDays([tournament], timezone);

  expect(listDates(days, (day) => day.deadlines.length > 0)).toEqual([expectedDate]);
});

it('lists the next tournaments without past or withdrawn ones', () => {
  const next = buildSpan('06-20', '06-21');
  const tournaments = [
    buildSpan('06-01', '06-02'),
    buildSpan('06-11', '06-13', { status: 'withdrawn' }),
    next,
  ];

  expect(listNextTournaments(tournaments, '2027-06-05', 3)).toEqual([next]);
});
