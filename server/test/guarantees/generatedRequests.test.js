import { fileURLToPath } from 'node:url';
import { dereference } from '@apidevtools/json-schema-ref-parser';
import fc from 'fast-check';
import { expect, it, vi } from 'vitest';
import { DEMO_LOGINS } from '../../dev/seed/accounts.js';
import { seedDemoFamily } from '../../dev/seed/index.js';
import { RESOURCES } from '../../src/features/resources.js';
import { createInvalidRequests, createValidRequests } from '../generatedRequests/requests.js';
import { sendRequest } from '../generatedRequests/sendRequest.js';
import { IS_SOAK, SEED } from '../soak.js';
import { useAiTestServer } from '../useAiTestServer.js';

// A round starts from a new demo family, because requests delete records and use quotas up.
const ROUND_COUNT = IS_SOAK ? 15 : 1;
const REQUESTS_PER_KIND = IS_SOAK ? 30 : 12;

vi.setConfig({ testTimeout: ROUND_COUNT * 60_000 });

const document = await dereference(fileURLToPath(new URL('../../openapi.yaml', import.meta.url)));
const OPERATIONS = Object.entries(document.paths).flatMap(([path, operationsByMethod]) =>
  Object.entries(operationsByMethod).map(([method, operation]) => ({ ...operation, path, method })),
);

const server = useAiTestServer();

async function resetFamily() {
  await server.db('users').delete();
  await server.db('rateLimits').delete();
  await seedDemoFamily(server.dependencies);
  const owner = await server.signIn({ email: DEMO_LOGINS[0].email });
  await owner.patch('/v1/me', { hasAiConsent: true }).expect(200);
  return owner;
}

async function listKnownIds(owner, operation) {
  const { account, changes } = await owner.pull();
  const listIds = (records = []) => records.map(({ id }) => id);
  const idsByPath = {
    ...Object.fromEntries(
      RESOURCES.map(({ path, collection }) => [`${path}/{id}`, listIds(changes[collection])]),
    ),
    '/v1/members/{id}': account.members.map(({ userId }) => userId),
    '/v1/invites/{id}': listIds(account.invites),
  };
  const code = account.invites.map((invite) => invite.code);
  return {
    pathIds: { id: idsByPath[operation.path], code },
    fieldIds: {
      code,
      playerId: listIds(changes.players),
      tournamentId: listIds(changes.tournaments),
      'Family-Id': [owner.familyId],
    },
  };
}

it.for(OPERATIONS)('$method $path answers no request with a 5xx', async (operation, context) => {
  const statuses = [];

  for (let roundIndex = 0; roundIndex < ROUND_COUNT; roundIndex += 1) {
    const owner = await resetFamily();
    const ids = await listKnownIds(owner, operation);
    const seed = SEED + OPERATIONS.indexOf(operation) * ROUND_COUNT + roundIndex;
    const requests = [createInvalidRequests, createValidRequests].flatMap((createRequests) =>
      fc.sample(createRequests(operation, ids), { seed, numRuns: REQUESTS_PER_KIND }),
    );
    for (const request of requests) {
      const status = await sendRequest(server.url, owner.token, request);
      expect.soft(status, JSON.stringify(request).slice(0, 1000)).toBeLessThan(500);
      statuses.push(status);
    }
  }

  const successCount = statuses.filter((status) => status < 300).length;
  await context.annotate(`${statuses.length} requests, ${successCount} successful`);
});
