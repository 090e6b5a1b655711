import { expect, it } from 'vitest';
import { ACCESS_TABLE, CALLERS, OK } from '../../test/accessTable.js';
import { OPERATIONS, sendOperation } from '../../test/operations.js';
import { populateFamily } from '../../test/populateFamily.js';
import { useAiTestServer } from '../../test/useAiTestServer.js';

const NON_MEMBERS = ['signedOut', 'otherFamily', 'removedMember'];
const NATURAL_KEY_CREATES = ['createBudget', 'createCollegeStep'];
const server = useAiTestServer();

// Populating a family is slow, so one is reused until a call succeeds that cannot be repeated.
let sharedFamily = null;

const isRepeatable = ({ method, operationId }) =>
  method !== 'delete' && !NATURAL_KEY_CREATES.includes(operationId);

const giveConsent = (user) => user.patch('/v1/me', { hasAiConsent: true });

async function createFamily() {
  const family = await populateFamily(server);
  await giveConsent(family.member);
  return family;
}

const CALLER_FACTORIES = {
  signedOut: () => server.anonymous,
  otherFamily: () => server.signInWithConsent(),
  async removedMember({ owner }) {
    const member = await server.addMember(owner);
    await giveConsent(member);
    await owner.delete(`/v1/members/${member.userId}`).expect(204);
    return member;
  },
  viewOnlyMember: ({ member }) => member,
  scheduleOnlyMember: ({ member }) => member,
  fullMember: ({ member }) => member,
  owner: ({ owner }) => owner,
};

const getRevision = async ({ owner }) =>
  (await server.db('families').where({ id: owner.familyId }).first('revision'))?.revision;

async function callOperation(operation, caller, family) {
  const client = await CALLER_FACTORIES[caller](family);
  // A subscription must not authorize non-members, so every caller but viewOnlyMember has one.
  const expiresAt = caller === 'viewOnlyMember' ? null : '2027-06-01T00:00:00Z';
  await server.setSubscription(family.owner, expiresAt);
  await server
    .db('memberships')
    .where({ userId: family.member.userId })
    .update({ isScheduleOnly: caller === 'scheduleOnlyMember' });
  const request = await ACCESS_TABLE[operation.operationId].buildRequest(family, server);
  const revision = await getRevision(family);

  const { status, ok, text } = await sendOperation(client, operation, request);

  const familyIds = [family.owner.familyId, ...Object.values(family.ids)];
  return {
    status: ok ? OK : status,
    hasChangedFamily: (await getRevision(family)) !== revision,
    hasReadFamily: ok && familyIds.some((id) => text.includes(id)),
  };
}

it('has a row for every operation in openapi.yaml, and no other', () => {
  const operationIds = OPERATIONS.map(({ operationId }) => operationId);

  expect(Object.keys(ACCESS_TABLE).sort()).toEqual(operationIds.sort());
});

it.each(OPERATIONS)('$method $path answers each caller as its row says', async (operation) => {
  const { statuses, isSecretUrl } = ACCESS_TABLE[operation.operationId];
  const actual = {};
  const expected = {};

  for (const [index, caller] of CALLERS.entries()) {
    sharedFamily ??= await createFamily();
    actual[caller] = await callOperation(operation, caller, sharedFamily);
    const isNonMember = NON_MEMBERS.includes(caller);
    const isDenied = !isSecretUrl && (isNonMember || statuses[index] !== OK);
    expected[caller] = {
      status: statuses[index],
      ...(isDenied && { hasChangedFamily: false, hasReadFamily: false }),
    };
    if (!isRepeatable(operation) && !isNonMember && actual[caller].status === OK) {
      sharedFamily = null;
    }
  }

  expect(actual).toMatchObject(expected);
});
