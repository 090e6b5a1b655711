import { expect, it } from 'vitest';
import { useTestServer } from '../../../test/useTestServer.js';

const DAY_MS = 24 * 60 * 60 * 1000;
const PUSH_TOKEN_PATH = '/v1/auth/sessions/current/push-token';

const server = useTestServer();

function listPushTokens({ userId }) {
  return server.db('sessions').where({ userId }).pluck('push_token');
}

it('answers 401 without a token', async () => {
  const { body } = await server.anonymous.get('/v1/sync');

  expect(body).toMatchObject({ status: 401, code: 'unauthorized' });
});

it('does not store the token', async () => {
  const { token } = await server.signIn();

  expect(JSON.stringify(await server.db('sessions'))).not.toContain(token);
});

it('expires after 90 days without use', async () => {
  const owner = await server.signIn();
  server.clock.advance(90 * DAY_MS);

  expect((await owner.get('/v1/sync')).status).toBe(401);
});

it('is extended by use', async () => {
  const owner = await server.signIn();
  server.clock.advance(60 * DAY_MS);
  await owner.pull();
  server.clock.advance(60 * DAY_MS);

  expect((await owner.get('/v1/sync')).status).toBe(200);
});

it('revokes only the session that signs out', async () => {
  const phone = await server.signIn();
  const tablet = await server.signIn({ email: phone.email });

  await phone.delete('/v1/auth/sessions/current').expect(204);

  expect((await phone.get('/v1/sync')).status).toBe(401);
  expect((await tablet.get('/v1/sync')).status).toBe(200);
});

it('moves a push token to the session that registered it last', async () => {
  const [previousUser, nextUser] = [await server.signIn(), await server.signIn()];
  await previousUser.put(PUSH_TOKEN_PATH, { pushToken: 'shared-phone' }).expect(204);

  await nextUser.put(PUSH_TOKEN_PATH, { pushToken: 'shared-phone' }).expect(204);

  expect(await listPushTokens(previousUser)).toEqual([null]);
  expect(await listPushTokens(nextUser)).toEqual(['shared-phone']);
});
