import { screen } from '@testing-library/react-native';
import { buildPlayer, buildTournament } from '../../dev/jest/builders';
import { renderApp } from '../../dev/jest/render';
import * as monthGridModule from '../features/calendar/monthGrid';

const player = buildPlayer();
const tournament = buildTournament({ playerId: player.id, name: 'Desert Open' });

function renderWithFailingCalendar() {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(monthGridModule, 'buildMonthGrid').mockImplementation(() => {
    throw new Error('Render failure');
  });
  return renderApp({ records: { players: [player], tournaments: [tournament] } });
}

afterEach(() => jest.restoreAllMocks());

it('shows the tournaments after another tab throws', async () => {
  const { user } = await renderWithFailingCalendar();
  await user.press(screen.getByRole('tab', { name: 'Calendar' }));

  await user.press(screen.getByRole('tab', { name: 'Tournaments' }));

  expect(screen.getByRole('radio', { name: /^Upcoming/ })).toBeOnTheScreen();
});

it('shows the error in the tab that threw', async () => {
  const { user } = await renderWithFailingCalendar();

  await user.press(screen.getByRole('tab', { name: 'Calendar' }));

  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

it('reports the error that a tab threw', async () => {
  const { services, user } = await renderWithFailingCalendar();

  await user.press(screen.getByRole('tab', { name: 'Calendar' }));

  expect(services.reportError).toHaveBeenCalledWith(new Error('Render failure'));
});
