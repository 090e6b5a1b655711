import { createFieldError } from '../../domain/fieldErrors.js';
import { validateCostAgreement } from '../../domain/sharedCosts.js';
import { assertValid } from '../../problem.js';
import { defineResource } from '../../records/resource.js';

async function assertPayersAreMembers({ trx, family }, agreement) {
  const members = await trx('memberships').where({ familyId: family.id }).select('userId');
  const memberIds = members.map(({ userId }) => userId);
  assertValid(
    ['firstPayerUserId', 'secondPayerUserId']
      .filter((field) => agreement[field] && !memberIds.includes(agreement[field]))
      .map((field) => {
        const detail = `${field} (${agreement[field]}) must be a member of the family`;
        return createFieldError(field, 'not_member', detail);
      }),
  );
}

export const costAgreementResource = defineResource({
  collection: 'costAgreements',
  path: '/v1/cost-agreements',
  limit: 1,
  fields: [
    'id',
    'isEnabled',
    'firstPayerName',
    'firstPayerUserId',
    'secondPayerName',
    'secondPayerUserId',
    'firstPayerPercent',
  ],
  isUpsert: true,
  getDefaults: () => ({ isEnabled: true, firstPayerUserId: null, secondPayerUserId: null }),
  validate: validateCostAgreement,
  beforeSave: [(write, [agreement]) => assertPayersAreMembers(write, agreement)],
});
