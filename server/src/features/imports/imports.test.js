import { beforeEach, describe, expect, it } from 'vitest';
import { buildTournament } from '../../../test/builders.js';
import { createImporter } from '../../../test/spreadsheets.js';
import { useTestServer } from '../../../test/useTestServer.js';

const TOURNAMENTS = { collection: 'tournaments' };
const EXPENSES = { collection: 'expenses' };
const TOURNAMENT_ROWS = [
  'Tournament,Start,Entry deadline',
  'Harvest Open,2026-11-07,2026-10-30 11:59 ET',
  'Desert Open,2027-01-23,2027-01-20 11:59 ET',
].join('\n');
const EXPENSE_ROWS = 'Date\tAmount\n2027-01-02\t50\n2027-01-03\tfree\n2027-01-04\t30';

const server = useTestServer();
let importer;

beforeEach(async () => {
  importer = await createImporter(server);
});

describe('preview', () => {
  it('saves nothing', async () => {
    await importer.getPreview(Buffer.from(TOURNAMENT_ROWS), TOURNAMENTS);
    expect(await importer.list('tournaments')).toEqual([]);
  });

  it.each([
    ['file', Buffer.alloc(2 * 1024 * 1024 + 1, 'a')],
    ['paste', 'a'.repeat(2 * 1024 * 1024 + 1)],
  ])('rejects a %s over 2 MB', async (_, source) => {
    const { status, body } = await importer.requestPreview(source, EXPENSES);
    expect({ status, code: body.code }).toEqual({ status: 413, code: 'file_too_large' });
  });

  it('is refused to a view-only member', async () => {
    const member = await server.addMember(importer.owner);
    expect((await importer.requestPreview(EXPENSE_ROWS, EXPENSES, member)).status).toBe(403);
  });

  it('does not find another family’s player', async () => {
    const otherOwner = await server.signIn();
    expect((await importer.requestPreview(EXPENSE_ROWS, EXPENSES, otherOwner)).status).toBe(404);
  });

  it('rejects an answer that is not valid', async () => {
    const options = { ...EXPENSES, answers: { timezone: 'Mars/Olympus' } };
    expect((await importer.requestPreview(EXPENSE_ROWS, options)).status).toBe(422);
  });
});

describe('concurrent previews', () => {
  it('keeps the problem of a file that a worker rejects', async () => {
    const { status, body } = await importer.requestPreview('Date,Amount\n"2027', EXPENSES);
    expect({ status, ...body }).toMatchObject({ status: 422, errors: [{ field: 'rows.2' }] });
  });

  it('answers another family while one family’s previews are pending', async () => {
    const otherImporter = await createImporter(server);
    const text = ['Date,Amount', ...Array(500).fill('2027-01-23,5')].join('\n');
    const finishOrder = [];
    const pending = Array.from({ length: 10 }, () =>
      importer.getPreview(text, EXPENSES).then(() => finishOrder.push('busy')),
    );
    await Promise.race(pending);
    await otherImporter.getPreview(EXPENSE_ROWS, EXPENSES).then(() => finishOrder.push('other'));
    await Promise.all(pending);
    expect(finishOrder.at(-1)).toBe('busy');
  });
});

