import { createFieldError } from '../../domain/fieldErrors.js';
import { createValidationProblem } from '../../problem.js';

/** Returns a `beforeSave` hook that rejects a payer in `field` when the family has no payers. */
export function createPayerCheck(field) {
  return async ({ trx, family }, records) => {
    const payer = records.find((record) => record[field])?.[field];
    if (payer && !(await trx('costAgreements').where({ familyId: family.id }).first('id'))) {
      const detail = `${field} (${payer}) requires the family to have a cost agreement`;
      throw createValidationProblem([createFieldError(field, 'unknown_payer', detail)]);
    }
  };
}
