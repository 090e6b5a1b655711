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
});

describe('a sheet of mostly negative amounts', () => {
  const lines = ['Date,Amount', '2027-01-23,-85.00', '2027-01-24,(320.10)', '2027-01-26,85.00'];

  it('raises a question', async () => {
    const { questions } = await previewSheet('expenses', lines);
    expect(questions).toEqual([{ id: 'negativeAmounts', example: '-85.00', answer: null }]);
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
  [{ Amount: 'about 50' }, 'amount', 'amount_not_a_number'],
  [{ Amount: '1.234' }, 'amount', 'amount_too_many_decimals'],
  [{ Amount: '(45.00)' }, 'amount', 'amount_not_positive'],
  [{ Amount: '50 per' }, 'amount', 'unknown_currency'],
  [{ Amount: '€5', Currency: 'USD' }, 'amount', 'conflicting_currency'],
  [{ Amount: '5', Refund: '6' }, 'refund', 'exceeds_amount'],
  [{ Amount: '5', Date: '' }, 'date', 'required'],
])('reports the cause for %j', async (cells, field, code) => {
  const answers = { negativeAmounts: 'refunds' };
  const row = await previewRow({ ...cells, Note: 'Grips' }, { answers });
  expect(row).toMatchObject({ status: 'invalid', issues: [{ field, code }] });
});
