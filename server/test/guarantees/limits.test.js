import { beforeEach, expect, it, vi } from 'vitest';
import { buildExpense, buildPlayer, buildTournament } from '../builders.js';
import { copyRecord } from '../copyRecord.js';
import { generateEmail } from '../deployment.js';
import { useAiTestServer } from '../useAiTestServer.js';

vi.setConfig({ testTimeout: 120_000 });

const server = useAiTestServer();
let owner;
let playerId;

beforeEach(async () => {
  owner = await server.signInWithConsent();
  ({ id: playerId } = await owner.create('/v1/players', buildPlayer()));
});

/** The duration is reported and not asserted, because it depends on the machine's load. */
async function getRejection({ annotate }, request) {
  const startTime = performance.now();
  const { body } = await request;
  await annotate(`Rejected in ${Math.round(performance.now() - startTime)} ms`);
  return body;
}

async function repeatRequest(count, send) {
  for (let index = 0; index < count; index += 1) {
    await send(index);
  }
}

const buildLimitMatcher = (limit) => ({ limit, detail: expect.stringContaining(String(limit)) });

const postTournament = (fields) =>
  owner.post('/v1/tournaments', buildTournament({ playerId, ...fields }));

const postInvite = (email = generateEmail()) => owner.post('/v1/invites', { email });

it('names the limit of a request body', async (context) => {
  const body = await getRejection(context, postTournament({ notes: 'x'.repeat(110_000) }));

  expect(body).toMatchObject({
    status: 413,
    code: 'body_too_large',
    ...buildLimitMatcher(102_400),
  });
});

it('names the limit of notes', async (context) => {
  await postTournament({ notes: 'x'.repeat(5000) }).expect(201);

  const body = await getRejection(context, postTournament({ notes: 'x'.repeat(5001) }));

  expect(body.errors).toEqual([
    { field: 'notes', code: 'too_long', detail: expect.stringContaining('5000') },
  ]);
});

it.for([
  ['players', 12, () => buildPlayer()],
  ['tournaments', 2000, () => buildTournament({ playerId })],
  ['expenses', 20_000, () => buildExpense({ playerId })],
])('names the limit of %s', async ([collection, limit, buildRecord], context) => {
  const postRecord = () => owner.post(`/v1/${collection}`, buildRecord());
  await postRecord().expect(201);
  const { length: recordCount } = (await owner.get(`/v1/${collection}`)).body;
  await copyRecord(server, owner.familyId, collection, limit - recordCount - 1);
  await postRecord().expect(201);

  const body = await getRejection(context, postRecord());

  expect(body).toMatchObject({ status: 422, code: 'limit_exceeded', ...buildLimitMatcher(limit) });
});

it('names the limit of members', async (context) => {
  await repeatRequest(19, () => server.addMember(owner));

  const body = await getRejection(context, postInvite());

  expect(body).toMatchObject({ status: 422, code: 'limit_exceeded', ...buildLimitMatcher(20) });
});

it('names the daily limit of invites', async (context) => {
  const emails = Array.from({ length: 10 }, generateEmail);
  await repeatRequest(30, (index) => postInvite(emails[index % emails.length]).expect(201));

  const body = await getRejection(context, postInvite());

  expect(body).toMatchObject({ status: 429, code: 'rate_limited', ...buildLimitMatcher(30) });
});

it('names the daily limit of AI requests', async (context) => {
  const postBooking = () => owner.post('/v1/assistant/booking-drafts', { text: 'Hotel booking' });
  await repeatRequest(100, postBooking);

  const body = await getRejection(context, postBooking());

  expect(body).toMatchObject({ status: 429, code: 'rate_limited', ...buildLimitMatcher(100) });
});
