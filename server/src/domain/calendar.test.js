import { expect, it } from 'vitest';
import { listCalendarDeadlines } from './calendar.js';

const EARLIER = '2027-06-01T15:59:00.000Z';
const LATER = '2027-06-05T15:59:00.000Z';

const listLabels = (fields) =>
  listCalendarDeadlines({
    status: 'planned',
    entryDeadline: null,
    withdrawalDeadline: null,
    ...fields,
  }).map(({ label }) => label);

it('lists nothing for a tournament without deadlines', () => {
  expect(listLabels({})).toEqual([]);
});

it('lists two deadlines at different instants', () => {
  expect(listLabels({ entryDeadline: EARLIER, withdrawalDeadline: LATER })).toEqual([
    'Entry closes',
    'Withdrawal closes',
  ]);
});

it('merges two deadlines at the same instant', () => {
  expect(listLabels({ entryDeadline: EARLIER, withdrawalDeadline: EARLIER })).toEqual([
    'Entry and withdrawal close',
  ]);
});

it.each(['withdrawn', 'completed'])('lists nothing for a %s tournament', (status) => {
  expect(listLabels({ status, entryDeadline: EARLIER })).toEqual([]);
});
