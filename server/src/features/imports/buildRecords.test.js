import { expect, it } from 'vitest';
import { buildRecords } from './buildRecords.js';

const MAYA_SHARE = { playerId: 'maya', splitId: 'A', date: '2027-01-23', currency: 'USD' };
const LEO_SHARE = { ...MAYA_SHARE, playerId: 'leo' };

function listSplitIds(records) {
  const rows = records.map((record) => ({ record }));
  return buildRecords('expenses', rows).expenses.map((expense) => expense.splitId);
}

it('links the shares of one purchase under a new ID', () => {
  const [firstId, secondId] = listSplitIds([MAYA_SHARE, LEO_SHARE]);
  expect(firstId).toMatch(/^[\da-f-]{36}$/);
  expect(secondId).toBe(firstId);
});

it.each([
  ['a share that is alone', [MAYA_SHARE]],
  ['two rows of one player', [MAYA_SHARE, MAYA_SHARE]],
  ['rows with different notes', [MAYA_SHARE, { ...LEO_SHARE, note: 'Cot' }]],
  ['rows in different currencies', [MAYA_SHARE, { ...LEO_SHARE, currency: 'EUR' }]],
])('does not link %s', (_, records) => {
  expect(listSplitIds(records)).toEqual(records.map(() => null));
});
