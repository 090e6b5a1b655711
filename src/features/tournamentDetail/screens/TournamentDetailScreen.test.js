import { act, screen, waitFor } from '@testing-library/react-native';
import { buildAccount, buildPlayer, buildTournament } from '../../../../dev/jest/builders';
import { renderScreen } from '../../../../dev/jest/render';
import { pullChanges } from '../../../store';

const player = buildPlayer();
const tournament = buildTournament({
  playerId: player.id,
  status: 'entered',
  isAlternate: true,
  entryDeadline: '2020-01-14T14:00:00.000Z',
  sourceUrl: 'https://playtennis.usta.com/desert',
});

const renderDetail = (options) =>
  renderScreen('TournamentDetail', {
    params: { tournamentId: tournament.id },
    records: { players: [player], tournaments: [tournament] },
    ...options,
  });

async function chooseStatus(user, name) {
  await user.press(screen.getByRole('button', { name: /^Status,/ }));
  await user.press(screen.getByRole('radio', { name }));
}

it('clears the alternate mark when the player gets into the draw', async () => {
  const { user, api } = await renderDetail();

  await chooseStatus(user, /The entry is in/);

  await waitFor(() =>
    expect(api.list('tournaments')).toMatchObject([{ status: 'entered', isAlternate: false }]),
  );
});

it('withdraws only after the confirmation', async () => {
  const { user, api } = await renderDetail();

  await chooseStatus(user, /Withdrawn/);
  expect(api.list('tournaments')).toMatchObject([{ status: 'entered' }]);
  await user.press(screen.getByRole('button', { name: 'Yes, mark as withdrawn' }));

  await waitFor(() => expect(api.list('tournaments')).toMatchObject([{ status: 'withdrawn' }]));
});

it('opens the tournament’s page', async () => {
  const { user, services } = await renderDetail();

  await user.press(screen.getByRole('link', { name: /Tournament page/ }));

  expect(services.links.openUrl).toHaveBeenCalledWith(tournament.sourceUrl);
});

it('opens the form from a deadline that is not set', async () => {
  const { user } = await renderDetail();

  await user.press(screen.getByRole('button', { name: /Add deadline/ }));

  expect(await screen.findByDisplayValue(tournament.name)).toBeOnTheScreen();
});

it('opens the form to add the address that Directions needs', async () => {
  const { user } = await renderDetail();

  await user.press(screen.getByRole('button', { name: /^Add the address/ }));

  expect(await screen.findByDisplayValue(tournament.name)).toBeOnTheScreen();
});

it('says so when another phone deletes the tournament', async () => {
  const { api, store } = await renderDetail();

  api.remove('tournaments', tournament.id);
  await act(() => store.dispatch(pullChanges()));

  expect(screen.getByText('This tournament was deleted')).toBeOnTheScreen();
});

it('shows a view-only member the deadlines and nothing to edit', async () => {
  await renderDetail({ account: buildAccount({ access: 'calendar', role: 'member' }) });

  expect(screen.getByText('Jan 14, 2020, 6:00 AM PST')).toBeOnTheScreen();
  expect(screen.queryByText('Checklist')).toBeNull();
  expect(screen.queryByRole('button', { name: /^(Status,|Tournament options|Add )/ })).toBeNull();
});
