import { afterAll } from 'vitest';
import { startAiStandIns } from '../dev/aiStandIns.js';
import { createTestClock } from './testClock.js';
import { useTestServer } from './useTestServer.js';

/** `useTestServer` with the scripted model and the canned search. */
export function useAiTestServer(overrides = {}) {
  let standIns;
  const server = useTestServer(async () => {
    standIns = await startAiStandIns({ clock: createTestClock() });
    return { ...standIns.clients, ...overrides };
  });
  afterAll(() => standIns.close());

  server.signInWithConsent = async () => {
    const user = await server.signIn();
    await user.patch('/v1/me', { hasAiConsent: true });
    return user;
  };
  return server;
}
