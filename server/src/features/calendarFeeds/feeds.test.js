import ICAL from 'ical.js';
import { describe, expect, it, vi } from 'vitest';
import { buildHotel, buildMatch, buildPlayer, buildTournament } from '../../../test/builders.js';
import { useTestServer } from '../../../test/useTestServer.js';
import { resetAfterRestore } from '../../database/resetAfterRestore.js';
import { createLogger } from '../../logger.js';

const logLines = [];
const server = useTestServer(() => ({
  logger: createLogger({ level: 'trace', destination: { write: (line) => logLines.push(line) } }),
}));

async function addPlayerWithTournament(owner, name, fields) {
  const player = await owner.create('/v1/players', buildPlayer({ name }));
  const tournament = await owner.create(
    '/v1/tournaments',
    buildTournament({ playerId: player.id, name: 'Mesa Open', ...fields }),
  );
  return { player, tournament };
}

const createFamilyFeed = (user) => user.create('/v1/calendar-feeds');
const createPlayerFeed = (owner, player) => owner.create(`/v1/players/${player.id}/calendar-feed`);
const fetchFeed = ({ url }) => server.anonymous.get(new URL(url).pathname);

async function listEvents(feed) {
  const { text } = await fetchFeed(feed).expect('Content-Type', 'text/calendar; charset=utf-8');
  const components = ICAL.Component.fromString(text).getAllSubcomponents('vevent');
  return components.map((component) => new ICAL.Event(component));
}

const listSummaries = async (feed) => (await listEvents(feed)).map(({ summary }) => summary).sort();

describe('content', () => {
  it('holds every player of the family, and no other family', async () => {
    const owner = await server.signIn();
    await addPlayerWithTournament(owner, 'Maya');
    await addPlayerWithTournament(owner, 'Leo');
    await addPlayerWithTournament(await server.signIn(), 'Noor');

    const feed = await createFamilyFeed(await server.addMember(owner));

    expect(await listSummaries(feed)).toEqual(['Leo · Mesa Open', 'Maya · Mesa Open']);
  });

  it("names no sibling in a player's feed", async () => {
    const owner = await server.signIn();
    const { player } = await addPlayerWithTournament(owner, 'Maya');
    await addPlayerWithTournament(owner, 'Leo');

    const feed = await createPlayerFeed(owner, player);

    expect(await listSummaries(feed)).toEqual(['Maya · Mesa Open']);
  });

  it("holds a player's matches, and not a sibling's", async () => {
    const owner = await server.signIn();
    const maya = await addPlayerWithTournament(owner, 'Maya');
    const leo = await addPlayerWithTournament(owner, 'Leo');
    for (const { tournament } of [maya, leo]) {
      await owner.create('/v1/matches', buildMatch({ tournamentId: tournament.id, time: '09:00' }));
    }

    const feed = await createPlayerFeed(owner, maya.player);

    expect(await listSummaries(feed)).toEqual(['Match: Maya · Mesa Open', 'Maya · Mesa Open']);
  });

  it("holds no notes, bookings or profile, even in the owner's feed", async () => {
    const owner = await server.signIn();
    const { player, tournament } = await addPlayerWithTournament(owner, 'Maya', { notes: 'PIN 7' });
    await owner.patch(`/v1/players/${player.id}`, { addAllergies: ['peanut'] }).expect(200);
    await owner.create(
      '/v1/travel-items',
      buildHotel({ tournamentId: tournament.id, name: 'Inn' }),
    );

    const { text } = await fetchFeed(await createFamilyFeed(owner)).expect(200);

    expect(text).not.toMatch(/PIN 7|peanut|Inn/);
  });

  it('moves an event under the same UID when the dates change', async () => {
    const owner = await server.signIn();
    const { tournament } = await addPlayerWithTournament(owner, 'Maya');
    const feed = await createFamilyFeed(owner);
    const [before] = await listEvents(feed);

    const dates = { startDate: '2027-06-11', endDate: '2027-06-13' };
    await owner.patch(`/v1/tournaments/${tournament.id}`, dates).expect(200);

    const [after] = await listEvents(feed);
    expect([after.uid, String(after.endDate)]).toEqual([before.uid, '2027-06-14']);
  });

  it('leaves out a tournament that ended over a year ago', async () => {
    const owner = await server.signIn();
    await addPlayerWithTournament(owner, 'Maya', {
      startDate: '2026-01-02',
      endDate: '2026-01-04',
    });
    await addPlayerWithTournament(owner, 'Leo', { startDate: '2026-02-06', endDate: '2026-02-08' });

    expect(await listSummaries(await createFamilyFeed(owner))).toEqual(['Leo · Mesa Open']);
  });
});

