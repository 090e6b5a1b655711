import {
  buildMatch,
  buildPlayer,
  buildReminder,
  buildTournament,
} from '../../../dev/jest/builders';
import { HOUR_MS } from '../../../server/src/domain/dates.js';
import { listScheduledRows, listSentRows } from './reminderRows';

const NOW = Date.parse('2027-01-10T12:00:00Z');
const getInstant = (hours) => new Date(NOW + hours * HOUR_MS).toISOString();
const indexById = (records) => Object.fromEntries(records.map((record) => [record.id, record]));
const player = buildPlayer();

function buildRecords({
  deadlineHours,
  isSent = false,
  tournamentFields,
  reminders = [],
  matches = [],
}) {
  const deadlineAt = deadlineHours ? getInstant(deadlineHours) : null;
  const tournament = buildTournament({
    playerId: player.id,
    entryDeadline: deadlineAt,
    ...tournamentFields,
  });
  const sentReminder = buildReminder({
    playerId: player.id,
    tournamentId: tournament.id,
    kind: 'entry_deadline',
    status: 'sent',
    sentAt: getInstant(0),
    deadlineAt,
  });
  return {
    players: indexById([player]),
    tournaments: indexById([tournament]),
    travelItems: {},
    matches: indexById(matches.map((match) => ({ ...match, tournamentId: tournament.id }))),
    reminders: indexById(isSent ? [sentReminder] : reminders),
  };
}

const buildCustom = (fields) => buildReminder({ playerId: player.id, ...fields });

it('lists one row for a deadline whose first reminder has not gone out', () => {
  expect(listScheduledRows(buildRecords({ deadlineHours: 240 }), NOW)).toMatchObject([
    { title: 'Entry reminder', instant: getInstant(168), state: 'scheduled' },
  ]);
});

it('lists one row for two deadlines at one instant', () => {
  const tournamentFields = { withdrawalDeadline: getInstant(240) };

  expect(
    listScheduledRows(buildRecords({ deadlineHours: 240, tournamentFields }), NOW),
  ).toMatchObject([{ title: 'Entry and withdrawal reminder' }]);
});

it('marks a reminder as due until the server has sent it', () => {
  expect(listScheduledRows(buildRecords({ deadlineHours: 48 }), NOW)).toMatchObject([
    { state: 'due' },
  ]);
});

it('lists the final reminder once the first has gone out', () => {
  expect(listScheduledRows(buildRecords({ deadlineHours: 48, isSent: true }), NOW)).toMatchObject([
    { title: 'Final entry reminder', instant: getInstant(24) },
  ]);
});

it('leaves out a final reminder that will be skipped', () => {
  expect(listScheduledRows(buildRecords({ deadlineHours: 30, isSent: true }), NOW)).toEqual([]);
});

it('leaves out a cancelled custom reminder', () => {
  const reminders = [buildCustom({ status: 'cancelled', fireAt: getInstant(5) })];

  expect(listScheduledRows(buildRecords({ reminders }), NOW)).toEqual([]);
});

it('lists sent reminders latest first', () => {
  const reminders = [-5, -1].map((hours) =>
    buildCustom({ status: 'sent', sentAt: getInstant(hours) }),
  );

  expect(listSentRows(buildRecords({ reminders }))).toMatchObject([
    { instant: getInstant(-1) },
    { instant: getInstant(-5) },
  ]);
});

it('lists a timed match an hour before its start', () => {
  const records = buildRecords({
    tournamentFields: { venueTimezone: 'UTC' },
    matches: [buildMatch({ date: '2027-01-10', time: '17:00', round: 'semifinal' })],
  });

  expect(listScheduledRows(records, NOW)).toMatchObject([
    { title: 'Semifinal reminder', instant: getInstant(4) },
  ]);
});

it('does not list a sent change notice as scheduled', () => {
  const fields = { kind: 'tournament_change', status: 'sent', fireAt: getInstant(0) };
  const records = buildRecords({ reminders: [buildCustom({ ...fields, sentAt: getInstant(0) })] });

  expect(listScheduledRows(records, NOW)).toEqual([]);
});
