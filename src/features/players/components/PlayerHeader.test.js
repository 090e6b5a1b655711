import { screen } from '@testing-library/react-native';
import {
  buildAccount,
  buildMatch,
  buildPlayer,
  buildTournament,
} from '../../../../dev/jest/builders';
import { renderComponent } from '../../../../dev/jest/render';
import { PlayerHeader } from './PlayerHeader';

const HOUR_MS = 3_600_000;
const DOT_DESCRIPTION = /another player has a deadline/;

const maya = buildPlayer();
const leo = buildPlayer({ name: 'Leo', colorIndex: 1, createdAt: '2026-02-01T00:00:00.000Z' });

const getSwitcher = () => screen.getByRole('button', { name: /^Switch player/ });

function renderWithDeadline(player, hoursUntilDeadline) {
  const entryDeadline = new Date(Date.now() + hoursUntilDeadline * HOUR_MS).toISOString();
  const tournaments = [buildTournament({ playerId: player.id, entryDeadline })];
  return renderComponent(<PlayerHeader />, { records: { players: [maya, leo], tournaments } });
}

test("shows the active player's name and age", async () => {
  await renderComponent(<PlayerHeader />, { records: { players: [maya] } });

  expect(getSwitcher()).toHaveAccessibleName(/^Switch player, Maya, Age \d+$/);
});

test('switches to the chosen player', async () => {
  const { user } = await renderComponent(<PlayerHeader />, { records: { players: [maya, leo] } });

  await user.press(getSwitcher());
  await user.press(screen.getByRole('radio', { name: 'Leo' }));

  expect(getSwitcher()).toHaveAccessibleName(/Leo/);
});

test("lists each player's next countdown", async () => {
  const { user } = await renderWithDeadline(leo, 102.5);

  await user.press(getSwitcher());

  expect(screen.getByRole('radio', { name: 'Leo' })).toHaveTextContent(/Entry closes in 4d 6h/);
  expect(screen.getByRole('radio', { name: 'Maya' })).toHaveTextContent(/No open deadlines/);
});

test("lists a sibling's match of today", async () => {
  jest.setSystemTime(Date.parse('2027-01-23T20:00:00Z'));
  const tournament = buildTournament({ playerId: leo.id });
  const matches = [buildMatch({ tournamentId: tournament.id, time: '14:30', round: 'final' })];
  const records = { players: [maya, leo], tournaments: [tournament], matches };
  const { user } = await renderComponent(<PlayerHeader />, { records });

  await user.press(getSwitcher());

  expect(screen.getByRole('radio', { name: 'Leo' })).toHaveTextContent(/Final · Today, 2:30 PM/);
});

test("carries a dot when another player's deadline is under 72 hours away", async () => {
  await renderWithDeadline(leo, 71);

  expect(getSwitcher()).toHaveAccessibleName(DOT_DESCRIPTION);
});

test.each([
  ["another player's deadline in 73 hours", leo, 73],
  ["another player's closed deadline", leo, -1],
  ["the active player's own deadline", maya, 5],
])('carries no dot for %s', async (_title, player, hoursUntilDeadline) => {
  await renderWithDeadline(player, hoursUntilDeadline);

  expect(getSwitcher()).not.toHaveAccessibleName(DOT_DESCRIPTION);
});

describe('for a view-only member', () => {
  const options = {
    account: buildAccount({ role: 'member', access: 'calendar' }),
    records: { players: [{ id: maya.id, name: 'Maya', colorIndex: 0 }] },
  };

  test('shows no age', async () => {
    await renderComponent(<PlayerHeader />, options);

    expect(getSwitcher()).toHaveAccessibleName('Switch player, Maya');
  });

  test('does not offer to add a player', async () => {
    const { user } = await renderComponent(<PlayerHeader />, options);

    await user.press(getSwitcher());

    expect(screen.queryByRole('button', { name: 'Add player' })).not.toBeOnTheScreen();
  });
});

test('shows the age division and its last day in a family that plays USTA events', async () => {
  jest.setSystemTime(Date.parse('2027-01-10T20:00:00Z'));
  const players = [{ ...maya, birthDate: '2012-06-18' }];
  const tournaments = [buildTournament({ playerId: maya.id, circuit: 'usta' })];

  await renderComponent(<PlayerHeader />, { records: { players, tournaments } });

  expect(screen.getByText('Age 14 · 14s through May 31')).toBeOnTheScreen();
});
