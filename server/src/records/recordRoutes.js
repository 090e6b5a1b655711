import { Router } from 'express';
import { createWriteHandlerFactory } from '../sync/familyWrite.js';
import { createListHandler } from './listHandler.js';
import { createRecord, deleteRecord, updateRecord } from './recordService.js';

function addRoutes(router, dependencies, resource) {
  const handleWrite = createWriteHandlerFactory(dependencies);

  router.get(resource.path, createListHandler(dependencies, resource));

  router.post(
    resource.path,
    handleWrite('full', (write, req) => createRecord(write, resource, req.body)),
  );

  router.patch(
    `${resource.path}/:id`,
    handleWrite('full', (write, req) => updateRecord(write, resource, req.params.id, req.body)),
  );

  router.delete(
    `${resource.path}/:id`,
    handleWrite('full', (write, req) => deleteRecord(write, resource, req.params.id)),
  );
}

export function createRecordRouter(dependencies, resources) {
  const router = Router();
  resources.forEach((resource) => addRoutes(router, dependencies, resource));
  return router;
}
