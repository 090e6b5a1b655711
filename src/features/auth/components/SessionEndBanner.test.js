import { act, screen } from '@testing-library/react-native';
import { buildExpense, buildPlayer } from '../../../../dev/jest/builders';
import { createProblem } from '../../../../dev/jest/createFakeApi';
import { renderApp } from '../../../../dev/jest/render';
import { buildCreate, pullChanges, saveWrites } from '../../../store';

const player = buildPlayer();
const expense = buildExpense({ playerId: player.id });

const readStorage = ({ services }) => [...services.storage.values.values()].join();

async function endSessionWithQueuedWrite(problemCode) {
  const context = await renderApp({ records: { players: [player] } });
  context.api.failNext('post', '/v1/expenses', createProblem(401, problemCode));
  await act(() => context.store.dispatch(saveWrites([buildCreate('expenses', expense)])));
  await act(() => context.store.dispatch(pullChanges()));
  return context;
}

it('removes the waiting changes of a deleted account, and says so', async () => {
  const context = await endSessionWithQueuedWrite('account_deleted');

  expect(await screen.findByText(/Your account was deleted/)).toBeOnTheScreen();
  expect(readStorage(context)).not.toContain(expense.id);
});

it('keeps the waiting changes after any other 401, and counts them', async () => {
  const context = await endSessionWithQueuedWrite('unauthorized');

  expect(await screen.findByText(/with 1 change waiting/)).toBeOnTheScreen();
  expect(readStorage(context)).toContain(expense.id);
});

it('removes the waiting changes when the user discards them', async () => {
  const context = await endSessionWithQueuedWrite('unauthorized');

  await context.user.press(await screen.findByRole('button', { name: 'Discard' }));
  await context.user.press(screen.getByRole('button', { name: 'Yes, discard' }));

  expect(await screen.findByText(/Sign in again to go on/)).toBeOnTheScreen();
  expect(readStorage(context)).not.toContain(expense.id);
});
