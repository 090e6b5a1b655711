import { screen, waitFor } from '@testing-library/react-native';
import {
  buildChecklistItem,
  buildExpense,
  buildPlayer,
  buildTournament,
} from '../../../dev/jest/builders';
import { renderScreen } from '../../../dev/jest/render';

const player = buildPlayer();
const tournament = buildTournament({ playerId: player.id, status: 'planned' });
const tournamentId = tournament.id;
const item = buildChecklistItem({
  tournamentId,
  category: 'registration',
  label: 'Entry submitted',
});

const renderRoute = (name, records) =>
  renderScreen(name, {
    params: { tournamentId },
    records: { players: [player], tournaments: [tournament], checklistItems: [item], ...records },
  });

async function chooseEntered(user) {
  await user.press(screen.getByRole('button', { name: /^Status,/ }));
  await user.press(screen.getByRole('radio', { name: /The entry is in/ }));
}

it('checks “Entry submitted” with the status button', async () => {
  const { user, api } = await renderRoute('TournamentDetail');

  await chooseEntered(user);

  await waitFor(() => expect(api.list('checklistItems')).toMatchObject([{ done: true }]));
});

it('checks “Entry submitted” with the form’s status', async () => {
  const { user, api } = await renderRoute('TournamentForm');

  await user.press(screen.getByRole('radio', { name: 'Entered' }));
  await user.press(screen.getByRole('button', { name: 'Save tournament' }));

  await waitFor(() => expect(api.list('checklistItems')).toMatchObject([{ done: true }]));
});

it('does not offer a fee that is already logged', async () => {
  const expenses = [buildExpense({ playerId: player.id, tournamentId, category: 'entry_fee' })];
  const { user } = await renderRoute('TournamentDetail', { expenses });

  await chooseEntered(user);

  expect(await screen.findByText('Marked as entered')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Log the fee' })).toBeNull();
});

it('offers the fee again after the first one was refunded in full', async () => {
  const fee = { category: 'entry_fee', amountCents: 8000, refundCents: 8000 };
  const expenses = [buildExpense({ playerId: player.id, tournamentId, ...fee })];
  const { user } = await renderRoute('TournamentDetail', { expenses });

  await chooseEntered(user);

  expect(await screen.findByRole('button', { name: 'Log the fee' })).toBeOnTheScreen();
});

it('offers the status once “Entry submitted” is checked', async () => {
  const { user, api } = await renderRoute('Checklist');

  await user.press(screen.getByRole('checkbox', { name: /Entry submitted/ }));
  await user.press(screen.getByRole('button', { name: 'Mark as entered' }));

  await waitFor(() => expect(api.list('tournaments')).toMatchObject([{ status: 'entered' }]));
});
