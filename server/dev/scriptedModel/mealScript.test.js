import { expect, it } from 'vitest';
import { buildPlayer } from '../../test/builders.js';
import { useAiTestServer } from '../../test/useAiTestServer.js';

const server = useAiTestServer();

it.each([1, 2, 3])(
  'has meals for a child allergic to milk, egg, wheat and peanut in menu %i',
  async () => {
    const owner = await server.signInWithConsent();
    const allergies = ['milk', 'egg', 'wheat', 'peanut'];
    const player = await owner.create('/v1/players', buildPlayer({ allergies }));

    const { body: meals } = await owner.post(`/v1/players/${player.id}/meal-suggestions`);

    expect(meals.length).toBeGreaterThanOrEqual(2);
  },
);
