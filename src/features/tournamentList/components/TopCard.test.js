import { screen, waitFor } from '@testing-library/react-native';
import {
  buildChecklistItem,
  buildMatch,
  buildPlayer,
  buildTournament,
  buildTravelItem,
} from '../../../../dev/jest/builders';
import { pickDate } from '../../../../dev/jest/FakeDatePicker';
import { renderScreen } from '../../../../dev/jest/render';

const player = buildPlayer();
const tournament = buildTournament({
  playerId: player.id,
  startDate: '2027-01-23',
  endDate: '2027-01-25',
  venueTimezone: 'America/Phoenix',
});

function renderAt(venueWallClock, matchFields) {
  jest.useFakeTimers({ now: Date.parse(`${venueWallClock}:00-07:00`) });
  const matches = [buildMatch({ tournamentId: tournament.id, date: '2027-01-23', ...matchFields })];
  return renderScreen('Tournaments', {
    records: { players: [player], tournaments: [tournament], matches },
  });
}

it.each([
  ['13:05', 'Aim to check in by 2:15 PM, in 1h 10m'],
  ['14:20', 'Starts in 10m'],
  ['14:40', 'No score yet'],
])('at %s, says of a match at 14:30: %s', async (time, expected) => {
  await renderAt(`2027-01-23T${time}`, { time: '14:30' });

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('opens the keypad for a match that ran past midnight', async () => {
  const { user, navigation } = await renderAt('2027-01-24T01:30', { time: '23:30' });

  await user.press(screen.getByRole('button', { name: 'Score' }));

  expect(navigation.getCurrentRoute().name).toBe('MatchScore');
});

it('moves a match that is to be announced to a time tomorrow', async () => {
  const { user, api } = await renderAt('2027-01-23T18:00', { time: null });

  await user.press(screen.getByRole('button', { name: 'Set time' }));
  await user.press(screen.getByRole('button', { name: /^Tomorrow/ }));
  await pickDate('09:00');

  await waitFor(() =>
    expect(api.list('matches')).toMatchObject([{ date: '2027-01-24', time: '09:00' }]),
  );
});

describe('a flight’s card', () => {
  const tournamentId = tournament.id;
  const buildFlight = (departAt, fields) =>
    buildTravelItem({
      tournamentId,
      type: 'flight',
      departAt,
      departTimezone: 'UTC',
      arriveAt: '2027-01-22T23:00:00.000Z',
      arriveTimezone: 'UTC',
      ...fields,
    });
  const flight = buildFlight('2027-01-22T20:00:00.000Z');

  function renderTrip(instant, travelItems) {
    jest.useFakeTimers({ now: Date.parse(instant) });
    const checklistItems = [buildChecklistItem({ tournamentId, category: 'equipment' })];
    return renderScreen('Tournaments', {
      records: { players: [player], tournaments: [tournament], travelItems, checklistItems },
    });
  }

  it('shows what is left to pack before a flight that replaced a cancelled one', async () => {
    const cancelledFlight = buildFlight('2027-01-22T18:00:00.000Z', { isCancelled: true });

    await renderTrip('2027-01-22T17:00:00Z', [cancelledFlight, flight]);

    expect(screen.getByRole('button', { name: '1 left to pack' })).toBeOnTheScreen();
  });

  it('offers to add a match on the last day', async () => {
    const arriveAt = '2027-01-26T04:00:00.000Z';

    await renderTrip('2027-01-25T16:00:00Z', [
      buildFlight('2027-01-26T02:00:00.000Z', { arriveAt }),
    ]);

    expect(screen.getByText('In 10h')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add match' })).toBeOnTheScreen();
  });

  it('replaces packing with Expense after the departure', async () => {
    await renderTrip('2027-01-22T21:00:00Z', [flight]);

    expect(screen.getByRole('button', { name: 'Expense' })).toBeOnTheScreen();
  });
});
