import { expect, it } from 'vitest';
import { useTestServer } from '../../test/useTestServer.js';
import { resetAfterRestore } from './resetAfterRestore.js';

const server = useTestServer();

it('revokes every session', async () => {
  const owner = await server.signIn();

  await resetAfterRestore(server.db);

  expect((await owner.get('/v1/sync')).status).toBe(401);
});

it('resets a phone whose cursor is from before the restore', async () => {
  const owner = await server.signIn();
  const { cursor } = await owner.pull();

  await resetAfterRestore(server.db);

  const newSession = await server.signIn({ email: owner.email });
  expect((await newSession.pull(cursor)).isReset).toBe(true);
});
