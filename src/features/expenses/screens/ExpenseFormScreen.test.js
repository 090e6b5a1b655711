import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildExpense, buildPlayer, buildTournament } from '../../../../dev/jest/builders';
import { createProblem } from '../../../../dev/jest/createFakeApi';
import { renderScreen } from '../../../../dev/jest/render';
import {
  buildUpdate,
  pullChanges,
  saveWrites,
  selectPendingCount,
  selectRejectedWrites,
} from '../../../store';
import { deriveEntryFeeId } from '../entryFeeId';
import { buildPurchaseWrites } from '../purchase';

const PAST_DATES = { startDate: '2020-01-23', endDate: '2020-01-25' };
const maya = buildPlayer();
const leo = buildPlayer({ name: 'Leo', createdAt: '2026-02-01T00:00:00.000Z' });
const desert = buildTournament({ playerId: maya.id, name: 'Desert Open', ...PAST_DATES });
const harbor = buildTournament({ playerId: leo.id, name: 'Harbor Cup', ...PAST_DATES });
const hotel = buildExpense({ playerId: maya.id, amountCents: 46_800, note: 'Hotel' });
const FEE_PARAMS = { tournamentId: desert.id, category: 'entry_fee' };

const renderForm = (params, expenses = []) =>
  renderScreen('ExpenseForm', {
    params,
    records: { players: [maya, leo], tournaments: [desert, harbor], expenses },
  });
const renderHotelForm = () => renderForm({ expenseId: hotel.id }, [hotel]);
const getButton = (name) => screen.getByRole('button', { name });
const expectError = (name) => expect(screen.getByRole('alert', { name })).toBeOnTheScreen();
const expectSaved = (api, expenses) =>
  waitFor(() => expect(api.list('expenses')).toMatchObject(expenses));

async function saveAmount(user, text, label = 'Amount') {
  await user.paste(screen.getByLabelText(label), text);
  await user.press(getButton('Save expense'));
}

describe('a new expense', () => {
  it('saves 86,40 as 8640 cents for the active player', async () => {
    const { api, user } = await renderForm();

    await saveAmount(user, '86,40');

    await expectSaved(api, [
      { playerId: maya.id, tournamentId: null, amountCents: 8640, currency: 'USD' },
    ]);
  });

  it('belongs to the player of the tournament that it was opened from', async () => {
    const { api, user } = await renderForm({ tournamentId: harbor.id });

    await saveAmount(user, '50');

    await expectSaved(api, [{ playerId: leo.id, tournamentId: harbor.id }]);
  });

  it('has the ID that another phone gives the same offered entry fee', async () => {
    const { api, user } = await renderForm({ ...FEE_PARAMS, isOfferedFee: true });

    await saveAmount(user, '80');

    await expectSaved(api, [{ amountCents: 8000 }]);
    const [fee] = api.list('expenses');
    expect(fee.id).toBe(deriveEntryFeeId(fee, { siblingIds: [], expenses: {} }));
  });

  it("is saved beside another phone's equal entry fee when it was not offered", async () => {
    const { api, user } = await renderForm(FEE_PARAMS);
    const fee = buildExpense({ ...FEE_PARAMS, playerId: maya.id, amountCents: 8000, note: '' });
    api.put('expenses', { ...fee, id: deriveEntryFeeId(fee, { siblingIds: [], expenses: {} }) });

    await saveAmount(user, '80');

    await expectSaved(api, [{ amountCents: 8000 }, { amountCents: 8000 }]);
  });

  it("does not offer another player's tournament", async () => {
    const { user } = await renderForm();

    await user.press(getButton(/^Tournament,/));

    expect(screen.getByRole('radio', { name: /Desert Open/ })).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: /Harbor Cup/ })).toBeNull();
  });

  it.each([
    ['0', 'Enter an amount above 0'],
    ['1,000,000.01', 'Enter $1,000,000 or less'],
    ['12.345', 'Use at most two decimal places'],
  ])('rejects the amount %s on its field', async (text, expectedMessage) => {
    const { api, user } = await renderForm();

    await saveAmount(user, text);

    expectError(expectedMessage);
    expect(api.list('expenses')).toEqual([]);
  });

  it('is saved once when Save is tapped twice', async () => {
    const { api, store, user } = await renderForm();
    await user.paste(screen.getByLabelText('Amount'), '50');
    const saveButton = getButton('Save expense');

    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    await waitFor(() => expect(selectPendingCount(store.getState())).toBe(0));
    await expectSaved(api, [{ amountCents: 5000 }]);
  });

  it('says where it counts when Season showed another year', async () => {
    await renderForm({ tournamentId: desert.id, season: 2019 });

    expect(screen.getByText(/^This counts in the 2020 season/)).toBeOnTheScreen();
  });

  it('does not ask who paid while shared costs are off', async () => {
    await renderForm();

    expect(screen.queryByText('Paid by')).toBeNull();
  });

  it('is saved in the chosen currency', async () => {
    const { api, user } = await renderForm();

    await user.press(getButton('Currency, USD'));
    await user.press(screen.getByRole('radio', { name: /EUR/ }));
    await saveAmount(user, '30');

    await expectSaved(api, [{ amountCents: 3000, currency: 'EUR' }]);
  });

  it('is kept when its tournament is deleted while the form is open', async () => {
    const { api, store, user } = await renderForm({ tournamentId: desert.id });
    api.remove('tournaments', desert.id);
    await act(() => store.dispatch(pullChanges()));

    await saveAmount(user, '50');

    await expectSaved(api, [{ amountCents: 5000, tournamentId: null }]);
  });

  it('asks before a typed amount is discarded', async () => {
    const { user } = await renderForm();
    await user.paste(screen.getByLabelText('Amount'), '50');

    await user.press(getButton('Close'));

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  it("reopens after a rejection with its amount and the server's field error", async () => {
    const { api, navigation, store, user } = await renderForm();
    const errors = [{ field: 'tournamentId', code: 'other_player' }];
    api.failNext('post', '/v1/purchases', createProblem(422, 'validation_failed', { errors }));
    await saveAmount(user, '42.50');
    await waitFor(() => expect(selectRejectedWrites(store.getState())).toHaveLength(1));
    const [{ write }] = selectRejectedWrites(store.getState());

    await act(async () => navigation.navigate('ExpenseForm', { rejectedWriteKey: write.key }));

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('42.50');
    expectError('This tournament belongs to another player');
  });
});

