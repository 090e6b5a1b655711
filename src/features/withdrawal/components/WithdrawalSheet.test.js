import { act, screen, waitFor } from '@testing-library/react-native';
import {
  buildFlight,
  buildPlayer,
  buildTournament,
  buildTravelItem,
} from '../../../../dev/jest/builders';
import { renderComponent } from '../../../../dev/jest/render';
import { pullChanges } from '../../../store';
import { WithdrawalSheet } from './WithdrawalSheet';

const maya = buildPlayer({ name: 'Maya' });
const leo = buildPlayer({ name: 'Leo' });
const tournament = buildTournament({ playerId: maya.id, sourceUrl: 'https://example.com/open' });
const siblingTournament = buildTournament({ playerId: leo.id });
const flight = buildFlight({ tournamentId: tournament.id });
const hotel = buildTravelItem({ tournamentId: tournament.id, confirmation: '8841' });

const getButton = (name) => screen.getByRole('button', { name });
const getMoveSwitch = () => screen.getByRole('switch', { name: /Move to Leo’s trip/ });
const findBooking = (api, { id }) => api.list('travelItems').find((item) => item.id === id);

async function renderSheet(travelItems = [flight, hotel]) {
  const onConfirm = jest.fn();
  const context = await renderComponent(
    <WithdrawalSheet tournament={tournament} onConfirm={onConfirm} onClose={jest.fn()} />,
    {
      records: { players: [maya, leo], tournaments: [tournament, siblingTournament], travelItems },
    },
  );
  return { ...context, onConfirm };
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
  const { user, api, store, onConfirm } = await renderSheet([hotel]);
  await user.press(getMoveSwitch());
  api.remove('tournaments', siblingTournament.id);
  await act(() => store.dispatch(pullChanges()));

  await user.press(getButton('Yes, mark as withdrawn'));

  expect(onConfirm).toHaveBeenCalled();
  expect(findBooking(api, hotel).tournamentId).toBe(tournament.id);
});

it('does not confirm when the move cannot be stored', async () => {
  const { user, services, onConfirm } = await renderSheet();
  jest.spyOn(services.storage, 'setItem').mockRejectedValue(new Error('Disk full'));

  await user.press(getMoveSwitch());
  await user.press(getButton('Yes, mark as withdrawn'));

  expect(await screen.findByText(/^Couldn’t save on this phone/)).toBeOnTheScreen();
  expect(onConfirm).not.toHaveBeenCalled();
});
