import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { buildCollegeStep, buildExpense, buildPlayer } from '../../test/builders.js';
import { useTestServer } from '../../test/useTestServer.js';

const server = useTestServer();

describe.each([
  { timezone: 'America/Los_Angeles', offset: 480, birthdayStart: '2027-03-10T00:00-08:00' },
  { timezone: 'Europe/Berlin', offset: -60, birthdayStart: '2027-03-10T00:00+01:00' },
])('with the server and the family in $timezone', ({ timezone, offset, birthdayStart }) => {
  beforeAll(() => {
    vi.stubEnv('TZ', timezone);
    expect(new Date('2027-01-01').getTimezoneOffset()).toBe(offset);
  });
  afterAll(() => {
    vi.unstubAllEnvs();
  });

  async function createPlayer() {
    const owner = await server.signIn({ timezone });
    const player = await owner.create('/v1/players', buildPlayer({ birthDate: '2014-03-10' }));
    return { owner, playerId: player.id };
  }

  it('returns a birth date unchanged', async () => {
    const { owner } = await createPlayer();

    expect((await owner.pull()).changes.players).toMatchObject([{ birthDate: '2014-03-10' }]);
  });

  it('returns an expense date unchanged', async () => {
    const { owner, playerId } = await createPlayer();

    await owner.create('/v1/expenses', buildExpense({ playerId, date: '2027-01-01' }));

    expect((await owner.pull()).changes.expenses).toMatchObject([{ date: '2027-01-01' }]);
  });

  it('unlocks College at the start of the 13th birthday', async () => {
    const { owner, playerId } = await createPlayer();
    const postStep = () => owner.post('/v1/college-steps', buildCollegeStep({ playerId }));

    server.clock.set(birthdayStart);
    server.clock.advance(-1);
    await postStep().expect(422);
    server.clock.advance(1);

    await postStep().expect(201);
  });
});
