import { readFileSync } from 'node:fs';
import { parse } from 'yaml';

const SERVER_DIRECTORY = new URL('../', import.meta.url);

const readYaml = (path) => parse(readFileSync(new URL(path, SERVER_DIRECTORY), 'utf8'));

function listOperations() {
  return Object.entries(readYaml('openapi.yaml').paths).flatMap(([path, pathItem]) => {
    const methods = pathItem.$ref ? readYaml(pathItem.$ref).paths[path] : pathItem;
    return Object.entries(methods)
      .filter(([key]) => key !== 'parameters')
      .map(([method, { operationId }]) => ({ operationId, method, path }));
  });
}

export const OPERATIONS = listOperations();

const DESTRUCTIVE_OPERATION_IDS = [
  'acceptInvite',
  'deleteAccount',
  'deletePlayer',
  'deleteSession',
  'deleteTournament',
  'leaveFamily',
  'removeMember',
  'revokeCalendarFeed',
  'revokeInvite',
];

/** Whether the operation removes something of `populateFamily` that other operations need. */
export const isDestructive = ({ operationId }) => DESTRUCTIVE_OPERATION_IDS.includes(operationId);

/** The last parameter is the result of `buildRequest` in the operation's row of `ACCESS_TABLE`. */
export function sendOperation(client, { method, path }, { params, query, body, fields }) {
  const url = path.replace(/{(\w+)}/g, (_match, name) => params[name]);
  const request = client[method](url, body).query(query ?? {});
  return fields ? request.field(fields) : request;
}
