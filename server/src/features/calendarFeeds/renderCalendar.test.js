import ICAL from 'ical.js';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { buildPlayer, buildTournament } from '../../../test/builders.js';
import { renderCalendar } from './renderCalendar.js';

const NOW = new Date('2027-01-10T12:00:00Z');
const ENTRY_DEADLINE = '2027-06-01T15:59:00.000Z';

function renderTournament(fields, player = buildPlayer({ name: 'Maya' })) {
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
  const content = { feed: { playerId: player.id }, players: [player], tournaments: [tournament] };
  const calendar = ICAL.Component.fromString(renderCalendar(content, NOW));
  const events = calendar.getAllSubcomponents('vevent').map((event) => new ICAL.Event(event));
  return { calendar, events };
}

afterEach(() => vi.unstubAllEnvs());

describe.each(['America/Los_Angeles', 'Pacific/Auckland'])('with the process in %s', (timezone) => {
  it('ends a tournament of June 11 to 13 on June 14', () => {
    vi.stubEnv('TZ', timezone);

    const [span] = renderTournament().events;

    expect([span.startDate, span.endDate].map(String)).toEqual(['2027-06-11', '2027-06-14']);
  });

  it('puts a deadline at its instant', () => {
    vi.stubEnv('TZ', timezone);

    const [, deadline] = renderTournament({ entryDeadline: ENTRY_DEADLINE }).events;

    expect(String(deadline.startDate)).toBe('2027-06-01T15:59:00Z');
  });
});

it('names the player and the venue', () => {
  const [span] = renderTournament({ venueName: 'Reffkin Center', city: 'Tucson, AZ' }).events;

  expect([span.summary, span.location]).toEqual(['Maya · Mesa Open', 'Reffkin Center, Tucson, AZ']);
});

it.each(['12 Main St', '12 Main St, Tucson, AZ'])('names the city once after "%s"', (address) => {
  const [span] = renderTournament({ venueName: '', address, city: 'Tucson, AZ' }).events;

  expect(span.location).toBe('12 Main St, Tucson, AZ');
});

it('sets an alarm three days before a deadline', () => {
  const [, deadline] = renderTournament({ entryDeadline: ENTRY_DEADLINE }).events;

  const trigger = deadline.component
    .getFirstSubcomponent('valarm')
    .getFirstPropertyValue('trigger');
  expect(trigger.toSeconds()).toBe(-72 * 60 * 60);
});

it('gives the span and each deadline a UID of its own', () => {
  const { events } = renderTournament({
    entryDeadline: ENTRY_DEADLINE,
    withdrawalDeadline: '2027-06-05T15:59:00.000Z',
  });

  expect(new Set(events.map(({ uid }) => uid)).size).toBe(3);
});

it('leaves out a withdrawn tournament and its deadlines', () => {
  const { events } = renderTournament({ status: 'withdrawn', entryDeadline: ENTRY_DEADLINE });

  expect(events).toEqual([]);
});

it('keeps punctuation, accents and emoji in a long address', () => {
  const address = `Courts #3 & 4; Peña Blvd \\ ${'🎾'.repeat(40)}, Denver`;

  const [span] = renderTournament({ address }).events;

  expect(span.location).toBe(address);
});

it('keeps a line break in a name from starting a property', () => {
  const player = buildPlayer({ name: 'Maya\r\nURL:example' });

  const { calendar } = renderTournament({}, player);

  expect(calendar.hasProperty('url')).toBe(false);
});
