import { beforeEach, expect, it } from 'vitest';
import { buildCostAgreement } from '../../../../test/builders.js';
import { createImporter } from '../../../../test/spreadsheets.js';
import { useTestServer } from '../../../../test/useTestServer.js';

const SHEET = [
  'Tournament,Start,Entry deadline,Status,Fee',
  'Desert Open,2027-01-23,2027-01-14 23:59 ET,Entered,$65.50',
  'Lisbon Cup,2027-03-06,,Planned,€40',
  'Club Day,2027-04-03,,Entered,0',
].join('\n');

const server = useTestServer();
let importer;

beforeEach(async () => {
  importer = await createImporter(server);
});

function importSheet(answers, options) {
  return importer.importRows(SHEET, { collection: 'tournaments', answers, ...options });
}

async function getTournament(name) {
  return (await importer.list('tournaments')).find((tournament) => tournament.name === name);
}

async function listAmounts() {
  return (await importer.list('expenses')).map((expense) => expense.amountCents).sort();
}

it('asks before it logs fees', async () => {
  const { questions } = await importer.getPreview(SHEET, { collection: 'tournaments' });
  expect(questions).toMatchObject([{ id: 'entryFees', answer: null }]);
});

it.each([
  ['all', [4000, 6550]],
  ['entered', [6550]],
  ['none', []],
])('logs the fees of the answer %j', async (entryFees, expectedAmounts) => {
  await importSheet({ entryFees });
  expect(await listAmounts()).toEqual(expectedAmounts);
});

it('logs a fee on its tournament, dated at the entry deadline', async () => {
  await importSheet({ entryFees: 'entered' });
  const { id: tournamentId } = await getTournament('Desert Open');
  expect(await importer.list('expenses')).toMatchObject([
    { tournamentId, category: 'entry_fee', date: '2027-01-14', currency: 'USD' },
  ]);
});

it('keeps a fee that is not logged in the tournament’s notes', async () => {
  await importSheet({ entryFees: 'entered' });
  expect((await getTournament('Lisbon Cup')).notes).toBe('Fee: €40');
});

it('logs no fee for a row that is left out', async () => {
  await importSheet({ entryFees: 'all' }, { toggledRowNumbers: [2] });
  expect(await importer.list('expenses')).toMatchObject([{ amountCents: 4000, currency: 'EUR' }]);
});

it('logs no fee again, even when duplicates are imported', async () => {
  await importSheet({ entryFees: 'all' });
  await importSheet({ entryFees: 'all' }, { shouldSaveDuplicates: true });
  expect(await listAmounts()).toEqual([4000, 6550]);
});

it('logs no fee again after its tournament was deleted', async () => {
  await importSheet({ entryFees: 'all' });
  const { id } = await getTournament('Desert Open');
  await importer.owner.delete(`/v1/tournaments/${id}`).expect(204);
  await importSheet({ entryFees: 'all' });
  expect(await listAmounts()).toEqual([4000, 6550]);
});

it('finds the fee again in an expense sheet that dates it differently', async () => {
  await importSheet({ entryFees: 'entered' });
  const text = 'Date,Amount,Category,Tournament\n2027-01-02,65.50,Entry,Desert Open';
  expect(await importer.importRows(text, { collection: 'expenses' })).toEqual({ savedCount: 0 });
});

it('gives the fees the answered payer', async () => {
  await importer.owner.create('/v1/cost-agreements', buildCostAgreement());
  await importSheet({ entryFees: 'entered', payer: 'second' });
  expect(await importer.list('expenses')).toMatchObject([
    { payer: 'second', firstPayerPercent: 60 },
  ]);
});
