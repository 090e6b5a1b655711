import { afterEach, describe, expect, it, vi } from 'vitest';
import { buildPlayer } from '../../../test/builders.js';
import { useAiTestServer } from '../../../test/useAiTestServer.js';

const FLIGHT = `Confirmation: K7XQ2P
Passenger: MAYA RIVERA
Alaska Airlines flight AS 512
Departs San Diego (SAN) Fri, Jan 22, 2027 7:15 AM
Arrives Tucson (TUS) Fri, Jan 22, 2027 9:40 AM`;
const HOTEL = `Saguaro Garden Inn
Reservation number: 88412093
Check-in: January 22, 2027
Check-out: January 25, 2027
Free cancellation until January 20, 2027 at 6:00 PM`;

const server = useAiTestServer();

async function readBooking(text) {
  const user = await server.signInWithConsent();
  await user.create('/v1/players', buildPlayer({ name: 'Maya' }));
  return (await user.post('/v1/assistant/booking-drafts', { text })).body;
}

afterEach(() => {
  vi.restoreAllMocks();
});

describe('POST /v1/assistant/booking-drafts', () => {
  it('reads a flight in its printed local times', async () => {
    expect(await readBooking(FLIGHT)).toEqual({
      type: 'flight',
      carrier: 'Alaska Airlines',
      flightNumber: 'AS 512',
      departAirport: 'SAN',
      arriveAirport: 'TUS',
      departAt: '2027-01-22T07:15',
      arriveAt: '2027-01-22T09:40',
      confirmation: 'K7XQ2P',
    });
  });

  it('reads a hotel with its cancellation deadline', async () => {
    expect(await readBooking(HOTEL)).toEqual({
      type: 'hotel',
      name: 'Saguaro Garden Inn',
      checkIn: '2027-01-22',
      checkOut: '2027-01-25',
      freeCancelUntil: '2027-01-20T18:00',
      confirmation: '88412093',
    });
  });

  it('reads every leg and the total of a round trip', async () => {
    const draft = await readBooking(`${FLIGHT}
Return flight AS 633
Departs Tucson (TUS) Mon, Jan 25, 2027 6:05 PM MST
Arrives San Diego (SAN) Mon, Jan 25, 2027 6:25 PM
Total: $412.60`);

    expect(draft.price).toBe('$412.60');
    expect(draft.laterLegs).toEqual([
      {
        carrier: 'Alaska Airlines',
        flightNumber: 'AS 633',
        departAirport: 'TUS',
        arriveAirport: 'SAN',
        departAt: '2027-01-25T18:05',
        departTimezone: 'America/Phoenix',
        arriveAt: '2027-01-25T18:25',
      },
    ]);
  });

  it('drops the values that the text does not contain', async () => {
    vi.spyOn(server.dependencies.ai, 'requestData').mockResolvedValue({
      type: 'flight',
      carrier: 'Alaska Airlines',
      confirmation: 'K7XQ2',
      departAt: '2027-01-22T19:15',
      arriveAt: '2027-01-23T09:40',
    });

    expect(await readBooking(FLIGHT)).toEqual({ type: 'flight', carrier: 'Alaska Airlines' });
  });

  it('does not send the player’s name to the model', async () => {
    const model = vi.spyOn(server.dependencies.ai, 'requestData');

    await readBooking(FLIGHT);

    expect(model.mock.calls[0][0].input.text).not.toMatch(/maya/i);
  });

  it('answers 422 when the text holds no booking', async () => {
    expect(await readBooking('See you on Saturday')).toMatchObject({
      status: 422,
      code: 'booking_not_found',
    });
  });
});

describe('POST /v1/assistant/tournament-drafts', () => {
  async function postPage(text) {
    const user = await server.signInWithConsent();
    return (await user.post('/v1/assistant/tournament-drafts', { text })).body;
  }

  it('reads a page with its circuit and level', async () => {
    expect(await postPage('Canyon Winter Classic\nFebruary 20-22, 2027\nUSTA Level 4')).toEqual({
      name: 'Canyon Winter Classic',
      startDate: '2027-02-20',
      endDate: '2027-02-22',
      circuit: 'usta',
      level: 'L4',
    });
  });

  it('rejects a link without the page’s text', async () => {
    expect(await postPage('https://club.example.com/winter')).toMatchObject({
      status: 422,
      code: 'tournament_not_found',
    });
  });
});
