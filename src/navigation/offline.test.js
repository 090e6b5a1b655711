import { screen } from '@testing-library/react-native';
import { buildPlayer, buildTournament } from '../../dev/jest/builders';
import { renderScreen } from '../../dev/jest/render';
import { startTestStore } from '../../dev/jest/startTestStore';
import { ROUTES } from './routes';
import { TABS } from './tabs';

const player = buildPlayer();
const tournament = buildTournament({ playerId: player.id });
const invite = { code: 'K7Q2PD', ownerName: 'Pat', ownerEmail: 'pat@example.com' };
const params = {
  playerId: player.id,
  tournamentId: tournament.id,
  season: 2027,
  section: 'travel',
  invite,
};

// A sheet leaves the banner of the screen below it in view.
const SCREEN_NAMES = [...TABS, ...ROUTES].filter(({ options }) => !options).map(({ name }) => name);

it.each(SCREEN_NAMES)('opens %s with the Offline banner after an offline launch', async (name) => {
  const records = { players: [player], tournaments: [tournament] };
  const { device, stop } = await startTestStore({ records });
  await stop();
  device.api.isReachable = false;

  await renderScreen(name, { device, params });

  expect(screen.getByText('Offline')).toBeOnTheScreen();
});
