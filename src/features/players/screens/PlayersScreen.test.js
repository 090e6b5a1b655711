import { screen } from '@testing-library/react-native';
import { buildAccount, buildPlayer } from '../../../../dev/jest/builders';
import { renderScreen } from '../../../../dev/jest/render';

test("lists each player's allergies", async () => {
  const players = [buildPlayer({ allergies: ['peanut', 'kiwi'] })];

  await renderScreen('Players', { records: { players } });

  expect(screen.getByText('Allergies: peanut, kiwi')).toBeOnTheScreen();
});

test('opens the form of the pressed player', async () => {
  const { user } = await renderScreen('Players', { records: { players: [buildPlayer()] } });

  await user.press(screen.getByRole('button', { name: /Baseline/ }));

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Maya');
});

test('replaces Add player with the limit at 12 players', async () => {
  const players = Array.from({ length: 12 }, () => buildPlayer());

  await renderScreen('Players', { records: { players } });

  expect(screen.getByText('A family can have up to 12 players.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add player' })).not.toBeOnTheScreen();
});

test('shows a view-only member the view-only state', async () => {
  await renderScreen('Players', { account: buildAccount({ role: 'member', access: 'calendar' }) });

  expect(screen.getByRole('heading', { name: 'You have view-only access' })).toBeOnTheScreen();
});
