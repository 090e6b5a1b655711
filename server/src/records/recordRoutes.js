import { Router } from 'express';
import { assertPermission, getReadPermission } from '../access/policy.js';
import { createWriteHandler } from '../sync/familyWrite.js';
import { readSnapshot } from '../sync/snapshot.js';
import { listRecords } from '../sync/listRecords.js';
import { createRecord, deleteRecord, updateRecord } from './recordService.js';

function addRoutes(router, dependencies, resource) {
  router.get(resource.path, async (req, res) => {
    const records = await readSnapshot(dependencies, req.auth, (trx, reader) => {
      assertPermission(reader, getReadPermission(resource));
      return listRecords(trx, resource, { familyId: reader.family.id, access: reader.access });
    });
    res.json(records);
  });

  router.post(
    resource.path,
    createWriteHandler(dependencies, { permission: 'full', status: 201 }, (write, req) =>
      createRecord(write, resource, req.body),
    ),
  );

  router.patch(
    `${resource.path}/:id`,
    createWriteHandler(dependencies, { permission: 'full' }, (write, req) =>
      updateRecord(write, resource, req.params.id, req.body),
    ),
  );

  router.delete(
    `${resource.path}/:id`,
    createWriteHandler(dependencies, { permission: 'full' }, (write, req) =>
      deleteRecord(write, resource, req.params.id),
    ),
  );
}

export function createRecordRouter(dependencies, resources) {
  const router = Router();
  resources.forEach((resource) => addRoutes(router, dependencies, resource));
  return router;
}
