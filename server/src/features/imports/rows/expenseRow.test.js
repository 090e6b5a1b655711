import { describe, expect, it } from 'vitest';
import { previewSheet } from '../../../../test/previewSheet.js';

/** Previews one row, given as cells by header, on top of a date. */
async function previewRow(cells, options) {
  const row = { Date: '2027-01-23', ...cells };
  const lines = [Object.keys(row).join('\t'), Object.values(row).join('\t')];
  const { rows, questions } = await previewSheet('expenses', lines, options);
  return { ...rows[0], questions };
}

describe('currency', () => {
  it.each([
    [{ Amount: '5' }, 'USD'],
    [{ Amount: '$5' }, 'USD'],
    [{ Amount: '5,00 €' }, 'EUR'],
    [{ Amount: '$5', Currency: 'cad' }, 'CAD'],
    [{ 'Amount (CAD)': '$5' }, 'CAD'],
    [{ 'Cost £': '5' }, 'GBP'],
  ])('reads %j as %s', async (cells, currency) => {
    expect((await previewRow(cells)).record).toMatchObject({ amountCents: 500, currency });
  });

  it('asks which dollar is meant when the family has another currency', async () => {
    const seasonData = { family: { currency: 'EUR' } };
    const { questions } = await previewRow({ Amount: '$5' }, { seasonData });
    expect(questions).toMatchObject([{ id: 'currency:$', answer: null }]);
  });

  it('asks about a Currency cell that it does not know', async () => {
    const answers = { 'currency:Euros': 'EUR' };
    const { record } = await previewRow({ Amount: '5', Currency: 'Euros' }, { answers });
    expect(record.currency).toBe('EUR');
  });
});

describe('"3.000" in a sheet without decimals', () => {
  it('raises a question', async () => {
    const { questions } = await previewRow({ Amount: '3.000' });
    expect(questions).toEqual([{ id: 'dotInAmounts', example: '3.000', answer: null }]);
  });

  it('follows the answer', async () => {
    const answers = { dotInAmounts: 'thousands' };
    expect((await previewRow({ Amount: '3.000' }, { answers })).record.amountCents).toBe(300000);
  });
});

it.each([
  [{ Amount: 5, 'Transaction type': 'CREDIT', Category: 'Hotel' }, 'money_in'],
  [{ Amount: 5, Type: 'Return', Category: 'Hotel' }, 'money_in'],
  [{ Amount: 5, Category: 'Income' }, 'money_in'],
  [{ Amount: '+5.00' }, 'money_in'],
  [{ Amount: 5, Category: 'Payment' }, 'repayment'],
])('skips %j, which is not spending', async (cells, code) => {
  expect(await previewRow(cells)).toMatchObject({ status: 'skipped', issues: [{ code }] });
});

it('does not take the payment method "Credit" for money coming in', async () => {
  expect((await previewRow({ Amount: 5, Method: 'Credit' })).status).toBe('new');
});

it('reads "1.234" as thousands in a sheet with decimal commas', async () => {
  const lines = ['Date;Amount', '2027-01-23;1.234', '2027-01-23;86,40'];
  const { records } = await previewSheet('expenses', lines);
  expect(records.map((record) => record.amountCents)).toEqual([123400, 8640]);
});

describe('category', () => {
  it('maps a parent’s word to a category', async () => {
    expect((await previewRow({ Amount: 5, Type: 'Hotels' })).record.category).toBe('travel');
  });

  it.each([
    ['Restaurants & Bars', 'food'],
    ['Fuel/tolls', 'travel'],
    ['Coach fee', 'coaching'],
    ['Hotel & meals', 'other'],
    ['Bank fee', 'other'],
  ])('maps the compound %j to %s', async (text, category) => {
    expect((await previewRow({ Amount: 5, Type: text })).record.category).toBe(category);
  });

  it('takes the category from the header of the amount column', async () => {
    const { record } = await previewRow({ Hotel: 5 }, { columnIndexes: { date: 0, amount: 1 } });
    expect(record.category).toBe('travel');
  });

  it('takes the category from a note that names one', async () => {
    expect((await previewRow({ Amount: 5, Item: 'Lunch' })).record.category).toBe('food');
  });

  it('keeps an unknown category in the note, with a warning', async () => {
    expect(await previewRow({ Amount: 5, Type: 'Physio' })).toMatchObject({
      record: { category: 'other', note: 'Physio' },
      issues: [{ code: 'unknown_category' }],
    });
  });
});

describe('refund', () => {
  it.each([
    ['yes', 500],
    ['no', 0],
    ['1', 100],
    ['-2', 200],
    ['$ -', 0],
  ])('reads %j as %i cents', async (text, refundCents) => {
    const { record } = await previewRow({ Amount: 5, 'Refunded?': text });
    expect(record.refundCents).toBe(refundCents);
  });

  it('keeps text that is not an amount in the note', async () => {
    expect(await previewRow({ Amount: 5, Refund: 'pending' })).toMatchObject({
      record: { refundCents: 0, note: 'Refund: pending' },
      issues: [{ field: 'refund', code: 'unreadable_cell' }],
    });
  });
});

