import ICAL from 'ical.js';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { buildMatch, buildPlayer, buildTournament } from '../../../test/builders.js';
import { MATCH_DEFAULTS } from '../../domain/match.js';
import { renderCalendar } from './renderCalendar.js';

const VERSION = { revision: 1, updatedAt: '2027-01-10T12:00:00.000Z' };
const ENTRY_DEADLINE = '2027-06-01T15:59:00.000Z';

async function renderTournament(
  { matches = [], ...fields } = {},
  player = buildPlayer({ name: 'Maya' }),
) {
  const tournament = buildTournament({
    playerId: player.id,
    name: 'Mesa Open',
    startDate: '2027-06-11',
    endDate: '2027-06-13',
    status: 'planned',
    address: '',
    city: '',
    ...fields,
  });
  const text = await renderCalendar({
    playerId: player.id,
    players: [{ ...player, ...VERSION }],
    tournaments: [{ ...tournament, ...VERSION }],
    matches: matches.map((match) => ({
      ...MATCH_DEFAULTS,
      ...match,
      ...VERSION,
      tournamentId: tournament.id,
    })),
  });
  const calendar = ICAL.Component.fromString(text);
  const events = calendar.getAllSubcomponents('vevent').map((event) => new ICAL.Event(event));
  return { text, calendar, events };
}

afterEach(() => vi.unstubAllEnvs());

describe.each(['America/Los_Angeles', 'Pacific/Auckland'])('with the process in %s', (timezone) => {
  it('ends a tournament of June 11 to 13 on June 14', async () => {
    vi.stubEnv('TZ', timezone);

    const [span] = (await renderTournament()).events;

    expect([span.startDate, span.endDate].map(String)).toEqual(['2027-06-11', '2027-06-14']);
  });

  it('puts a deadline at its instant', async () => {
    vi.stubEnv('TZ', timezone);

    const [, deadline] = (await renderTournament({ entryDeadline: ENTRY_DEADLINE })).events;

    expect(String(deadline.startDate)).toBe('2027-06-01T15:59:00Z');
  });
});

it('names the player and the venue', async () => {
  const [span] = (await renderTournament({ venueName: 'Reffkin Center', city: 'Tucson, AZ' }))
    .events;

  expect([span.summary, span.location]).toEqual(['Maya · Mesa Open', 'Reffkin Center, Tucson, AZ']);
});

it.each(['12 Main St', '12 Main St, Tucson, AZ'])(
  'names the city once after "%s"',
  async (address) => {
    const [span] = (await renderTournament({ venueName: '', address, city: 'Tucson, AZ' })).events;

    expect(span.location).toBe('12 Main St, Tucson, AZ');
  },
);

it('sets an alarm three days before a deadline', async () => {
  const [, deadline] = (await renderTournament({ entryDeadline: ENTRY_DEADLINE })).events;

  const trigger = deadline.component
    .getFirstSubcomponent('valarm')
    .getFirstPropertyValue('trigger');
  expect(trigger.toSeconds()).toBe(-72 * 60 * 60);
});

it('gives the span and each deadline a UID of its own', async () => {
  const { events } = await renderTournament({
    entryDeadline: ENTRY_DEADLINE,
    withdrawalDeadline: '2027-06-05T15:59:00.000Z',
  });

  expect(new Set(events.map(({ uid }) => uid)).size).toBe(3);
});

it('leaves out a withdrawn tournament and its deadlines', async () => {
  const { events } = await renderTournament({ status: 'withdrawn', entryDeadline: ENTRY_DEADLINE });

  expect(events).toEqual([]);
});

it('keeps punctuation, accents and emoji in a long address', async () => {
  const address = `Courts #3 & 4; Peña Blvd \\ ${'🎾'.repeat(40)}, Denver`;

  const [span] = (await renderTournament({ address })).events;

  expect(span.location).toBe(address);
});

it('keeps a line break in a name from starting a property', async () => {
  const player = buildPlayer({ name: 'Maya\r\nURL:example' });

  const { calendar } = await renderTournament({}, player);

  expect(calendar.hasProperty('url')).toBe(false);
});

it('gives a deadline no end', async () => {
  const [, deadline] = (await renderTournament({ entryDeadline: ENTRY_DEADLINE })).events;

  expect(deadline.component.hasProperty('dtend')).toBe(false);
});

it('folds every line to 75 octets', async () => {
  const { text } = await renderTournament({ address: `${'a'.repeat(160)}${'🎾'.repeat(40)}` });

  expect(Math.max(...text.split('\r\n').map((line) => Buffer.byteLength(line)))).toBe(75);
});

it('writes dates and escapes text as RFC 5545 requires', async () => {
  const { text } = await renderTournament({ venueName: 'A; B', city: 'Mesa, AZ' });

  expect(text.split('\r\n')).toEqual(
    expect.arrayContaining([
      'DTSTART;VALUE=DATE:20270611',
      'LAST-MODIFIED:20270110T120000Z',
      String.raw`LOCATION:A\; B\, Mesa\, AZ`,
    ]),
  );
});

it('says who is going', async () => {
  const [span] = (await renderTournament({ chaperoneName: 'Dana' })).events;

  expect(span.description).toBe('Going with Dana');
});

describe('a match', () => {
  async function renderMatch(matchFields, tournamentFields) {
    const { events, text } = await renderTournament({
      venueName: 'Reffkin Center',
      city: 'Tucson, AZ',
      timezone: 'America/New_York',
      venueTimezone: 'America/Phoenix',
      matches: [buildMatch({ date: '2027-06-12', time: '09:00', round: 'final', ...matchFields })],
      ...tournamentFields,
    });
    return { event: events[1], text };
  }

  it("starts at its time in the venue's zone", async () => {
    const { event } = await renderMatch();

    expect(String(event.startDate)).toBe('2027-06-12T16:00:00Z');
  });

  it('takes the whole day while it has no time', async () => {
    const { event } = await renderMatch({ time: null });

    expect([event.startDate, event.endDate].map(String)).toEqual(['2027-06-12', '2027-06-13']);
  });

  it.each([
    [{}, 'Final: Maya · Mesa Open'],
    [{ isNotBefore: true }, 'Final (earliest start): Maya · Mesa Open'],
    [{ time: null }, 'Final (time to be announced): Maya · Mesa Open'],
  ])('with %j is titled "%s"', async (fields, expected) => {
    expect((await renderMatch(fields)).event.summary).toBe(expected);
  });

  it.each([
    [{}, 'Reffkin Center, Tucson, AZ'],
    [{ siteName: 'Himmel Park' }, 'Himmel Park, Tucson, AZ'],
  ])('with %j is located at "%s"', async (fields, expected) => {
    expect((await renderMatch(fields)).event.location).toBe(expected);
  });

  it('names neither the opponent nor the score', async () => {
    const result = {
      isWin: true,
      ending: 'played_out',
      sets: [{ playerScore: 6, opponentScore: 3 }],
    };

    const { text } = await renderMatch({ opponentName: 'Noor', result });

    expect(text).not.toMatch(/Noor|6–3/);
  });

  it('is left out with its withdrawn tournament', async () => {
    expect((await renderMatch({}, { status: 'withdrawn' })).text).not.toContain('VEVENT');
  });
});
