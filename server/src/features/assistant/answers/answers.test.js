import { afterEach, describe, expect, it, vi } from 'vitest';
import {
  buildExpense,
  buildFlight,
  buildHotel,
  buildMatch,
  buildTournament,
} from '../../../../test/builders.js';
import { openChat } from '../../../../test/chat.js';
import { useAiTestServer } from '../../../../test/useAiTestServer.js';

const server = useAiTestServer();
const SPENDING_QUESTION = 'How much have we spent on travel this year?';
const HOTEL_QUESTION = 'What’s our hotel confirmation in Tucson?';

async function startChat(tournamentFields) {
  const chat = await openChat(await server.signInWithConsent());
  const playerId = chat.player.id;
  const tournament = await chat.user.create(
    '/v1/tournaments',
    buildTournament({ playerId, city: 'Tucson, AZ', ...tournamentFields }),
  );
  return {
    ...chat,
    tournament,
    addExpense: (fields) =>
      chat.user.create('/v1/expenses', buildExpense({ playerId, category: 'travel', ...fields })),
    addBooking: (item) =>
      chat.user.create('/v1/travel-items', { ...item, tournamentId: tournament.id }),
  };
}

afterEach(() => {
  vi.restoreAllMocks();
});

describe('spending', () => {
  it('totals one category of the season per currency, net of refunds', async () => {
    const chat = await startChat();
    await chat.addExpense({ amountCents: 30000, refundCents: 4950 });
    await chat.addExpense({ amountCents: 8000, currency: 'EUR' });
    await chat.addExpense({ category: 'food' });
    await chat.addExpense({ date: '2026-12-01' });

    const reply = await chat.requestReply(SPENDING_QUESTION);

    expect(reply.text).toBe('You’ve spent $250.50 and €80 on travel in the 2027 season.');
    expect(reply.actions).toMatchObject([
      { link: { target: 'expenses', season: 2027, category: 'travel' } },
    ]);
  });

  it('counts a December payment in the season of its tournament', async () => {
    const chat = await startChat();
    await chat.addExpense({ date: '2026-12-01', tournamentId: chat.tournament.id });

    expect((await chat.requestReply(SPENDING_QUESTION)).text).toContain('$50');
  });

  it('lists each player’s share', async () => {
    const chat = await startChat();
    const sibling = await openChat(chat.user, { name: 'Leo' });
    await chat.addExpense({ playerId: sibling.player.id });

    expect((await chat.requestReply(SPENDING_QUESTION)).text).toContain('Leo: $50');
  });

  it('totals one tournament', async () => {
    const chat = await startChat();
    await chat.addExpense({ tournamentId: chat.tournament.id });
    await chat.addExpense();

    const reply = await chat.requestReply('How much did we spend in Tucson?');

    expect(reply.text).toBe('You’ve spent $50 for Desert Winter Open.');
  });
});

describe('bookings', () => {
  it('states the hotel’s confirmation, with a link to the tournament', async () => {
    const chat = await startChat();
    await chat.addBooking(buildHotel({ confirmation: 'HX48213' }));

    const reply = await chat.requestReply(HOTEL_QUESTION);

    expect(reply.text).toBe('Foothills Inn\nFri, Jan 22 to Mon, Jan 25\nConfirmation: HX48213');
    expect(reply.actions).toMatchObject([{ link: { tournamentId: chat.tournament.id } }]);
  });

  it('states a flight in the local time of its departure', async () => {
    const chat = await startChat();
    await chat.addBooking(buildFlight());

    const reply = await chat.requestReply('When is our flight?', { timezone: 'Europe/Berlin' });

    expect(reply.text).toContain('Departs Fri, Jan 22 at 4:10 PM PST');
  });

  it('leaves out a cancelled booking', async () => {
    const chat = await startChat();
    await chat.addBooking(buildHotel({ isCancelled: true }));

    const reply = await chat.requestReply(HOTEL_QUESTION);

    expect(reply.text).toBe('No hotel is saved for Desert Winter Open.');
  });

  it('does not answer with the hotel of another city', async () => {
    const chat = await startChat({ city: 'Reno, NV' });
    await chat.addBooking(buildHotel());

    expect((await chat.requestReply(HOTEL_QUESTION)).text).toMatch(/^I couldn’t find that/);
  });
});

describe('the schedule', () => {
  it('lists this weekend’s tournament', async () => {
    const chat = await startChat({ startDate: '2027-01-09', endDate: '2027-01-11' });

    const reply = await chat.requestReply('What’s this weekend?');

    expect(reply.text).toBe('Maya: Desert Winter Open\nSat, Jan 9 to Mon, Jan 11 · Tucson, AZ');
    expect(reply.actions).toMatchObject([{ link: { tournamentId: chat.tournament.id } }]);
  });

  it('lists an unplayed match at the venue’s time, with its zone', async () => {
    const chat = await startChat({
      startDate: '2027-01-09',
      endDate: '2027-01-11',
      venueTimezone: 'America/Chicago',
    });
    const fields = { date: '2027-01-10', time: '14:30', round: 'semifinal' };
    await chat.user.create(
      '/v1/matches',
      buildMatch({ tournamentId: chat.tournament.id, ...fields }),
    );

    const reply = await chat.requestReply('What’s this weekend?');

    expect(reply.text).toContain('Semifinal: Sun, Jan 10 at 2:30 PM CST');
  });

  it('lists a deadline in the period', async () => {
    const chat = await startChat({ entryDeadline: '2027-01-16T20:00:00Z' });

    const reply = await chat.requestReply('What’s next weekend?');

    expect(reply.text).toContain('Entry closes Sat, Jan 16 at 12:00 PM PST');
  });

  it('names the dates of an empty period', async () => {
    const chat = await startChat();

    const reply = await chat.requestReply('What’s next weekend?');

    expect(reply.text).toBe('No tournaments or deadlines for Fri, Jan 15 to Sun, Jan 17.');
  });
});

it('lists the reminders that are set', async () => {
  const chat = await startChat();
  await chat.postMessage('remind me Friday 6pm to restring');

  const reply = await chat.requestReply('Which reminders are set?');

  expect(reply.text).toContain('Restring\nFri, Jan 15 at 6:00 PM PST');
});

it('sends neither the records nor the answers to the model', async () => {
  const chat = await startChat();
  await chat.addBooking(buildHotel({ confirmation: 'HX48213' }));
  await chat.addExpense({ amountCents: 77700 });
  const model = vi.spyOn(server.dependencies.ai, 'requestReply');

  for (const text of [HOTEL_QUESTION, SPENDING_QUESTION, 'Any serve tips?']) {
    await chat.postMessage(text);
  }

  expect(model).toHaveBeenCalledTimes(3);
  expect(JSON.stringify(model.mock.calls)).not.toMatch(/HX48213|Foothills|777/);
});
