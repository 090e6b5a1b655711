import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { buildCostAgreement, buildPlayer } from '../../../test/builders.js';
import { createImporter } from '../../../test/spreadsheets.js';
import { useTestServer } from '../../../test/useTestServer.js';
import { addDays } from '../../domain/dates.js';
import { MAX_AMOUNT_CENTS } from '../../domain/money.js';

const SEED = 20270110;
const RUN_COUNT = 25;
const TIMEOUT_MS = 180_000;
const SEASON = 2027;
const PLAYER_NAMES = ['Maya', '=Léo; Jr.'];
const PAYER_NAMES = ['Dana', '@Sam, Sr.'];
const LINE_FRAGMENTS = [
  ...['Open', 'Total', 'TBD', 'Date', 'São Paulo', '東京', '🎾', '1/2/27', '86,40'],
  ...' ,;"\'=+-@\\',
];

const server = useTestServer();

const createText = (fragments) =>
  fc.string({ unit: fc.constantFrom(...fragments), maxLength: 6 }).map((text) => text.trim());
const line = createText(LINE_FRAGMENTS);
const paragraph = createText([...LINE_FRAGMENTS, '\n', '\r\n', '\t']);
const seasonDate = fc.nat(364).map((dayCount) => addDays(`${SEASON}-01-01`, dayCount));
const playerIndex = fc.nat(PLAYER_NAMES.length - 1);
const createDegrees = (max) => fc.integer({ min: -max * 1e7, max: max * 1e7 }).map((n) => n / 1e7);

// The last two are the same wall-clock time in New York, where daylight saving ends between them.
const deadline = fc.oneof(
  fc.nat(500_000).map((minutes) => new Date(Date.UTC(2026, 0, 1, 0, minutes)).toISOString()),
  fc.constantFrom(
    null,
    '2026-12-01T10:00:07.250Z',
    '2026-11-01T05:30:00.000Z',
    '2026-11-01T06:30:00.000Z',
  ),
);

const tournament = fc
  .record({
    playerIndex,
    name: fc.oneof(fc.constant('Open'), line.filter(Boolean)),
    startDate: seasonDate,
    dayCount: fc.nat(9),
    city: line,
    venueName: line,
    address: paragraph,
    division: line,
    notes: paragraph,
    status: fc.constantFrom('planned', 'entered', 'withdrawn', 'completed'),
    isAlternate: fc.boolean(),
    timezone: fc.constantFrom('UTC', 'America/New_York', 'Asia/Kolkata', 'Pacific/Auckland'),
    entryDeadline: deadline,
    withdrawalDeadline: deadline,
    sourceUrl: fc.constantFrom('', 'https://playtennis.usta.com/t?id=1,2;3'),
    venueTimezone: fc.constantFrom(null, 'America/Phoenix', 'Europe/Lisbon'),
    chaperoneName: fc.constantFrom('', 'Sam', '=Zoë, "Gran"'),
    circuitAndLevel: fc.constantFrom(
      [null, ''],
      [null, 'Grade 3'],
      ['usta', 'L4'],
      ['usta', ''],
      ['itf', 'J60'],
      ['utr', '3-5'],
      ['other', 'Level 4'],
    ),
    pin: fc.option(fc.record({ lat: createDegrees(90), lng: createDegrees(180) })),
  })
  .map(({ dayCount, pin, circuitAndLevel: [circuit, level], ...fields }) => ({
    ...fields,
    ...pin,
    circuit,
    level,
    endDate: addDays(fields.startDate, dayCount),
  }));

const expense = fc
  .record({
    playerIndex,
    tournamentIndex: fc.option(fc.nat(), { freq: 2 }),
    date: seasonDate,
    amountCents: fc.integer({ min: 1, max: MAX_AMOUNT_CENTS }),
    refundShare: fc.constantFrom(0, 0.3, 1),
    currency: fc.constantFrom('USD', 'EUR', 'JPY', 'CAD'),
    category: fc.constantFrom('entry_fee', 'travel', 'equipment', 'coaching', 'food', 'other'),
    note: paragraph,
    payer: fc.constantFrom(null, 'first', 'second'),
    firstPayerPercent: fc.option(fc.nat(100)),
    isSplit: fc.boolean(),
  })
  .map(({ refundShare, ...fields }) => ({
    ...fields,
    firstPayerPercent: fields.payer && fields.firstPayerPercent,
    refundCents: Math.floor(fields.amountCents * refundShare),
  }));