describe('refreshing', () => {
  async function arrangeFeed() {
    const owner = await server.signIn();
    const { player, tournament } = await addPlayerWithTournament(owner, 'Maya');
    const paths = {
      player: `/v1/players/${player.id}`,
      tournament: `/v1/tournaments/${tournament.id}`,
    };
    const renameRecord = (name) => owner.patch(paths[name], { name: 'Renamed' }).expect(200);
    return { owner, renameRecord, feed: await createFamilyFeed(owner) };
  }

  const getLastModified = (event) =>
    event.component.getFirstPropertyValue('last-modified').toUnixTime();

  it.each(['tournament', 'player'])('raises SEQUENCE when the %s is edited', async (name) => {
    const { feed, renameRecord } = await arrangeFeed();
    const [before] = await listEvents(feed);

    await renameRecord(name);

    const [after] = await listEvents(feed);
    expect(after.sequence).toBeGreaterThan(before.sequence);
  });

  it('moves LAST-MODIFIED when the tournament is edited', async () => {
    const { feed, renameRecord } = await arrangeFeed();
    const [before] = await listEvents(feed);
    // LAST-MODIFIED has whole seconds.
    await vi.waitUntil(() => Date.now() / 1000 > getLastModified(before) + 1, 2000);

    await renameRecord('tournament');

    const [after] = await listEvents(feed);
    expect(getLastModified(after)).toBeGreaterThan(getLastModified(before));
  });

  it('answers 304 while nothing has changed', async () => {
    const { feed } = await arrangeFeed();
    const { headers } = await fetchFeed(feed);

    await fetchFeed(feed).set('If-None-Match', headers.etag).expect(304);
  });

  it('sends the feed again after an edit', async () => {
    const { feed, renameRecord } = await arrangeFeed();
    const { headers } = await fetchFeed(feed);

    await renameRecord('tournament');

    await fetchFeed(feed)
      .set('If-None-Match', headers.etag)
      .expect(200, /Renamed/);
  });

  it('answers 429 after 120 downloads in an hour', async () => {
    const { feed } = await arrangeFeed();
    await fetchFeed(feed).expect(200);
    await server.db('rateLimits').whereLike('key', 'feedDownloads%').update({ points: 120 });

    await fetchFeed(feed).expect(429).expect('Retry-After', /^\d+$/);
  });
});

describe('issuing', () => {
  it('returns the same feed when the request is repeated', async () => {
    const owner = await server.signIn();

    const [first, second] = await Promise.all([createFamilyFeed(owner), createFamilyFeed(owner)]);

    expect(second).toEqual(first);
  });

  it("syncs a user's own feeds and nobody else's", async () => {
    const owner = await server.signIn();
    const member = await server.addMember(owner);
    await createFamilyFeed(owner);
    const { cursor } = await member.pull();

    const feed = await createFamilyFeed(member);

    expect((await member.pull(cursor)).account.calendarFeeds).toEqual([feed]);
  });

  it('issues a new address after a revocation', async () => {
    const owner = await server.signIn();
    const revoked = await createFamilyFeed(owner);
    await owner.delete(`/v1/calendar-feeds/${revoked.id}`).expect(204);

    expect((await createFamilyFeed(owner)).url).not.toBe(revoked.url);
  });
});

describe('ending', () => {
  it.each([
    ['revokes it', ({ member, feed }) => member.delete(`/v1/calendar-feeds/${feed.id}`)],
    ['leaves', ({ member }) => member.delete('/v1/me/membership')],
    ['is removed', ({ owner, member }) => owner.delete(`/v1/members/${member.userId}`)],
    ['deletes their account', ({ member }) => member.delete('/v1/me')],
    ['loses the family with its owner', ({ owner }) => owner.delete('/v1/me')],
  ])('ends a feed when its member %s', async (_case, endFeed) => {
    const owner = await server.signIn();
    const member = await server.addMember(owner);
    const feed = await createFamilyFeed(member);

    await endFeed({ owner, member, feed }).expect(204);

    expect((await fetchFeed(feed)).status).toBe(404);
  });

  it("ends a player's feed when the player is deleted", async () => {
    const owner = await server.signIn();
    const { player } = await addPlayerWithTournament(owner, 'Maya');
    const feed = await createPlayerFeed(owner, player);

    await owner.delete(`/v1/players/${player.id}`).expect(204);

    expect((await fetchFeed(feed)).status).toBe(404);
  });

  it('ends every feed after a restore, which brings revoked ones back', async () => {
    const feed = await createFamilyFeed(await server.signIn());

    await resetAfterRestore(server.db);

    expect((await fetchFeed(feed)).status).toBe(404);
  });
});

it('logs the secret of no request, whether it succeeds or fails', async () => {
  const feed = await createFamilyFeed(await server.signIn());
  const { pathname } = new URL(feed.url);
  const [, , secret] = pathname.split('/');

  await server.anonymous.get(pathname).expect(200);
  await server.anonymous.get(`${pathname}.txt`).expect(404);
  await server.anonymous.post(pathname).expect(405);

  await vi.waitUntil(() => logLines.some((line) => JSON.parse(line).status === 405));
  expect(logLines.join('')).not.toContain(secret);
});
