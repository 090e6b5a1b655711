import { act, screen, waitFor } from '@testing-library/react-native';
import {
  buildFlight,
  buildPlayer,
  buildTournament,
  buildTravelItem,
} from '../../../../dev/jest/builders';
import { renderScreen } from '../../../../dev/jest/render';
import { pullChanges, selectRecord } from '../../../store';

const maya = buildPlayer({ name: 'Maya' });
const leo = buildPlayer({ name: 'Leo' });
const tournament = buildTournament({ playerId: maya.id, sourceUrl: 'https://example.com/open' });
const siblingTournament = buildTournament({ playerId: leo.id });
const flight = buildFlight({ tournamentId: tournament.id });
const hotel = buildTravelItem({ tournamentId: tournament.id, confirmation: '8841' });

const getButton = (name) => screen.getByRole('button', { name });
const getMoveSwitch = () => screen.getByRole('switch', { name: /Move to Leo’s trip/ });
const getStatus = (api) => api.list('tournaments').find(({ id }) => id === tournament.id).status;
const findBooking = (api, { id }) => api.list('travelItems').find((item) => item.id === id);

async function renderSheet(travelItems = [flight, hotel]) {
  const context = await renderScreen('TournamentForm', {
    params: { tournamentId: tournament.id },
    records: { players: [maya, leo], tournaments: [tournament, siblingTournament], travelItems },
  });
  await context.user.press(screen.getByRole('radio', { name: 'Withdrawn' }));
  await context.user.press(getButton('Save tournament'));
  return context;
}

it('links to the tournament’s page', async () => {
  const { user, services } = await renderSheet();

  await user.press(screen.getByRole('link', { name: /^Tournament page/ }));

  expect(services.links.openUrl).toHaveBeenCalledWith(tournament.sourceUrl);
});

it('lists only the bookings still to cancel, with their confirmation numbers', async () => {
  await renderSheet([{ ...flight, isCancelled: true }, hotel]);

  expect(screen.getByRole('checkbox')).toHaveTextContent(/Palm Court Inn/);
  expect(screen.getByText('8841')).toBeOnTheScreen();
});

it('marks a booking cancelled at once and keeps its row', async () => {
  const { user, api } = await renderSheet([hotel]);

  await user.press(screen.getByRole('checkbox'));

  await waitFor(() => expect(findBooking(api, hotel).isCancelled).toBe(true));
  expect(screen.getByRole('checkbox')).toBeChecked();
});

it('moves only the bookings that are not cancelled to the sibling', async () => {
  const { user, api } = await renderSheet();

  await user.press(screen.getByRole('checkbox', { name: /^Southwest/ }));
  await user.press(getMoveSwitch());
  await user.press(getButton('Yes, mark as withdrawn'));

  await waitFor(() => expect(findBooking(api, hotel).tournamentId).toBe(siblingTournament.id));
  expect(findBooking(api, flight).tournamentId).toBe(tournament.id);
});

it('moves nothing to a tournament that another phone has just deleted', async () => {
  const { user, api, store } = await renderSheet([hotel]);
  await user.press(getMoveSwitch());
  api.remove('tournaments', siblingTournament.id);
  await act(() => store.dispatch(pullChanges()));

  await user.press(getButton('Yes, mark as withdrawn'));

  await waitFor(() => expect(getStatus(api)).toBe('withdrawn'));
  expect(findBooking(api, hotel).tournamentId).toBe(tournament.id);
});

it('stores the move together with the status', async () => {
  const { user, store } = await renderSheet([hotel]);
  await user.press(getMoveSwitch());
  const combinations = new Set();
  store.subscribe(() => {
    const { status } = selectRecord(store.getState(), 'tournaments', tournament.id);
    const { tournamentId } = selectRecord(store.getState(), 'travelItems', hotel.id);
    combinations.add(`${status} ${tournamentId}`);
  });

  await user.press(getButton('Yes, mark as withdrawn'));

  await waitFor(() => expect(combinations).toContain(`withdrawn ${siblingTournament.id}`));
  expect(combinations).not.toContain(`${tournament.status} ${siblingTournament.id}`);
});

it('asks again when the form is saved after “Not yet”', async () => {
  const { user } = await renderSheet();
  await user.press(getButton('Not yet'));

  await user.press(getButton('Save tournament'));

  expect(screen.getByText('Before you withdraw')).toBeOnTheScreen();
});
