import { screen, waitFor } from '@testing-library/react-native';
import {
  buildAccount,
  buildCostAgreement,
  buildExpense,
  buildPlayer,
  buildRepayment,
} from '../../../../dev/jest/builders';
import { renderScreen } from '../../../../dev/jest/render';
import { getAgreementId } from '../agreementForm';

const account = buildAccount();
const maya = buildPlayer();
const agreement = buildCostAgreement({ firstPayerUserId: account.user.id });
const hotel = buildExpense({
  playerId: maya.id,
  amountCents: 46_800,
  note: 'Hotel',
  payer: 'first',
  firstPayerPercent: 60,
});

const renderRoute = (name, records, params) =>
  renderScreen(name, {
    account,
    params,
    records: { players: [maya], costAgreements: [agreement], ...records },
  });
const getButton = (name) => screen.getByRole('button', { name });
const expectError = (name) => expect(screen.getByRole('alert', { name })).toBeOnTheScreen();
const expectSaved = (api, collection, records) =>
  waitFor(() => expect(api.list(collection)).toMatchObject(records));

describe('the agreement', () => {
  it("is saved under the ID that the family's derives, with the owner as first payer", async () => {
    const { api, user } = await renderRoute('CostAgreementForm', { costAgreements: [] });

    await user.paste(screen.getByLabelText('Second payer'), 'Sam');
    await user.press(getButton('Turn on shared costs'));

    await expectSaved(api, 'costAgreements', [
      { ...agreement, id: getAgreementId(account.family.id), firstPayerPercent: 50 },
    ]);
  });

  it.each([
    ['Dana’s percentage', '101', 'Enter a whole number from 0 to 100'],
    ['Dana’s percentage', '-1', 'Enter a whole number from 0 to 100'],
    ['Second payer', 'dana', 'The two payers must be different'],
  ])('rejects %s of %s on its field', async (label, text, expectedMessage) => {
    const { user } = await renderRoute('CostAgreementForm');

    await user.paste(screen.getByLabelText(label), text);
    await user.press(getButton('Save changes'));

    expectError(expectedMessage);
  });
});

describe('an expense', () => {
  async function saveAmount(user) {
    await user.paste(screen.getByLabelText('Amount'), '50');
    await user.press(getButton('Save expense'));
  }

  it("takes the user's payer and the family's percentage without a tap", async () => {
    const { api, user } = await renderRoute('ExpenseForm');

    await saveAmount(user);

    await expectSaved(api, 'expenses', [{ payer: 'first', firstPayerPercent: 60 }]);
  });

  it('can be set to not shared', async () => {
    const { api, user } = await renderRoute('ExpenseForm');

    await user.press(getButton('Shared 60/40'));
    await user.press(screen.getByRole('radio', { name: 'Not shared' }));
    await saveAmount(user);

    await expectSaved(api, 'expenses', [{ payer: 'first', firstPayerPercent: null }]);
  });

  it('rejects a percentage above 100 on its field', async () => {
    const { user } = await renderRoute('ExpenseForm');

    await user.press(getButton('Shared 60/40'));
    await user.paste(screen.getByLabelText('Dana’s percentage'), '150');
    await saveAmount(user);

    expectError('Enter a whole number from 0 to 100');
  });

  it('asks a member who is neither payer who paid', async () => {
    const { user } = await renderRoute('ExpenseForm', { costAgreements: [buildCostAgreement()] });

    await saveAmount(user);

    expectError('Choose who paid');
  });

  describe('from before shared costs', () => {
    const earlier = buildExpense({ playerId: maya.id });
    const renderEarlier = () =>
      renderRoute('ExpenseForm', { expenses: [earlier] }, { expenseId: earlier.id });

    it('stays unshared when only its amount changes', async () => {
      const { api, user } = await renderEarlier();

      await user.paste(screen.getByLabelText('Amount'), '70');
      await user.press(getButton('Save expense'));

      await expectSaved(api, 'expenses', [{ ...earlier, amountCents: 7000 }]);
    });

    it('is shared once its payer is chosen', async () => {
      const { api, user } = await renderEarlier();

      await user.press(screen.getByRole('radio', { name: 'Sam' }));
      await user.press(getButton('Save expense'));

      await expectSaved(api, 'expenses', [{ payer: 'second', firstPayerPercent: 60 }]);
    });
  });
});

