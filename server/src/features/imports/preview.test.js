import { describe, expect, it } from 'vitest';
import { MAYA, previewSheet } from '../../../test/previewSheet.js';

const previewExpenses = (lines, options) => previewSheet('expenses', lines, options);
const listStatuses = ({ rows }) => rows.map((row) => row.status);

describe('columns', () => {
  it('matches usual names in any order and letter case', async () => {
    const preview = await previewExpenses(['COST ($),what ,Date Paid', '5,Grips,2027-01-23']);
    expect(preview.columnIndexes).toEqual({ amount: 0, note: 1, date: 2 });
  });

  it('lists unknown columns and no rows until they are matched', async () => {
    expect(await previewExpenses(['Ausgaben', 'Tag;Betrag', '2027-01-23;5'])).toMatchObject({
      columns: [
        { header: 'Tag', sample: '2027-01-23' },
        { header: 'Betrag', sample: '5' },
      ],
      rows: [],
    });
  });

  it('matches the headers of a bank statement', async () => {
    const lines = ['Posting Date,Payee,Money out,Money in', '2027-01-23,Inn,5,'];
    const { columnIndexes } = await previewExpenses(lines);
    expect(columnIndexes).toEqual({ date: 0, note: 1, amount: 2, credit: 3 });
  });

  it('finds an unknown header below a preamble that has dates', async () => {
    const lines = ['Periode;1.2.2027 - 28.2.2027', 'Dato;Tekst;Sum kr', '15.02.2027;Klub;45,00'];
    const { columns } = await previewExpenses(lines);
    expect(columns.map((column) => column.header)).toEqual(['Dato', 'Tekst', 'Sum kr']);
  });

  it.each(['Spent', 'Paid', 'Damage'])('takes %s and not its running total', async (header) => {
    const rows = ['2027-01-23,20,20', '2027-01-24,30,50', '2027-01-25,60,110'];
    const { records } = await previewExpenses([`Date,${header},Total`, ...rows]);
    expect(records.map((record) => record.amountCents)).toEqual([2000, 3000, 6000]);
  });

  it('takes a total of price and quantity', async () => {
    const rows = ['2027-01-23,10,1,10', '2027-01-24,10,2,20', '2027-01-25,5,3,15'];
    const { records } = await previewExpenses(['Date,Price,Quantity,Total', ...rows]);
    expect(records.map((record) => record.amountCents)).toEqual([1000, 2000, 1500]);
  });

  it('keeps the first of pasted rows that have no header', async () => {
    const lines = ['2027-01-23\t86,40\tEntry fee\tTournament', '2027-01-24\t5\tFood\t'];
    const { records } = await previewExpenses(lines, { columnIndexes: { date: 0, amount: 1 } });
    expect(records.map((record) => record.amountCents)).toEqual([8640, 500]);
  });
});

describe('rows that are not records', () => {
  it.each([
    'Total,,55',
    ',Grand total:,55',
    '2027-12-31,TOTAL,55',
    '2027-01-31,January total,55',
    '2027-01-31,Total balance,',
    ',,$55',
    'Date,Note,Amount',
  ])('skips %j', async (line) => {
    const preview = await previewExpenses(['Date,Note,Amount', '2027-01-23,Grips,55', line]);
    expect(listStatuses(preview)).toEqual(['new', 'skipped']);
  });

  it.each(['Total Tennis camp', 'Hotel total'])('keeps a dated row for %j', async (note) => {
    const preview = await previewExpenses(['Date,Note,Amount', `2027-01-23,${note},55`]);
    expect(listStatuses(preview)).toEqual(['new']);
  });

  it('reports a row that an unquoted comma has shifted', async () => {
    const { rows } = await previewExpenses(['Date,Amount,Note', '2027-01-23,$1,234.50,Hotel']);
    expect(rows[0]).toMatchObject({ status: 'invalid', issues: [{ code: 'extra_cells' }] });
  });
});

describe('players', () => {
  const leo = { id: 'leo-id', name: 'Léo' };
  const seasonData = { players: [MAYA, leo] };
  const createLines = (name) => ['Player,Date,Amount', `${name},2027-01-23,5`];

  it('gives a row to the player that it names', async () => {
    const { records } = await previewExpenses(createLines('leo'), { seasonData });
    expect(records[0].playerId).toBe(leo.id);
  });

  it('asks whose an unknown name is', async () => {
    const { questions } = await previewExpenses(createLines('Leonardo'), { seasonData });
    expect(questions).toEqual([{ id: 'player:leonardo', example: 'Leonardo', answer: null }]);
  });

  it('skips the rows of a name that the user leaves out', async () => {
    const answers = { 'player:sam': 'skip' };
    expect(listStatuses(await previewExpenses(createLines('Sam'), { answers }))).toEqual([
      'skipped',
    ]);
  });
});

