import { beforeEach, expect, it, vi } from 'vitest';
import { createDatabase } from '../../src/database/connection.js';
import { readSnapshot } from '../../src/sync/snapshot.js';
import { buildPlayer } from '../builders.js';
import { SILENT_LOGGER } from '../testDatabase.js';
import { useTestServer } from '../useTestServer.js';

// More than the pool has connections.
const REQUEST_COUNT = 12;

const server = useTestServer();
let busyOwner;
let otherOwner;

beforeEach(async () => {
  [busyOwner, otherOwner] = [await server.signIn(), await server.signIn()];
});

const buildList = (build) => Array.from({ length: REQUEST_COUNT }, build);
const createPlayer = (owner) => owner.post('/v1/players', buildPlayer());

/** Starts `requests` and resolves, with their responses to come, once each is authenticated. */
async function startRequests(requests) {
  let authenticatedCount = 0;
  function countAuthentication(_rows, { options }) {
    authenticatedCount += Number(options?.name === 'find_session');
  }
  server.db.on('query-response', countAuthentication);
  const responses = Promise.all(requests);
  await vi.waitUntil(() => authenticatedCount >= requests.length, { timeout: 15_000 });
  server.db.off('query-response', countAuthentication);
  return { responses };
}

/** Starts `requests`, then runs `action`, while a long write holds the busy family's lock. */
async function runDuringLongWrite(requests, action) {
  const db = createDatabase(server.databaseUrl, SILENT_LOGGER);
  const { responses, result } = await db
    .transaction(async (trx) => {
      await trx('families').where({ id: busyOwner.familyId }).forNoKeyUpdate();
      return { ...(await startRequests(requests)), result: await action() };
    })
    .finally(() => db.destroy());
  return { responses: await responses, result };
}

async function buildAccepts() {
  const invitees = await Promise.all(buildList(() => server.signIn()));
  const invites = await Promise.all(
    invitees.map(({ email }) => busyOwner.create('/v1/invites', { email })),
  );
  return invitees.map((invitee, index) =>
    invitee.post('/v1/invites/accept', { code: invites[index].code }),
  );
}

it.each([
  ['writes', () => buildList(() => createPlayer(busyOwner))],
  ['accepted invites', buildAccepts],
])(
  "saves another family's write while %s wait for one family's lock",
  async (_name, buildRequests) => {
    const { result } = await runDuringLongWrite(await buildRequests(), () =>
      createPlayer(otherOwner),
    );

    expect(result.status).toBe(201);
  },
);

it("answers the family's own pull while its writes wait", async () => {
  const requests = buildList(() => createPlayer(busyOwner));

  const { result } = await runDuringLongWrite(requests, () => busyOwner.get('/v1/sync'));

  expect(result.status).toBe(200);
});

it('saves the waiting writes once the lock is released', async () => {
  const requests = buildList(() => createPlayer(busyOwner));

  const { responses } = await runDuringLongWrite(requests, () => {});

  expect(responses.map(({ status }) => status)).toEqual(buildList(() => 201));
});

it("answers another family's pull while one family has many long reads", async () => {
  const auth = { userId: busyOwner.userId, family: { id: busyOwner.familyId } };
  let finishReads;
  const finished = new Promise((resolve) => (finishReads = resolve));
  const reads = Promise.all(
    buildList(() => readSnapshot(server.dependencies, auth, () => finished)),
  );

  const { status } = await otherOwner.get('/v1/sync');

  finishReads();
  await reads;
  expect(status).toBe(200);
});
