import { v5 as uuidV5 } from 'uuid';
import { addDays } from '../../src/domain/dates.js';
import { costAgreementResource } from '../../src/features/sharedCosts/costAgreementResource.js';
import { repaymentResource } from '../../src/features/sharedCosts/repaymentResource.js';
import { createRecord } from '../../src/records/recordService.js';
import { MEMBER, OWNER } from './accounts.js';
import { seedRecords } from './support.js';

/** Returns the cost agreement, which the shared expenses need. */
export async function seedSharedCosts(write, { today }) {
  const { trx, family } = write;
  const member = await trx('users').where({ email: MEMBER.email }).first('id');
  const agreement = await createRecord(write, costAgreementResource, {
    id: uuidV5('cost-agreement', family.id),
    firstPayerName: OWNER.displayName,
    firstPayerUserId: family.ownerUserId,
    secondPayerName: MEMBER.displayName,
    secondPayerUserId: member.id,
    firstPayerPercent: 60,
  });
  // It settles the three oldest expenses.
  await seedRecords(write, repaymentResource, [
    { fromPayer: 'second', toPayer: 'first', amountCents: 29_760, date: addDays(today, -45) },
  ]);
  return agreement;
}
