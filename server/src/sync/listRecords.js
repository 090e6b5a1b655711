import { selectReadable } from '../access/policy.js';

export function listRecords(trx, resource, { familyId, access, sinceRevision }) {
  const query = trx(resource.collection).where({ familyId }).modify(resource.filter);
  if (sinceRevision !== undefined) {
    query.where('revision', '>', sinceRevision);
  }
  return selectReadable(query, resource, access);
}