describe('a sheet with negative amounts', () => {
  const lines = ['Date,Amount', '2027-01-23,-85.00', '2027-01-24,(320.10)', '2027-01-26,85.00'];

  it('raises a question', async () => {
    const { questions } = await previewSheet('expenses', lines);
    expect(questions).toEqual([{ id: 'negativeAmounts', example: '-85.00', answer: null }]);
  });

  it('raises it even when most amounts are positive', async () => {
    const { questions } = await previewSheet('expenses', [
      ...lines,
      '2027-01-27,9',
      '2027-01-28,9',
    ]);
    expect(questions).toMatchObject([{ id: 'negativeAmounts' }]);
  });

  it('has its spending imported, and not its credits', async () => {
    const answers = { negativeAmounts: 'spending' };
    expect((await previewSheet('expenses', lines, { answers })).rows).toMatchObject([
      { record: { amountCents: 8500 } },
      { record: { amountCents: 32010 } },
      { status: 'invalid', issues: [{ code: 'amount_is_credit' }] },
    ]);
  });
});

it.each([
  [{ Amount: '' }, 'amount', 'required'],
  [{ Debit: '', Credit: '5' }, 'credit', 'amount_is_credit'],
  [{ Amount: 'about 50' }, 'amount', 'amount_not_a_number'],
  [{ Amount: '1.234' }, 'amount', 'amount_too_many_decimals'],
  [{ Amount: '(45.00)' }, 'amount', 'amount_not_positive'],
  [{ Amount: '50 per' }, 'amount', 'unknown_currency'],
  [{ Amount: '€5', Currency: 'USD' }, 'amount', 'conflicting_currency'],
  [{ Amount: '5', Refund: '6' }, 'refund', 'exceeds_amount'],
  [{ Amount: '5', Date: '' }, 'date', 'required'],
])('reports the cause for %j', async (cells, field, code) => {
  const answers = { negativeAmounts: 'refunds', dotInAmounts: 'decimals' };
  const row = await previewRow({ ...cells, Note: 'Grips' }, { answers });
  expect(row).toMatchObject({ status: 'invalid', issues: [{ field, code }] });
});

it.each(['Hotel refund', 'Travel reimbursement'])('skips the category %j', async (category) => {
  expect(await previewRow({ Amount: '40', Category: category })).toMatchObject({
    status: 'skipped',
    issues: [{ code: 'money_in' }],
  });
});

it('flags a refund in another currency, and does not subtract it', async () => {
  expect(await previewRow({ Amount: '$40', Refund: '€10' })).toMatchObject({
    record: { refundCents: 0, note: 'Refund: €10' },
    issues: [{ field: 'refund', code: 'unreadable_cell' }],
  });
});

describe('payer and share', () => {
  const agreement = {
    isEnabled: true,
    firstPayerName: 'Dana',
    secondPayerName: 'Sam',
    firstPayerPercent: 60,
  };
  const previewShared = (cells, answers) =>
    previewRow({ Amount: '40', ...cells }, { answers, seasonData: { agreement } });

  it.each([
    [{ 'Paid by': 'sam' }, 'second', 60],
    [{ 'Paid by': 'Dana', 'Payer share': '25%' }, 'first', 25],
    [{ 'Paid by': 'Sam', 'Payer share': '25%' }, 'second', 75],
    [{ 'Paid by': 'Sam', 'Payer’s share (%)': '0' }, 'second', 100],
    [{ 'Paid by': 'Sam', 'Shared?': 'no' }, 'second', null],
    [{ 'Paid by': '' }, null, null],
  ])('reads %j as payer %j and firstPayerPercent %j', async (cells, payer, firstPayerPercent) => {
    expect(await previewShared(cells)).toMatchObject({
      record: { payer, firstPayerPercent },
      issues: [],
    });
  });

  it.each(['25', '101%', '-5%', '33.3%'])('flags the share %j', async (text) => {
    expect(await previewShared({ 'Paid by': 'Sam', 'Payer share': text })).toMatchObject({
      record: { firstPayerPercent: null, note: `Payer share: ${text}` },
      issues: [{ field: 'payerPercent', code: 'unreadable_cell' }],
    });
  });

  it('asks who an unknown payer is', async () => {
    const { questions } = await previewShared({ 'Paid by': 'Dad' });
    expect(questions).toMatchObject([{ id: 'payer:dad', example: 'Dad', answer: null }]);
  });

  it('keeps in the note a name that is neither payer', async () => {
    const { record } = await previewShared({ 'Paid by': 'Gran' }, { 'payer:gran': 'none' });
    expect(record).toMatchObject({ payer: null, note: 'Paid by: Gran' });
  });

  it('takes the answered payer for a sheet without the column', async () => {
    const { record } = await previewShared({}, { payer: 'second' });
    expect(record).toMatchObject({ payer: 'second', firstPayerPercent: 60 });
  });

  it.each([
    ['never on', undefined],
    ['turned off', { ...agreement, isEnabled: false }],
  ])('moves both to the note when shared costs were %s', async (_, savedAgreement) => {
    const cells = { Amount: '40', 'Paid by': 'Sam', 'Payer share': '25%' };
    expect(await previewRow(cells, { seasonData: { agreement: savedAgreement } })).toMatchObject({
      record: { payer: null, note: 'Paid by: Sam · Payer share: 25%' },
      issues: [{ code: 'shared_costs_off' }],
    });
  });
});
