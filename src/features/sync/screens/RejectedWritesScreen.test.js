import { act, screen } from '@testing-library/react-native';
import {
  buildCostAgreement,
  buildExpense,
  buildMatch,
  buildPlayer,
  buildTournament,
} from '../../../../dev/jest/builders';
import { createProblem } from '../../../../dev/jest/createFakeApi';
import { renderScreen } from '../../../../dev/jest/render';
import { buildCreate, buildUpdate, pullChanges, saveWrites } from '../../../store';

const player = buildPlayer();
const tournament = buildTournament({ playerId: player.id, name: 'Spring Cup' });
const expense = buildExpense({ playerId: player.id, tournamentId: tournament.id });
const FORBIDDEN = createProblem(403, 'forbidden');

const getButton = (name) => screen.getByRole('button', { name });

async function renderRejected(
  problem,
  writes = [buildCreate('tournaments', tournament)],
  records = {},
) {
  const context = await renderScreen('RejectedWrites', {
    records: { players: [player], ...records },
  });
  context.api.failNext(writes[0].type === 'create' ? 'post' : 'patch', '/v1/', problem);
  await act(async () => {
    await context.store.dispatch(saveWrites(writes));
    await context.store.dispatch(pullChanges());
  });
  return context;
}

it('shows what was rejected and why', async () => {
  await renderRejected(createProblem(422, 'limit_exceeded', { limit: 200 }));

  expect(screen.getByText('Spring Cup')).toBeOnTheScreen();
  expect(screen.getByText('New tournament · Maya')).toBeOnTheScreen();
  expect(screen.getByText('Your family has reached its limit of 200.')).toBeOnTheScreen();
});

it('shows the amount of a rejected expense', async () => {
  await renderRejected(FORBIDDEN, [buildCreate('expenses', { ...expense, amountCents: 8640 })]);

  expect(screen.getByText('Amount: $86.40')).toBeOnTheScreen();
});

it("shows a rejected refund in its expense's currency", async () => {
  const write = buildUpdate('purchases', expense.id, { refundCents: 1050 });

  await renderRejected(FORBIDDEN, [write], { expenses: [{ ...expense, currency: 'EUR' }] });

  expect(screen.getByText('Refund: €10.50')).toBeOnTheScreen();
});

it('names the payers of a rejected expense', async () => {
  const write = buildCreate('expenses', { ...expense, payer: 'second', firstPayerPercent: 60 });
  const agreement = buildCostAgreement({ firstPayerName: 'Dana', secondPayerName: 'Sam' });

  await renderRejected(FORBIDDEN, [write], { costAgreements: [agreement] });

  expect(screen.getByText('Paid by: Sam')).toBeOnTheScreen();
  expect(screen.getByText('Shared: Dana 60%, Sam 40%')).toBeOnTheScreen();
});

it('shows the match and the score when their tournament was deleted', async () => {
  const match = buildMatch({
    tournamentId: tournament.id,
    round: 'final',
    opponentName: 'R. Diaz',
  });
  const sets = [{ playerScore: 6, opponentScore: 3, isMatchTiebreak: false }];
  const result = { isWin: true, ending: 'played_out', sets };
  const { api, store } = await renderScreen('RejectedWrites', {
    records: { players: [player], tournaments: [tournament], matches: [match] },
  });
  api.remove('tournaments', tournament.id);
  api.remove('matches', match.id);

  await act(async () => {
    await store.dispatch(saveWrites([buildUpdate('matches', match.id, { result })]));
    await store.dispatch(pullChanges());
  });

  expect(screen.getByText('Final vs. R. Diaz')).toBeOnTheScreen();
  expect(screen.getByText('Change to match · Spring Cup')).toBeOnTheScreen();
  expect(screen.getByText('Score: Won 6–3')).toBeOnTheScreen();
});

it('sends the change again on request', async () => {
  const { api, user } = await renderRejected(FORBIDDEN);

  await user.press(getButton('Try again: Spring Cup'));

  expect(api.list('tournaments')).toEqual([tournament]);
});

it('discards a change after a confirmation', async () => {
  const { user } = await renderRejected(FORBIDDEN);

  await user.press(getButton('Discard: Spring Cup'));
  await user.press(getButton('Yes, discard'));

  expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
});

it('names the changes that are on hold with it', async () => {
  const expenseWrite = buildCreate('expenses', { ...expense, note: 'Court fee' });

  await renderRejected(FORBIDDEN, [buildCreate('tournaments', tournament), expenseWrite]);

  expect(screen.getByText('Also on hold: Court fee')).toBeOnTheScreen();
});

it('counts the dependent changes that a discard takes with it', async () => {
  const writes = [buildCreate('tournaments', tournament), buildCreate('expenses', expense)];
  const { user } = await renderRejected(FORBIDDEN, writes);

  await user.press(getButton('Discard: Spring Cup'));

  expect(screen.getByText('This also discards 1 change made after it.')).toBeOnTheScreen();
});

it('offers no edit of a record that was deleted', async () => {
  const write = buildUpdate('tournaments', tournament.id, { name: 'Spring Cup' });

  await renderRejected(createProblem(404, 'not_found'), [write]);

  expect(screen.queryByRole('button', { name: 'Edit: Spring Cup' })).toBeNull();
});
