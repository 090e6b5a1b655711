import { fileURLToPath } from 'node:url';
import { dereference } from '@apidevtools/json-schema-ref-parser';
import fc from 'fast-check';
import { expect, it, vi } from 'vitest';
import { ACCESS_TABLE } from '../accessTable.js';
import { createInvalidRequests, createValidRequests } from '../generatedRequests/requests.js';
import { sendRequest } from '../generatedRequests/sendRequest.js';
import { populateFamily } from '../populateFamily.js';
import { IS_SOAK, SEED } from '../soak.js';
import { useAiTestServer } from '../useAiTestServer.js';

// Each round has a new family, because requests delete records and exhaust quotas.
const ROUND_COUNT = IS_SOAK ? 3 : 1;
const REQUESTS_PER_ROUND = IS_SOAK ? 80 : 24;

vi.setConfig({ testTimeout: ROUND_COUNT * 60_000 });

const document = await dereference(fileURLToPath(new URL('../../openapi.yaml', import.meta.url)));
const OPERATIONS = Object.entries(document.paths).flatMap(
  ([path, { parameters = [], ...methods }]) =>
    Object.entries(methods).map(([method, operation]) => ({
      ...operation,
      path,
      method,
      parameters: [...parameters, ...(operation.parameters ?? [])],
    })),
);

const server = useAiTestServer();

async function generateRequest(operation, family, { isValid, seed }) {
  const example = await ACCESS_TABLE[operation.operationId].buildRequest(family, server);
  const createRequests = isValid ? createValidRequests : createInvalidRequests;
  const [request] = fc.sample(createRequests(operation, example), { seed, numRuns: 1 });
  return request;
}

it.for(OPERATIONS)('$operationId answers no request with a 5xx', async (operation, context) => {
  const firstSeed = SEED + OPERATIONS.indexOf(operation) * ROUND_COUNT * REQUESTS_PER_ROUND;
  const statuses = [];

  for (let roundIndex = 0; roundIndex < ROUND_COUNT; roundIndex += 1) {
    await server.db('rateLimits').delete();
    const family = await populateFamily(server);
    for (let index = 0; index < REQUESTS_PER_ROUND; index += 1) {
      const request = await generateRequest(operation, family, {
        // Invalid requests come first, because a valid one may delete the record or the account.
        isValid: index >= REQUESTS_PER_ROUND / 2,
        seed: firstSeed + statuses.length,
      });
      const status = await sendRequest(server.url, family.owner.token, request);
      expect.soft(status, JSON.stringify(request).slice(0, 1000)).toBeLessThan(500);
      statuses.push(status);
    }
  }

  const successCount = statuses.filter((status) => status < 300).length;
  await context.annotate(`${statuses.length} requests, ${successCount} successful`);
});