describe('a split', () => {
  it('saves one expense for each player', async () => {
    const { api, user } = await renderForm({ tournamentId: desert.id });

    await user.press(getButton('Split between players'));
    await saveAmount(user, '100.01');

    await expectSaved(api, [
      { playerId: maya.id, tournamentId: desert.id, amountCents: 5001 },
      { playerId: leo.id, tournamentId: null, amountCents: 5000 },
    ]);
  });

  it('is queued offline, and sent when the connection returns', async () => {
    const { api, services, store, user } = await renderForm();
    await act(async () => services.connectivity.emit(false));
    await user.press(getButton('Split between players'));
    await saveAmount(user, '100.01');
    await waitFor(() => expect(selectPendingCount(store.getState())).toBe(1));

    await act(async () => services.connectivity.emit(true));

    await expectSaved(api, [{ amountCents: 5001 }, { amountCents: 5000 }]);
  });

  it("puts a sibling's share on the tournament that is chosen for it", async () => {
    const { api, user } = await renderForm({ tournamentId: desert.id });

    await user.press(getButton('Split between players'));
    await user.press(getButton('Choose Leo’s tournament'));
    await user.press(screen.getByRole('radio', { name: /Harbor Cup/ }));
    await saveAmount(user, '100');

    await expectSaved(api, [{ tournamentId: desert.id }, { tournamentId: harbor.id }]);
  });

  it('says when its shares count in different seasons', async () => {
    const { user } = await renderForm({ tournamentId: desert.id });

    await user.press(getButton('Split between players'));

    expect(
      screen.getByText(/Maya’s share counts in the 2020 season, and Leo’s in/),
    ).toBeOnTheScreen();
  });

  it('leaves out a sibling who is unchecked', async () => {
    const { api, user } = await renderForm();

    await user.press(getButton('Split between players'));
    await user.press(screen.getByRole('checkbox', { name: /Leo/ }));
    await saveAmount(user, '100');

    await expectSaved(api, [{ playerId: maya.id, amountCents: 10_000 }]);
  });

  it('leaves out a sibling who is deleted while the form is open', async () => {
    const { api, store, user } = await renderForm();
    await user.press(getButton('Split between players'));
    api.remove('players', leo.id);
    await act(() => store.dispatch(pullChanges()));

    await saveAmount(user, '80');

    await expectSaved(api, [{ playerId: maya.id, amountCents: 8000 }]);
  });

  it("clears the amount's error when the sibling is unchecked", async () => {
    const { user } = await renderForm();
    await user.press(getButton('Split between players'));
    await saveAmount(user, '0.01');
    expectError('This amount is too small to split');

    await user.press(screen.getByRole('checkbox', { name: /Leo/ }));

    await waitFor(() => expect(screen.queryByRole('alert')).not.toBeOnTheScreen());
  });

  it('rejects an amount that leaves a player less than a cent', async () => {
    const { user } = await renderForm();

    await user.press(getButton('Split between players'));
    await saveAmount(user, '0.01');

    expectError('This amount is too small to split');
  });
});