const isSameEntry = (first, second) =>
  first.name === second.name &&
  first.startDate === second.startDate &&
  (first.division === second.division || !first.division || !second.division);

const season = fc.record({
  tournaments: fc.uniqueArray(tournament, {
    minLength: 1,
    maxLength: 6,
    comparator: isSameEntry,
  }),
  expenses: fc.array(expense, { minLength: 1, maxLength: 10 }),
  hasDecimalComma: fc.boolean(),
});

async function createEmptyFamily() {
  const family = await createImporter(server, { name: PLAYER_NAMES[0] });
  const sibling = await family.owner.create('/v1/players', buildPlayer({ name: PLAYER_NAMES[1] }));
  const [firstPayerName, secondPayerName] = PAYER_NAMES;
  const agreement = buildCostAgreement({ firstPayerName, secondPayerName });
  await family.owner.create('/v1/cost-agreements', agreement);
  return { ...family, playerIds: [family.player.id, sibling.id] };
}

async function saveSeason({ owner, playerIds }, { tournaments, expenses }) {
  const createRecord = (path, { playerIndex: index, ...fields }) =>
    owner.create(path, { id: randomUUID(), playerId: playerIds[index], ...fields });
  const saved = await Promise.all(tournaments.map((t) => createRecord('/v1/tournaments', t)));
  for (const { tournamentIndex, isSplit, ...fields } of expenses) {
    const parent = tournamentIndex === null ? null : saved[tournamentIndex % saved.length];
    // Paid a month ahead, which for a January tournament is the year before its season.
    const link = parent && {
      tournamentId: parent.id,
      playerId: parent.playerId,
      date: addDays(parent.startDate, -30),
    };
    const splitId = isSplit && !parent ? randomUUID() : null;
    await createRecord('/v1/expenses', { ...fields, ...link, splitId });
    if (splitId) {
      await createRecord('/v1/expenses', {
        ...fields,
        playerIndex: 1 - fields.playerIndex,
        splitId,
      });
    }
  }
}

/** The family's records with IDs replaced by what they refer to, in a fixed order. */
async function describeFamily({ list, playerIds }) {
  const describeRecord = ({ id, playerId, tournamentId, splitId, ...fields }) =>
    JSON.stringify({ ...fields, playerIndex: playerIds.indexOf(playerId) });
  const tournaments = new Map(
    (await list('tournaments')).map((record) => [record.id, describeRecord(record)]),
  );
  const savedExpenses = await list('expenses');
  const describeShares = ({ splitId }) =>
    savedExpenses
      .filter((share) => splitId && share.splitId === splitId)
      .map(describeRecord)
      .sort();
  const expenses = savedExpenses.map((record) =>
    [describeRecord(record), tournaments.get(record.tournamentId), describeShares(record)].join(),
  );
  return { tournaments: [...tournaments.values()].sort(), expenses: expenses.sort() };
}

it(
  'gives an empty family the same records when it imports an export',
  { timeout: TIMEOUT_MS },
  () =>
    fc.assert(
      fc.asyncProperty(season, async ({ hasDecimalComma, ...records }) => {
        const [source, target] = [await createEmptyFamily(), await createEmptyFamily()];
        await saveSeason(source, records);

        for (const collection of ['tournaments', 'expenses']) {
          const csv = await source.exportCsv({ collection, season: SEASON, hasDecimalComma });
          await target.importRows(csv, { collection });
        }

        expect(await describeFamily(target)).toEqual(await describeFamily(source));
      }),
      { seed: SEED, numRuns: RUN_COUNT, endOnFailure: true },
    ),
);
