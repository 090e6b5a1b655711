const { buildFormWrites } = require('../../src/forms/recordFormRules');
const {
  buildCreate,
  buildDelete,
  buildUpdate,
  generateId,
  selectAccount,
  selectCollection,
  selectRecord,
  selectRejectedRecord,
} = require('../../src/store');
const { buildExpenseEdits, buildSharedCostEdits } = require('./moneyEdits');

const ALLERGIES = ['peanut', 'milk', 'egg', 'soy'];
const MAX_PLAYER_COUNT = 4;

function buildPlayerEdits({ random, text, records }) {
  const player = random.pickItem(records.players);
  const create = buildCreate('players', {
    id: generateId(),
    name: text,
    birthDate: '2012-06-01',
    playStyle: 'baseline',
    hand: 'right',
    allergies: [],
  });
  if (!player) {
    return [create];
  }
  const isFamilyFull = records.players.length >= MAX_PLAYER_COUNT;
  const shouldDelete = isFamilyFull && random.nextBoolean(0.2);
  return [
    ...(isFamilyFull ? [] : [create]),
    buildUpdate('players', player.id, { addAllergies: [random.pickItem(ALLERGIES)] }),
    shouldDelete
      ? buildDelete('players', player.id)
      : buildUpdate('players', player.id, { removeAllergies: [random.pickItem(ALLERGIES)] }),
  ];
}

function buildTournamentEdits({ random, text, records }) {
  const player = random.pickItem(records.players);
  const tournament = random.pickItem(records.tournaments);
  const latestTournament = records.tournaments.at(-1);
  const id = generateId();
  const item = { id: generateId(), tournamentId: id, category: 'travel', label: text, done: false };
  return [
    player &&
      buildCreate('tournaments', {
        id,
        playerId: player.id,
        name: text,
        startDate: '2027-03-10',
        // An end before the start is rejected, with the writes that depend on it.
        endDate: random.nextBoolean(0.1) ? '2027-03-09' : '2027-03-12',
        checklistItems: [item],
      }),
    tournament && buildUpdate('tournaments', tournament.id, { name: text }),
    tournament && buildUpdate('tournaments', tournament.id, { notes: text }),
    // A start after the end is rejected, and later notes compete with the rejected ones.
    latestTournament &&
      buildUpdate('tournaments', latestTournament.id, {
        ...(random.nextBoolean(0.5) && { startDate: '2027-03-13' }),
        notes: text,
      }),
    tournament && random.nextBoolean(0.5) && buildDelete('tournaments', tournament.id),
  ];
}

function buildChildEdits({ random, text, records }) {
  const tournament = records.tournaments.at(-1);
  const item = random.pickItem(records.checklistItems);
  const match = random.pickItem(records.matches);
  const sets = [{ playerScore: 6, opponentScore: random.nextInteger(5), isMatchTiebreak: false }];
  // A loss contradicts the set, and is rejected.
  const result = { isWin: random.nextBoolean(0.9), ending: 'played_out', sets };
  return [
    tournament &&
      buildCreate('matches', {
        id: generateId(),
        tournamentId: tournament.id,
        event: 'singles',
        date: '2027-03-10',
        time: '09:00',
      }),
    match && buildUpdate('matches', match.id, random.pickItem([{ result }, { notes: text }])),
    match && random.nextBoolean(0.5) && buildDelete('matches', match.id),
    item && buildUpdate('checklistItems', item.id, { done: !item.done }),
  ];
}

const EDIT_BUILDERS = [
  buildPlayerEdits,
  buildTournamentEdits,
  buildChildEdits,
  buildExpenseEdits,
  buildSharedCostEdits,
];

const EDITED_COLLECTIONS = [
  'players',
  'tournaments',
  'checklistItems',
  'matches',
  'expenses',
  'costAgreements',
  'repayments',
];

/** Returns the writes of a random edit of what `device` shows. `text` is unique to the edit. */
function buildRandomWrites(device, random, text) {
  const mapCollections = (getValue) =>
    Object.fromEntries(EDITED_COLLECTIONS.map((name) => [name, getValue(name)]));
  const collections = mapCollections((name) => device.select(selectCollection, name));
  const records = mapCollections((name) => Object.values(collections[name]));
  const familyId = device.select(selectAccount).family.id;
  const edits = EDIT_BUILDERS.flatMap((buildEdits) =>
    buildEdits({ random, text, collections, records, familyId }),
  );
  return [random.pickItem(edits.filter(Boolean))].flat();
}

/** Returns what the tournament form saves when the user reopens `write` and corrects its dates. */
function buildRepairWrites(device, write) {
  const toValues = ({ name, notes, startDate, endDate }) => ({ name, notes, startDate, endDate });
  const savedRecord = device.select(selectRecord, 'tournaments', write.id);
  const values = toValues(device.select(selectRejectedRecord, write.key));
  return buildFormWrites(
    { ...values, startDate: '2027-03-10', endDate: '2027-03-12' },
    { id: write.id, isNew: !savedRecord, savedRecord, rejectedFields: write.fields },
    { collection: 'tournaments', toValues, toFields: (fields) => fields },
  );
}

module.exports = { EDITED_COLLECTIONS, buildRandomWrites, buildRepairWrites };
