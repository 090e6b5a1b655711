import { expenseResource } from '../expenses/expenseResource.js';
import { playerResource } from '../players/playerResource.js';
import { listRecords } from '../../sync/listRecords.js';
import { tournamentResource } from '../tournaments/tournamentResource.js';

/** The records that an import compares with and an export writes, each in a stable order. */
export async function loadSeasonData(trx, family) {
  const scope = { familyId: family.id, access: 'full' };
  return {
    family,
    players: await listRecords(trx, playerResource, scope).orderBy(['createdAt', 'id']),
    tournaments: await listRecords(trx, tournamentResource, scope).orderBy(['startDate', 'id']),
    expenses: await listRecords(trx, expenseResource, scope).orderBy(['date', 'id']),
  };
}
