import { v5 as uuidV5 } from 'uuid';
import { budgetResource } from '../../src/features/budgets/budgetResource.js';
import { createRecord } from '../../src/records/recordService.js';

export async function seedBudgets(write, { today, players }) {
  const playerId = players.maya.id;
  const year = today.slice(0, 4);
  await createRecord(write, budgetResource, {
    id: uuidV5(year, playerId),
    playerId,
    season: Number(year),
    amountCents: 1_200_000,
  });
}
