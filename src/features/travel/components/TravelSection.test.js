import { screen } from '@testing-library/react-native';
import {
  buildFlight,
  buildPlayer,
  buildTournament,
  buildTravelItem,
} from '../../../../dev/jest/builders';
import { renderComponent } from '../../../../dev/jest/render';
import { TravelSection } from './TravelSection';

const player = buildPlayer();

function renderSection(items, tournamentFields) {
  const tournament = buildTournament({ playerId: player.id, ...tournamentFields });
  const travelItems = items.map((item) => ({ ...item, tournamentId: tournament.id }));
  return renderComponent(<TravelSection tournament={tournament} />, {
    records: { players: [player], tournaments: [tournament], travelItems },
  });
}

it('copies a confirmation number with one tap', async () => {
  const { user, services } = await renderSection([buildFlight({ confirmation: 'K7Q2PD' })]);

  await user.press(screen.getByRole('button', { name: 'Copy confirmation number K7Q2PD' }));

  expect(services.clipboard.setText).toHaveBeenCalledWith('K7Q2PD');
});

it('shows the arrival date of an overnight flight', async () => {
  await renderSection([buildFlight({ arriveAt: '2027-01-23T13:00:00.000Z' })]);

  expect(screen.getByText(/^Sat, Jan 23/)).toBeOnTheScreen();
});

it('opens directions to the hotel’s own address', async () => {
  const { user, services } = await renderSection([buildTravelItem({ address: '5 Grant Rd' })]);

  await user.press(screen.getByRole('button', { name: 'Directions to Palm Court Inn' }));

  expect(services.links.openUrl).toHaveBeenCalledWith(expect.stringContaining('5%20Grant%20Rd'));
});

it('counts the bookings still to cancel after a withdrawal', async () => {
  const items = [buildFlight({ isCancelled: true }), buildTravelItem()];

  await renderSection(items, { status: 'withdrawn' });

  expect(screen.getByText('1 still to cancel')).toBeOnTheScreen();
});
