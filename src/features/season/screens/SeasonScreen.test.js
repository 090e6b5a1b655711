import { screen, waitFor } from '@testing-library/react-native';
import {
  buildAccount,
  buildBudget,
  buildExpense,
  buildPlayer,
  buildTournament,
} from '../../../../dev/jest/builders';
import { renderScreen } from '../../../../dev/jest/render';
import { getDateInZone } from '../../../utils/timezones';
import { getBudgetId } from '../budgetRules';

const YEAR = Number(getDateInZone(Date.now(), 'America/Los_Angeles').slice(0, 4));
const maya = buildPlayer();
const leo = buildPlayer({ name: 'Leo', createdAt: '2026-02-01T00:00:00.000Z' });
const budget = buildBudget({ id: getBudgetId(maya.id, YEAR), playerId: maya.id, season: YEAR });

const buildMayaExpense = (fields) =>
  buildExpense({ playerId: maya.id, date: `${YEAR}-01-05`, ...fields });
const buildMayaTournament = (fields) =>
  buildTournament({
    playerId: maya.id,
    startDate: `${YEAR}-06-11`,
    endDate: `${YEAR}-06-13`,
    ...fields,
  });
const renderSeason = (records, options) =>
  renderScreen('Season', { records: { players: [maya], ...records }, ...options });
const getButton = (name) => screen.getByRole('button', { name });
const getHeading = (name) => screen.getByRole('heading', { name });

it('offers the spreadsheet import while the season is empty', async () => {
  const { navigation, user } = await renderSeason();

  await user.press(getButton('Import a spreadsheet'));

  expect(navigation.getCurrentRoute().name).toBe('Import');
});

it('shows a view-only member no costs', async () => {
  await renderSeason({}, { account: buildAccount({ access: 'calendar', role: 'member' }) });

  expect(screen.getByText(/You’ll see season costs once/)).toBeOnTheScreen();
});

it('shows three totals for three currencies, the yen without decimals', async () => {
  await renderSeason({
    expenses: [
      buildMayaExpense({ amountCents: 500_000, currency: 'JPY' }),
      buildMayaExpense({ amountCents: 3000, currency: 'EUR' }),
      buildMayaExpense({ amountCents: 5000, currency: 'USD' }),
    ],
  });

  expect(getHeading('Season total, $50 + €30 + ¥5,000')).toBeOnTheScreen();
});

it('charts the chosen currency', async () => {
  const { user } = await renderSeason({
    expenses: [buildMayaExpense(), buildMayaExpense({ amountCents: 3000, currency: 'EUR' })],
  });

  await user.press(screen.getByRole('radio', { name: 'EUR' }));

  expect(getButton('Entry fee, €30')).toBeOnTheScreen();
});

it('opens the expenses of a bar', async () => {
  const { user } = await renderSeason({
    expenses: [
      buildMayaExpense({ category: 'food', note: 'Lunch' }),
      buildMayaExpense({ note: 'Singles' }),
    ],
  });

  await user.press(getButton('Food, $50'));

  expect(getButton(/Lunch/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Singles/ })).toBeNull();
});

it('opens the expenses of a month', async () => {
  const { user } = await renderSeason({
    expenses: [
      buildMayaExpense({ date: `${YEAR}-03-02`, note: 'Lunch' }),
      buildMayaExpense({ note: 'Singles' }),
    ],
  });

  await user.press(getButton('March, $50'));

  expect(getButton(/Lunch/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Singles/ })).toBeNull();
});

it('charts a December fee in the month of its tournament', async () => {
  const tournament = buildMayaTournament();
  const fee = buildMayaExpense({ tournamentId: tournament.id, date: `${YEAR - 1}-12-20` });

  await renderSeason({ tournaments: [tournament], expenses: [fee] });

  expect(getButton('June, $50')).toBeOnTheScreen();
});

