import { beforeEach, describe, expect, it } from 'vitest';
import {
  buildCoachContact,
  buildCollegeStep,
  buildPlayer,
  buildRating,
} from '../../../test/builders.js';
import { useTestServer } from '../../../test/useTestServer.js';

const THIRTEENTH_BIRTHDAY_IN_LOS_ANGELES = '2027-01-11T08:00:00Z';

const server = useTestServer();
let owner;
let playerId;

beforeEach(async () => {
  owner = await server.signIn({ timezone: 'America/Los_Angeles' });
  ({ id: playerId } = await owner.create('/v1/players', buildPlayer({ birthDate: '2014-01-11' })));
  server.clock.set(THIRTEENTH_BIRTHDAY_IN_LOS_ANGELES);
});

describe.each([
  ['/v1/college-steps', buildCollegeStep],
  ['/v1/ratings', buildRating],
  ['/v1/coach-contacts', buildCoachContact],
])('POST %s', (path, buildRecord) => {
  it("is rejected until the 13th birthday in the family's zone", async () => {
    server.clock.advance(-1);

    const { body } = await owner.post(path, buildRecord({ playerId }));

    expect(body.errors).toMatchObject([{ field: 'playerId', code: 'under_age' }]);
  });

  it('is accepted from the 13th birthday', async () => {
    expect((await owner.post(path, buildRecord({ playerId }))).status).toBe(201);
  });
});

it('stores a rating in its normalized form', async () => {
  const rating = await owner.create('/v1/ratings', buildRating({ playerId, value: '6,4' }));

  expect(rating.value).toBe('6.40');
});

it('rejects a change of system that the stored value does not fit', async () => {
  const input = buildRating({ playerId, system: 'wtn', value: '24.10' });
  const { id } = await owner.create('/v1/ratings', input);

  const { body } = await owner.patch(`/v1/ratings/${id}`, { system: 'utr' });

  expect(body.errors).toMatchObject([{ field: 'value', code: 'out_of_range' }]);
});