describe('confirmation', () => {
  it('saves the rows that the user toggled on and not those toggled off', async () => {
    const text = 'Date,Amount,Type\n2027-01-02,50,Food\n2027-01-03,30,Payment\n2027-01-04,x,Food';
    await importer.importRows(text, { ...EXPENSES, toggledRowNumbers: [2, 3, 4] });
    expect(await importer.list('expenses')).toMatchObject([{ amountCents: 3000 }]);
  });

  it('does not save an expense again after its category was corrected', async () => {
    const text = 'Date,Amount,Type\n2027-01-02,50,Food';
    await importer.importRows(text, EXPENSES);
    const [{ id }] = await importer.list('expenses');
    await importer.owner.patch(`/v1/expenses/${id}`, { category: 'travel' }).expect(200);
    expect(await importer.importRows(text, EXPENSES)).toEqual({ savedCount: 0 });
  });

  it('saves the previewed records and leaves invalid rows out', async () => {
    const { rows } = await importer.getPreview(EXPENSE_ROWS, EXPENSES);
    await importer.importRows(EXPENSE_ROWS, EXPENSES);
    const expenses = await importer.list('expenses');
    expenses.sort((first, second) => first.date.localeCompare(second.date));
    expect(expenses).toMatchObject([rows[0].record, rows[2].record]);
  });

  it('gives each tournament the default checklist', async () => {
    await importer.importRows(TOURNAMENT_ROWS, TOURNAMENTS);
    expect(await importer.list('checklist-items')).toHaveLength(22);
  });

  it('schedules reminders for open deadlines only', async () => {
    await importer.importRows(TOURNAMENT_ROWS, TOURNAMENTS);
    const deadlines = (await importer.list('reminders')).map((reminder) => reminder.deadlineAt);
    expect(new Set(deadlines)).toEqual(new Set(['2027-01-20T16:59:00.000Z']));
  });

  it('saves once when the request is retried at the same time', async () => {
    const { previewHash } = await importer.getPreview(EXPENSE_ROWS, EXPENSES);
    const sendRequest = () =>
      importer
        .requestImport(EXPENSE_ROWS, { ...EXPENSES, previewHash })
        .set('Idempotency-Key', 'k');
    const responses = await Promise.all([sendRequest(), sendRequest()]);
    expect(responses.map(({ status }) => status).sort()).toEqual([201, 204]);
    expect(await importer.list('expenses')).toHaveLength(2);
  });

  it('leaves duplicates out', async () => {
    await importer.importRows(EXPENSE_ROWS, EXPENSES);
    expect(await importer.importRows(EXPENSE_ROWS, EXPENSES)).toEqual({ savedCount: 0 });
  });

  it('saves duplicates on request', async () => {
    await importer.importRows(EXPENSE_ROWS, EXPENSES);
    const options = { ...EXPENSES, shouldSaveDuplicates: true };
    expect(await importer.importRows(EXPENSE_ROWS, options)).toEqual({ savedCount: 2 });
  });

  it('saves nothing when the rows have changed since the preview', async () => {
    const { previewHash } = await importer.getPreview(TOURNAMENT_ROWS, TOURNAMENTS);
    const tournament = buildTournament({ playerId: importer.player.id, name: 'Desert Open' });
    await importer.owner.create('/v1/tournaments', tournament);
    const { body } = await importer.requestImport(TOURNAMENT_ROWS, { ...TOURNAMENTS, previewHash });
    expect(body.code).toBe('preview_outdated');
    expect(await importer.list('tournaments')).toHaveLength(1);
  });

  it('saves nothing when the rows exceed the family’s limit', async () => {
    const lines = Array.from({ length: 2001 }, (_, index) => `Open ${index},2027-01-23`);
    const text = ['Tournament,Start', ...lines].join('\n');
    const { previewHash } = await importer.getPreview(text, TOURNAMENTS);
    const { body } = await importer.requestImport(text, { ...TOURNAMENTS, previewHash });
    expect(body).toMatchObject({ code: 'limit_exceeded', limit: 2000 });
    expect(await importer.list('tournaments')).toEqual([]);
  });
});

it('imports the files that release 1.0.0 exported', async () => {
  const tournamentLines = [
    '\ufeffPlayer,Tournament,Start date,End date,City,Venue,Address,Division,Status,Alternate,Entry deadline,Withdrawal deadline,Time zone,Notes,Link,Latitude,Longitude',
    'Maya,Desert Open,2027-01-23,2027-01-25,Tucson,,,Girls 14,Entered,Yes,2027-01-14 11:59,,America/New_York,,,32.2,-110.9',
  ];
  const expenseLines = [
    '\ufeffPlayer,Date,Category,Amount,Refund,Net cost,Currency,Note,Tournament,Tournament start,Tournament division',
    'Maya,2026-12-15,Entry fee,86.40,10.00,76.40,USD,,Desert Open,2027-01-23,Girls 14',
  ];
  await importer.importRows(Buffer.from(tournamentLines.join('\r\n')), TOURNAMENTS);
  await importer.importRows(Buffer.from(expenseLines.join('\r\n')), EXPENSES);
  const [tournament] = await importer.list('tournaments');
  expect(tournament).toMatchObject({ entryDeadline: '2027-01-14T16:59:00.000Z', circuit: null });
  expect(await importer.list('expenses')).toMatchObject([
    { tournamentId: tournament.id, amountCents: 8640, refundCents: 1000, payer: null },
  ]);
});