describe('a saved split', () => {
  const shares = [
    { ...hotel, splitId: hotel.id, amountCents: 61_729 },
    buildExpense({ playerId: leo.id, splitId: hotel.id, amountCents: 61_728, note: 'Hotel' }),
  ];
  const renderSplitForm = () => renderForm({ expenseId: shares[1].id }, shares);

  it('opens from any share with the whole amount', async () => {
    await renderSplitForm();

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('1234.57');
  });

  it('is refunded in every share', async () => {
    const { api, user } = await renderSplitForm();

    await user.press(getButton('Add a refund'));
    await user.press(getButton('Full refund'));
    await user.press(getButton('Save expense'));

    await expectSaved(api, [{ refundCents: 61_729 }, { refundCents: 61_728 }]);
  });

  it('saves the amount that it shows when a sibling is deleted while the form is open', async () => {
    const { api, store, user } = await renderSplitForm();
    api.remove('players', maya.id);
    api.remove('expenses', shares[0].id);
    await act(() => store.dispatch(pullChanges()));
    expect(screen.getByText('Leo · $1,234.57')).toBeOnTheScreen();

    await user.press(getButton('Save expense'));

    await expectSaved(api, [{ playerId: leo.id, amountCents: 123_457 }]);
  });

  it('is deleted with every share', async () => {
    const { api, user } = await renderSplitForm();

    await user.press(getButton('Delete expense'));
    await user.press(getButton('Delete'));

    await expectSaved(api, []);
  });
});

describe('a rejected write', () => {
  const shares = [
    { ...hotel, splitId: hotel.id, amountCents: 5000 },
    buildExpense({ playerId: leo.id, splitId: hotel.id, amountCents: 5000, note: 'Hotel' }),
  ];

  async function reopenRejectedWrite({ navigation, store }) {
    await waitFor(() => expect(selectRejectedWrites(store.getState())).toHaveLength(1));
    const [{ write }] = selectRejectedWrites(store.getState());
    await act(async () => navigation.navigate('ExpenseForm', { rejectedWriteKey: write.key }));
  }

  it('is corrected as the whole purchase', async () => {
    const context = await renderForm({ expenseId: hotel.id }, shares);
    context.api.failNext('patch', '/v1/purchases', createProblem(403, 'forbidden'));
    await saveAmount(context.user, '150');
    await reopenRejectedWrite(context);

    await saveAmount(context.user, 'Inn', 'Note');

    const expectedShare = { amountCents: 7500, note: 'Inn' };
    await expectSaved(context.api, [expectedShare, expectedShare]);
  });

  it('keeps the whole amount of a new split whose sibling was deleted', async () => {
    const context = await renderForm();
    context.api.remove('players', leo.id);
    context.api.failNext('post', '/v1/purchases', createProblem(404, 'not_found'));
    await context.user.press(getButton('Split between players'));
    await saveAmount(context.user, '100');
    await reopenRejectedWrite(context);

    await context.user.press(getButton('Save expense'));

    await expectSaved(context.api, [{ playerId: maya.id, amountCents: 10_000 }]);
  });

  it("sends a share's held refund after a new split loses its first player", async () => {
    const context = await renderForm();
    const targets = [maya, leo].map(({ id }) => ({ playerId: id, tournamentId: null }));
    const [creation] = buildPurchaseWrites(hotel, { targets, savedShares: [] });
    const refund = buildUpdate('expenses', creation.fields.shares[1].id, { refundCents: 5000 });
    await context.user.press(getButton('Close'));
    context.api.remove('players', maya.id);
    context.api.failNext('post', '/v1/purchases', createProblem(404, 'not_found'));
    await act(() => context.store.dispatch(saveWrites([creation, refund])));
    await act(() => context.store.dispatch(pullChanges()));
    await reopenRejectedWrite(context);

    await context.user.press(getButton('Save expense'));

    await expectSaved(context.api, [{ playerId: leo.id, amountCents: 46_800, refundCents: 5000 }]);
  });

  it('changes only the price of a purchase that another phone created first', async () => {
    const context = await renderForm({ expenseId: hotel.id }, shares);
    await context.user.press(getButton('Close'));
    context.api.failNext('post', '/v1/purchases', createProblem(409, 'duplicate_id'));
    const writes = buildPurchaseWrites(
      { ...hotel, amountCents: 45_500, note: 'Inn' },
      { targets: [{ playerId: maya.id, tournamentId: null }], savedShares: [] },
    );
    await act(() => context.store.dispatch(saveWrites(writes)));
    await reopenRejectedWrite(context);

    await context.user.press(getButton('Save expense'));

    const expectedShare = { amountCents: 22_750, note: 'Hotel' };
    await expectSaved(context.api, [expectedShare, expectedShare]);
  });

  it('of one share is corrected in that share', async () => {
    const context = await renderForm({ expenseId: hotel.id }, shares);
    await context.user.press(getButton('Close'));
    context.api.failNext('patch', '/v1/expenses', createProblem(422, 'validation_failed'));
    const write = buildUpdate('expenses', shares[1].id, { refundCents: 6000 });
    await act(() => context.store.dispatch(saveWrites([write])));
    await reopenRejectedWrite(context);

    await saveAmount(context.user, '50', 'Refund');

    await expectSaved(context.api, [{ refundCents: 0 }, { refundCents: 5000 }]);
  });
});

