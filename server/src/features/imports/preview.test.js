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
