import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { RESOURCES } from '../../src/features/resources.js';
import { ACCESS_TABLE } from '../accessTable.js';
import { buildChecklistItem, buildTournament } from '../builders.js';
import { copyRecord } from '../copyRecord.js';
import { countQueries } from '../countQueries.js';
import { isDestructive, OPERATIONS, sendOperation } from '../operations.js';
import { buildChatMessage, populateFamily } from '../populateFamily.js';
import { createImporter } from '../spreadsheets.js';
import { useAiTestServer } from '../useAiTestServer.js';

// A record with a natural key cannot be copied, and a deadline's reminder has one.
const COPIED_COLLECTIONS = RESOURCES.filter(({ isUpsert }) => !isUpsert)
  .map(({ collection }) => collection)
  .filter((collection) => collection !== 'reminders')
  .concat('chatMessages');
const CALLER_FACTORIES = {
  leaveFamily: ({ member }) => member,
  acceptInvite: ({ invite }) => server.signIn({ email: invite.email }),
};

const server = useAiTestServer();

const buildList = (length, build) => Array.from({ length }, (_, index) => build(index));

/** A family with `rowCount` further members, invitees and records of each copied collection. */
async function createFamily(rowCount) {
  const family = await populateFamily(server);
  const { owner, playerId } = family;
  await owner.post('/v1/assistant/messages', buildChatMessage(playerId)).expect(200);
  for (const collection of COPIED_COLLECTIONS) {
    await copyRecord(server, owner.familyId, collection, rowCount);
  }
  for (let count = 0; count < rowCount; count += 1) {
    await server.addMember(owner);
    await owner.create('/v1/invites', { email: (await server.signIn()).email });
  }
  return family;
}

// Creating a family is slow, so the operations that leave it usable share one of each size.
const sharedFamilies = {};
const getSharedFamily = (rowCount) => (sharedFamilies[rowCount] ??= createFamily(rowCount));

async function expectConstantQueryCount(countQueriesForRows) {
  const expectedCount = await countQueriesForRows(1);

  expect(await countQueriesForRows(3)).toBe(expectedCount);
}

it.each(OPERATIONS)('$method $path takes no more queries in a larger family', (operation) =>
  expectConstantQueryCount(async (rowCount) => {
    const family = await (isDestructive(operation) ? createFamily : getSharedFamily)(rowCount);
    const client = (await CALLER_FACTORIES[operation.operationId]?.(family)) ?? family.owner;
    const request = await ACCESS_TABLE[operation.operationId].buildRequest(family, server);

    return countQueries(server, async () => {
      const { ok, text } = await sendOperation(client, operation, request);
      expect(ok, text).toBe(true);
    });
  }),
);

it('takes no more queries to check more meals against a new allergy', () =>
  expectConstantQueryCount(async (rowCount) => {
    const { owner, playerId } = await createFamily(rowCount);

    return countQueries(server, () =>
      owner.patch(`/v1/players/${playerId}`, { addAllergies: ['shellfish'] }).expect(200),
    );
  }));

it('takes no more queries to pull more changes', () =>
  expectConstantQueryCount(async (rowCount) => {
    const { owner } = await populateFamily(server);
    const { cursor } = await owner.pull();
    await copyRecord(server, owner.familyId, 'expenses', rowCount);

    return countQueries(server, () => owner.pull(cursor));
  }));

it('takes no more queries to create a tournament with a longer checklist', () =>
  expectConstantQueryCount(async (rowCount) => {
    const { owner, playerId } = await populateFamily(server);
    const id = randomUUID();
    const checklistItems = buildList(rowCount, () => buildChecklistItem({ tournamentId: id }));

    return countQueries(server, () =>
      owner.create('/v1/tournaments', buildTournament({ id, playerId, checklistItems })),
    );
  }));

it.each([
  [
    'tournaments',
    'Name,Start date,Entry deadline',
    (day) => `Open ${day},2027-02-0${day},2027-01-25 14:00 GMT`,
  ],
  ['expenses', 'Date,Amount', (day) => `2027-01-0${day},50`],
])('takes no more queries to import more %s', (collection, header, buildRow) =>
  expectConstantQueryCount(async (rowCount) => {
    const { importRows } = await createImporter(server);
    const text = [header, ...buildList(rowCount, (index) => buildRow(index + 1))].join('\n');

    return countQueries(server, async () => {
      expect(await importRows(text, { collection })).toEqual({ savedCount: rowCount });
    });
  }),
);