it('shows another year through the year picker', async () => {
  const { user } = await renderSeason({
    expenses: [buildMayaExpense({ date: `${YEAR - 2}-05-01` })],
  });

  await user.press(getButton(`Season, ${YEAR}`));
  await user.press(screen.getByRole('radio', { name: new RegExp(`^${YEAR - 2}`) }));

  expect(getHeading('Season total, $50')).toBeOnTheScreen();
});

it('lists every tournament after See all', async () => {
  const tournaments = [1, 2, 3, 4, 5].map((day) =>
    buildMayaTournament({ name: `Open ${day}`, startDate: `${YEAR}-06-0${day}` }),
  );
  const { user } = await renderSeason({ tournaments, expenses: [buildMayaExpense()] });

  await user.press(getButton('See all'));

  expect(screen.getAllByRole('button', { name: /Open \d/ })).toHaveLength(5);
});

it('lists the four latest expenses without a tournament', async () => {
  const expenses = [1, 2, 3, 4, 5].map((day) =>
    buildMayaExpense({ note: `Lesson ${day}`, date: `${YEAR}-01-0${day}` }),
  );

  await renderSeason({ expenses });

  expect(screen.getAllByText(/Lesson [2-5]/)).toHaveLength(4);
  expect(screen.queryByText('Lesson 1')).toBeNull();
});

it('renders only the first rows of 4,000 expenses', async () => {
  const expenses = Array.from({ length: 4000 }, () => buildMayaExpense({ note: 'Lesson' }));

  const { user } = await renderSeason({ expenses });

  await user.press(getButton('See all'));

  expect(getHeading('Season total, $200,000')).toBeOnTheScreen();
  expect(screen.getAllByText('Lesson').length).toBeLessThan(100);
});

it('adds the players up in the all-players total', async () => {
  const { user } = await renderSeason({
    players: [maya, leo],
    expenses: [buildMayaExpense(), buildMayaExpense({ playerId: leo.id, amountCents: 2000 })],
  });

  await user.press(getButton(/All players/));

  expect(getHeading(`${YEAR} family total, $70`)).toBeOnTheScreen();
});

it('has no all-players total for one player', async () => {
  await renderSeason({ expenses: [buildMayaExpense()] });

  expect(screen.queryByText('All players')).toBeNull();
});

describe('budget', () => {
  it('is saved under the ID that its player and season derive', async () => {
    const { api, user } = await renderSeason();

    await user.press(getButton('Set a budget'));
    await user.paste(screen.getByLabelText('Budget'), '5,000');
    await user.press(getButton('Save budget'));

    await waitFor(() => expect(api.list('budgets')).toEqual([budget]));
  });

  it('shows what is left', async () => {
    await renderSeason({ budgets: [budget], expenses: [buildMayaExpense()] });

    expect(screen.getByText('$4,950 left of $5,000')).toBeOnTheScreen();
  });

  it('rejects an amount of 0 on its field', async () => {
    const { user } = await renderSeason();

    await user.press(getButton('Set a budget'));
    await user.paste(screen.getByLabelText('Budget'), '0');
    await user.press(getButton('Save budget'));

    expect(screen.getByRole('alert', { name: 'Enter an amount above 0' })).toBeOnTheScreen();
  });

  it('is edited in place when another client chose its ID', async () => {
    const otherBudget = buildBudget({ playerId: maya.id, season: YEAR });
    const { api, user } = await renderSeason({ budgets: [otherBudget] });

    await user.press(getButton(/^Edit budget/));
    await user.paste(screen.getByLabelText('Budget'), '6000');
    await user.press(getButton('Save budget'));

    await waitFor(() =>
      expect(api.list('budgets')).toEqual([{ ...otherBudget, amountCents: 600_000 }]),
    );
  });

  it('reopens with its thousands separated', async () => {
    const { user } = await renderSeason({ budgets: [budget] });

    await user.press(getButton(/^Edit budget/));

    expect(screen.getByText('$5,000', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it('can be removed', async () => {
    const { api, user } = await renderSeason({ budgets: [budget] });

    await user.press(getButton(/^Edit budget/));
    await user.press(getButton('Remove budget'));

    await waitFor(() => expect(api.list('budgets')).toEqual([]));
  });
});