describe('a saved expense', () => {
  it("is logged again with today's date", async () => {
    jest.setSystemTime(Date.parse('2027-03-04T20:00:00Z'));
    const { api, user } = await renderHotelForm();

    await user.press(getButton('Log again'));
    await user.press(getButton('Save expense'));

    await expectSaved(api, [hotel, { amountCents: 46_800, note: 'Hotel', date: '2027-03-04' }]);
  });

  it('sends only the field that changed', async () => {
    const { api, user } = await renderHotelForm();

    await saveAmount(user, 'Inn', 'Note');

    await expectSaved(api, [{ note: 'Inn' }]);
    expect(api.requests.find(({ method }) => method === 'patch').data).toEqual({ note: 'Inn' });
  });

  it('keeps a split that it has not seen when its amount changes', async () => {
    const { api, user } = await renderHotelForm();
    api.put('expenses', { ...hotel, amountCents: 23_400, splitId: hotel.id });
    api.put('expenses', buildExpense({ playerId: leo.id, amountCents: 23_400, splitId: hotel.id }));

    await saveAmount(user, '500');

    await expectSaved(api, [{ amountCents: 25_000 }, { amountCents: 25_000 }]);
  });

  it('says that it was deleted while the form was open, and queues nothing', async () => {
    const { api, store, user } = await renderHotelForm();
    api.remove('expenses', hotel.id);
    await act(() => store.dispatch(pullChanges()));

    await saveAmount(user, '150');

    expect(await screen.findByText('Not saved. This expense has been deleted.')).toBeOnTheScreen();
    expect(store.getState().queue).toMatchObject({ pending: [], rejected: [] });
  });

  it('records a full refund', async () => {
    const { api, user } = await renderHotelForm();

    await user.press(getButton('Add a refund'));
    await user.press(getButton('Full refund'));
    await user.press(getButton('Save expense'));

    await expectSaved(api, [{ amountCents: 46_800, refundCents: 46_800 }]);
  });

  it('queues a refund offline, and sends it when the connection returns', async () => {
    const { api, services, store, user } = await renderHotelForm();
    await act(async () => services.connectivity.emit(false));
    await user.press(getButton('Add a refund'));
    await saveAmount(user, '156', 'Refund');
    await waitFor(() => expect(selectPendingCount(store.getState())).toBe(1));

    await act(async () => services.connectivity.emit(true));

    await expectSaved(api, [{ amountCents: 46_800, refundCents: 15_600 }]);
  });

  it('rejects a refund above the amount on its field', async () => {
    const { user } = await renderHotelForm();

    await user.press(getButton('Add a refund'));
    await saveAmount(user, '468.01', 'Refund');

    expectError('The refund can’t be more than the amount');
  });

  it("clears the refund's error when the amount is raised", async () => {
    const { user } = await renderForm({ expenseId: hotel.id }, [{ ...hotel, refundCents: 9000 }]);
    await saveAmount(user, '50');
    expectError('The refund can’t be more than the amount');

    await user.paste(screen.getByLabelText('Amount'), '100');

    await waitFor(() => expect(screen.queryByRole('alert')).not.toBeOnTheScreen());
  });

  it('is deleted after a confirmation', async () => {
    const { api, user } = await renderHotelForm();

    await user.press(getButton('Delete expense'));
    await user.press(getButton('Delete'));

    await expectSaved(api, []);
  });
});
