import { expect, it } from 'vitest';
import { useTestServer } from '../../test/useTestServer.js';
import { seedDemoFamily } from './index.js';

const server = useTestServer();

async function seedAndSignIn() {
  await seedDemoFamily(server.dependencies);
  return server.signIn({ email: 'dana@example.com' });
}

it('seeds a family whose records satisfy the API contract', async () => {
  const owner = await seedAndSignIn();

  const { changes } = await owner.pull();

  expect(changes.players.map(({ name }) => name).sort()).toEqual(['Leo', 'Maya']);
});

it('changes nothing when it runs again', async () => {
  const owner = await seedAndSignIn();
  const { cursor } = await owner.pull();

  await seedDemoFamily(server.dependencies);

  expect((await owner.pull(cursor)).cursor).toBe(cursor);
});
