import { randomUUID } from 'node:crypto';
import { addDays } from '../../src/domain/dates.js';
import { expenseResource } from '../../src/features/expenses/expenseResource.js';
import { seedRecords } from './support.js';

// Tournament key, days before today, category, amountCents, note, and the payer when it is not the first.
const TOURNAMENT_EXPENSES = [
  ['sonoran', 12, 'entry_fee', 9_500, ''],
  ['sonoran', 2, 'travel', 41_200, 'Old Town Suites', 'second'],
  ['desert', 2, 'travel', 46_800, 'Foothills Inn'],
  ['desert', 4, 'travel', 37_820, 'Flights to Tucson'],
  ['coastal', 1, 'entry_fee', 9_500, 'Singles and doubles'],
  ['spring', 3, 'travel', 31_240, 'Rental car'],
  ['valley', 0, 'entry_fee', 4_500, ''],
  ['harbor', 25, 'entry_fee', 11_000, ''],
  ['harbor', 5, 'food', 8_640, 'Lunches at the courts', 'second'],
  ['foothill', 50, 'entry_fee', 8_500, ''],
  ['sectionals', 85, 'entry_fee', 13_500, ''],
  ['sectionals', 70, 'travel', 52_400, 'Hotel, three nights'],
  ['starter', 40, 'entry_fee', 4_000, ''],
];

// Player key, then as above.
const UNASSIGNED_EXPENSES = [
  ['maya', 0, 'coaching', 36_000, 'Four private lessons'],
  ['maya', 3, 'equipment', 13_999, 'Court shoes'],
  ['maya', 6, 'equipment', 7_200, 'Restringing', 'second'],
  ['leo', 1, 'coaching', 18_000, 'Group clinic', 'second'],
];

export async function seedExpenses(write, { today, players, tournaments, agreement }) {
  const { firstPayerPercent } = agreement;
  const splitId = randomUUID();

  function buildFields([daysAgo, category, amountCents, note, payer = 'first']) {
    return {
      date: addDays(today, -daysAgo),
      category,
      amountCents,
      note,
      payer,
      firstPayerPercent,
    };
  }

  await seedRecords(write, expenseResource, [
    ...TOURNAMENT_EXPENSES.map(([key, ...values]) => ({
      playerId: tournaments[key].playerId,
      tournamentId: tournaments[key].id,
      ...buildFields(values),
    })),
    ...UNASSIGNED_EXPENSES.map(([key, ...values]) => ({
      playerId: players[key].id,
      ...buildFields(values),
    })),
    ...[players.maya, players.leo].map(({ id }) => ({
      playerId: id,
      splitId,
      ...buildFields([7, 'equipment', 4_450, 'Case of balls']),
    })),
  ]);
}