it('asks all of a sheet’s questions at once', async () => {
  const { questions } = await previewExpenses(['Player,Date,Amount', 'Sam,Jan 23,-¥500']);
  expect(questions.map((question) => question.id)).toEqual([
    'negativeAmounts',
    'player:sam',
    'year',
    'currency:¥',
  ]);
});

describe('duplicates', () => {
  const savedExpense = {
    id: 'saved-id',
    playerId: MAYA.id,
    date: '2027-01-23',
    amountCents: 500,
    currency: 'USD',
    category: 'food',
    tournamentId: null,
    note: 'Water',
  };
  const savedTournament = {
    playerId: MAYA.id,
    name: 'Desert Open',
    startDate: '2027-01-23',
    division: 'G14',
  };

  it('marks only as many rows as there are saved records, exact matches first', async () => {
    const lines = ['Date,Amount,Type,Note', '2027-01-23,5,Food,Juice', '2027-01-23,5,Food,Water'];
    const preview = await previewExpenses(lines, { seasonData: { expenses: [savedExpense] } });
    expect(listStatuses(preview)).toEqual(['new', 'duplicate']);
  });

  it('marks an expense that differs only in its note', async () => {
    const lines = ['Date,Amount,Type,Note', '2027-01-23,5,Food,Bottle of water'];
    const preview = await previewExpenses(lines, { seasonData: { expenses: [savedExpense] } });
    expect(listStatuses(preview)).toEqual(['duplicate']);
  });

  it.each([
    ['another category', 'Travel,Water', 'duplicate'],
    ['no note', 'Food,', 'duplicate'],
    ['another note', ',Overgrips', 'new'],
    ['another note in its category', 'Food,Lunch', 'new'],
    ['no note in another category', 'Equipment,', 'new'],
  ])('takes an expense with %s (%j) for %s, and names the match', async (_, cells, status) => {
    const lines = ['Date,Amount,Type,Note', `2027-01-23,5,${cells}`];
    const { rows } = await previewExpenses(lines, { seasonData: { expenses: [savedExpense] } });
    expect(rows).toMatchObject([{ status, match: { recordId: 'saved-id' } }]);
  });

  it('marks a tournament that the sheet lists twice', async () => {
    const lines = ['Name,Date', 'Desert Open,2027-01-23', 'desert open,2027-01-23'];
    expect((await previewSheet('tournaments', lines)).rows).toMatchObject([
      { status: 'new' },
      { status: 'duplicate', match: { rowNumber: 2 } },
    ]);
  });

  it('keeps two equal purchases in one sheet', async () => {
    const preview = await previewExpenses(['Date,Amount', '2027-01-23,5', '2027-01-23,5']);
    expect(listStatuses(preview)).toEqual(['new', 'new']);
  });

  it.each([
    ['DESERT  OPEN,2027-01-23,', 'duplicate'],
    ['Desert Open,2027-01-23,G16', 'new'],
    ['Desert Open,2028-01-23,G14', 'new'],
  ])('takes the tournament %j for %s', async (line, status) => {
    const preview = await previewSheet('tournaments', ['Name,Date,Division', line], {
      seasonData: { tournaments: [savedTournament] },
    });
    expect(listStatuses(preview)).toEqual([status]);
  });
});

it.each([
  ['under a header of notes', 'Expense', ['20,20', '30,50', '60,110'], [2000, 3000, 6000]],
  ['with an opening balance', 'Outlay', ['20,120', '30,150', '60,210'], [2000, 3000, 6000]],
  ['listed newest first', 'Paid', ['60,110', '30,50', '20,20'], [6000, 3000, 2000]],
  ['that are no running total', 'Price', ['20,40', '30,30', '60,120'], [4000, 3000, 12000]],
])('finds the amounts beside a Total column, %s', async (_, header, cells, expectedAmounts) => {
  const lines = [`Date,${header},Total`, ...cells.map((text) => `2027-01-23,${text}`)];
  const { records } = await previewSheet('expenses', lines);
  expect(records.map((record) => record.amountCents)).toEqual(expectedAmounts);
});

it('takes a tournament without a division for a repeat of its row with one', async () => {
  const rowLines = ['', 'G14', 'G16'].map((division) => `Open,2027-01-23,${division}`);
  const { rows } = await previewSheet('tournaments', ['Name,Start,Division', ...rowLines]);
  expect(rows.map((row) => row.status)).toEqual(['duplicate', 'new', 'new']);
});
