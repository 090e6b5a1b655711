import { parse } from 'csv-parse/sync';
import { beforeEach, expect, it } from 'vitest';
import {
  buildCostAgreement,
  buildExpense,
  buildPlayer,
  buildTournament,
} from '../../../test/builders.js';
import { createImporter } from '../../../test/spreadsheets.js';
import { useTestServer } from '../../../test/useTestServer.js';
import { addDays } from '../../domain/dates.js';

const EXPENSES = { collection: 'expenses', season: 2027 };

const server = useTestServer();
let importer;

beforeEach(async () => {
  importer = await createImporter(server);
});

function createExpense(fields) {
  const expense = buildExpense({ playerId: importer.player.id, date: '2027-01-23', ...fields });
  return importer.owner.create('/v1/expenses', expense);
}

function createTournament(fields) {
  const tournament = buildTournament({ playerId: importer.player.id, ...fields });
  return importer.owner.create('/v1/tournaments', tournament);
}

async function exportRows(request) {
  return parse(await importer.exportCsv(request), { bom: true, columns: true });
}

it('starts with the BOM that Excel needs to read accents', async () => {
  await createExpense({ note: 'Café' });
  expect((await importer.exportCsv(EXPENSES)).toString()).toMatch(/^\ufeffPlayer,.*\r\n.*Café/);
});

it('writes every record of a season that spans several pages once, in date order', async () => {
  const dates = Array.from({ length: 81 }, (_, index) => addDays('2027-01-01', index));
  const lines = ['Date,Amount,Note', ...dates.toReversed().map((date) => `${date},5,Café`)];
  await importer.importRows(lines.join('\n'), { collection: 'expenses' });
  expect((await exportRows(EXPENSES)).map((row) => row.Date)).toEqual(dates);
});

it.each(['=SUM(A1)', '+1 night', '-20% off', '@club'])(
  'keeps the note %j as text',
  async (note) => {
    await createExpense({ note });
    expect((await exportRows(EXPENSES))[0].Note).toBe(`'${note}`);
  },
);

it('writes a negative longitude as a number', async () => {
  await createTournament({ lat: 32.2, lng: -110.9 });
  const [row] = await exportRows({ collection: 'tournaments', season: 2027 });
  expect(row.Longitude).toBe('-110.9');
});

it('writes a deadline in the tournament’s zone', async () => {
  await createTournament({ timezone: 'America/New_York', entryDeadline: '2027-01-14T16:59:00Z' });
  const [row] = await exportRows({ collection: 'tournaments', season: 2027 });
  expect(row['Entry deadline']).toBe('2027-01-14 11:59');
});

it('writes semicolons and decimal commas on request', async () => {
  await createExpense({ amountCents: 8640 });
  const csv = await importer.exportCsv({ ...EXPENSES, hasDecimalComma: true });
  expect(csv.toString()).toContain(';86,40;');
});

it('puts a December fee in the season of its January tournament', async () => {
  const tournament = await createTournament({});
  await createExpense({ date: '2026-12-15', tournamentId: tournament.id, note: 'Entry' });
  await createExpense({ date: '2026-12-15', note: 'Lesson' });
  expect(await exportRows(EXPENSES)).toMatchObject([{ Note: 'Entry' }]);
});

it('writes only the requested player’s records', async () => {
  const leo = await importer.owner.create('/v1/players', buildPlayer({ name: 'Leo' }));
  await createExpense({});
  await createExpense({ playerId: leo.id });
  expect(await exportRows({ ...EXPENSES, playerId: leo.id })).toMatchObject([{ Player: 'Leo' }]);
});

it('writes the payer’s name and that payer’s own share', async () => {
  await importer.owner.create('/v1/cost-agreements', buildCostAgreement());
  await createExpense({ payer: 'second', firstPayerPercent: 60 });
  expect(await exportRows(EXPENSES)).toMatchObject([{ 'Paid by': 'Sam', 'Payer share': '40%' }]);
});

it('writes no payer column for a family that never shared costs', async () => {
  await createExpense({});
  expect((await exportRows(EXPENSES))[0]).not.toHaveProperty('Paid by');
});

it('writes nothing of another family', async () => {
  await createExpense({});
  const otherOwner = await server.signIn();
  const { body } = await otherOwner.post('/v1/exports', {
    ...EXPENSES,
    playerId: importer.player.id,
  });
  expect(body.code).toBe('nothing_to_export');
});

it('is refused to a view-only member', async () => {
  const member = await server.addMember(importer.owner);
  expect((await member.post('/v1/exports', EXPENSES)).status).toBe(403);
});