describe('a member who joined after the set-up', () => {
  const costAgreements = [buildCostAgreement({ firstPayerUserId: 'owner' })];
  const expectedAgreements = [{ secondPayerUserId: account.user.id }];

  it('links to the free payer from the balance', async () => {
    const { api, user } = await renderRoute('SharedCosts', { costAgreements, expenses: [hotel] });

    await user.press(getButton('That’s me'));

    await expectSaved(api, 'costAgreements', expectedAgreements);
    expect(screen.getByRole('heading', { name: 'You owe Dana $187.20' })).toBeOnTheScreen();
  });

  it('links to the free payer after naming it on an expense', async () => {
    const { api, user } = await renderRoute('ExpenseForm', { costAgreements });

    await user.press(screen.getByRole('radio', { name: 'Sam' }));
    await user.press(getButton('That’s me'));

    await expectSaved(api, 'costAgreements', expectedAgreements);
  });
});

it('offers no link to a user who is already a payer', async () => {
  await renderRoute('SharedCosts');

  expect(screen.queryByRole('button', { name: 'That’s me' })).toBeNull();
});

describe('a repayment', () => {
  const strings = {
    ...hotel,
    id: 'strings',
    amountCents: 10_000,
    currency: 'EUR',
    payer: 'second',
  };

  async function saveInEuros(user) {
    await user.press(getButton('Currency, USD'));
    await user.press(screen.getByRole('radio', { name: /EUR|Euro/ }));
    await user.press(getButton('Save repayment'));
  }

  it('settles the balance of the chosen currency', async () => {
    const { api, user } = await renderRoute('RepaymentForm', { expenses: [hotel, strings] });

    await saveInEuros(user);

    await expectSaved(api, 'repayments', [
      { fromPayer: 'first', amountCents: 6000, currency: 'EUR' },
    ]);
  });

  it('keeps a typed amount when the currency changes', async () => {
    const { api, user } = await renderRoute('RepaymentForm', { expenses: [hotel, strings] });

    await user.paste(screen.getByLabelText('Amount'), '25');
    await saveInEuros(user);

    await expectSaved(api, 'repayments', [{ amountCents: 2500, currency: 'EUR' }]);
  });

  it('shows the balance that it leaves, counting an edited one once', async () => {
    const repayment = buildRepayment({ amountCents: 5000 });
    const records = { expenses: [hotel], repayments: [repayment] };
    const { user } = await renderRoute('RepaymentForm', records, { repaymentId: repayment.id });

    await user.paste(screen.getByLabelText('Amount'), '100');

    expect(screen.getByText('After this: Sam owes you $87.20')).toBeOnTheScreen();
  });

  it('starts as the one that settles the balance', async () => {
    const { api, user } = await renderRoute('RepaymentForm', { expenses: [hotel] });

    await user.press(getButton('Save repayment'));

    await expectSaved(api, 'repayments', [
      { fromPayer: 'second', toPayer: 'first', amountCents: 18_720 },
    ]);
  });

  it('rejects an amount of 0 on its field', async () => {
    const { user } = await renderRoute('RepaymentForm');

    await user.paste(screen.getByLabelText('Amount'), '0');
    await user.press(getButton('Save repayment'));

    expectError('Enter an amount above 0');
  });

  it('is marked when both payers recorded it', async () => {
    await renderRoute('SharedCosts', { repayments: [buildRepayment(), buildRepayment()] });

    expect(screen.getByText('Recorded twice?')).toBeOnTheScreen();
  });

  it('is deleted after a confirmation', async () => {
    const { api, user } = await renderRoute('SharedCosts', { repayments: [buildRepayment()] });

    await user.press(getButton(/Sam repaid you/));
    await user.press(getButton('Delete repayment'));
    await user.press(getButton('Delete'));

    await expectSaved(api, 'repayments', []);
  });
});

it('shares the statement of the chosen month', async () => {
  const repayments = [buildRepayment({ date: '2027-02-01' })];
  const { services, user } = await renderRoute('SharedCosts', { expenses: [hotel], repayments });

  await user.press(getButton('Share a statement'));
  await user.press(screen.getByRole('radio', { name: 'January 2027' }));

  expect(services.share.shareText).toHaveBeenCalledWith({
    title: 'Shared tennis costs, January 2027',
    message: expect.stringContaining('Including January: Sam owes Dana $187.20'),
  });
});

it('says how deleting a player changes the balance', async () => {
  const { user } = await renderRoute('PlayerForm', { expenses: [hotel] }, { playerId: maya.id });

  await user.press(getButton(/^Delete/));

  expect(screen.getByText(/from “Sam owes you \$187.20” to “Settled up”/)).toBeOnTheScreen();
});
