import { listWeekdayNames, listWeeks } from './months';

it.each([
  ['Sunday', 0, '2026-12-27'],
  ['Monday', 1, '2026-12-28'],
  ['Saturday', 6, '2026-12-26'],
])('starts the grid and its labels on %s', (name, firstWeekday, firstDate) => {
  expect([listWeekdayNames(firstWeekday)[0], listWeeks('2027-01', firstWeekday)[0][0]]).toEqual([
    name,
    firstDate,
  ]);
});

it('has no leading days when the month starts on the first weekday', () => {
  expect(listWeeks('2027-08', 0)[0][0]).toBe('2027-08-01');
});

it.each([
  ['a leap February', '2028-02', 29],
  ['a month that spans six weeks', '2027-01', 31],
  ['a month with a daylight-saving change', '2027-11', 30],
])('holds each day of %s once', (_case, month, dayCount) => {
  const dates = listWeeks(month, 0).flat();

  expect(dates.filter((date) => date.startsWith(month))).toHaveLength(dayCount);
});
