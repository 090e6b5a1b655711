import { act, screen } from '@testing-library/react-native';
import {
  buildBudget,
  buildChecklistItem,
  buildCoachContact,
  buildCostAgreement,
  buildExpense,
  buildMatch,
  buildPlayer,
  buildRating,
  buildReminder,
  buildRepayment,
  buildTournament,
  buildTravelItem,
} from '../../../dev/jest/builders';
import { createProblem } from '../../../dev/jest/createFakeApi';
import { renderScreen } from '../../../dev/jest/render';
import { buildCreate, buildUpdate, pullChanges, saveWrites } from '../../store';
import { getBudgetId } from '../season/budgetRules';

// The writes belong to a sibling, so that a form that falls back to the active player fails.
const activePlayer = buildPlayer({ name: 'Leo' });
const player = buildPlayer({ name: 'Maya' });
const playerId = player.id;
const tournament = buildTournament({ playerId });
const tournamentId = tournament.id;
const agreement = buildCostAgreement();
const records = {
  players: [activePlayer, player],
  tournaments: [tournament],
  costAgreements: [agreement],
};

async function reopenRejectedWrite(write) {
  const context = await renderScreen('RejectedWrites', { records });
  const method = write.type === 'create' ? 'post' : 'patch';
  context.api.failNext(method, '/v1/', createProblem(403, 'forbidden'));
  await act(async () => {
    await context.store.dispatch(saveWrites([write]));
    await context.store.dispatch(pullChanges());
  });
  await context.user.press(screen.getByRole('button', { name: /^Edit: / }));
  return context;
}

const pressSave = (user) => user.press(screen.getByRole('button', { name: /^Save / }));

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-10T12:00:00Z') }));

it.each([
  ['players', buildPlayer({ name: 'Ana', allergies: ['peanuts'] })],
  ['tournaments', buildTournament({ playerId, entryDeadline: '2027-01-15T14:00:00.000Z' })],
  ['travelItems', buildTravelItem({ tournamentId, confirmation: '88412907' })],
  [
    'matches',
    buildMatch({
      tournamentId,
      time: '14:30',
      result: { isWin: true, ending: 'walkover', sets: [] },
    }),
  ],
  ['expenses', buildExpense({ playerId, tournamentId, payer: 'second', firstPayerPercent: 30 })],
  ['budgets', buildBudget({ id: getBudgetId(playerId, 2027), playerId })],
  ['costAgreements', { ...agreement, firstPayerPercent: 25 }],
  ['repayments', buildRepayment()],
  ['reminders', buildReminder({ playerId, tournamentId })],
  ['ratings', buildRating({ playerId })],
  ['coachContacts', buildCoachContact({ playerId })],
])(
  'saves a rejected create of %s from its form with the same values',
  async (collection, record) => {
    const { api, user } = await reopenRejectedWrite(buildCreate(collection, record));

    await pressSave(user);

    expect(api.list(collection)).toContainEqual(record);
  },
);

it('keeps the checklist of a corrected tournament', async () => {
  const checklistItems = [buildChecklistItem({ label: 'Sun hat' })];
  const write = buildCreate('tournaments', { ...buildTournament({ playerId }), checklistItems });
  const { api, user } = await reopenRejectedWrite(write);

  await pressSave(user);

  expect(api.list('checklistItems')).toMatchObject([{ label: 'Sun hat', tournamentId: write.id }]);
});

it('sends a rejected change to a tournament together with its correction', async () => {
  const write = buildUpdate('tournaments', tournamentId, { city: 'Tucson, AZ' });
  const { api, user } = await reopenRejectedWrite(write);

  await user.type(screen.getByLabelText('Notes'), 'Gate 2');
  await pressSave(user);

  expect(api.requests.findLast(({ method }) => method === 'patch').data).toEqual({
    city: 'Tucson, AZ',
    notes: 'Gate 2',
  });
});
