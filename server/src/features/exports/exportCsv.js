import { stringify } from 'csv-stringify/sync';
import { DateTime } from 'luxon';
import { capitalize } from '../../domain/capitalize.js';
import { getZone } from '../../timezones.js';
import { CIRCUIT_LABELS } from '../../domain/circuits.js';
import { formatPlainAmount } from '../../domain/money.js';
import { getPayerName, getPayerPercent } from '../../domain/sharedCosts.js';
import { escapeFormula } from './formulaEscaping.js';

const WALL_CLOCK_FORMAT = 'yyyy-MM-dd HH:mm';

const formatKeyword = (keyword) => capitalize(keyword.replace('_', ' '));

/** Wall-clock time in `zone`, or ISO 8601 where that would lose seconds or a repeated DST hour. */
function formatDeadline(instant, zone) {
  if (!instant) {
    return '';
  }
  const deadline = DateTime.fromISO(instant, { zone: getZone(zone) });
  const isExact =
    deadline.equals(deadline.startOf('minute')) && deadline.getPossibleOffsets().length === 1;
  return isExact ? deadline.toFormat(WALL_CLOCK_FORMAT) : deadline.toISO();
}

// The headers are names that the import matches; see imports/columns.js.
function buildTournamentCells(tournament, { playerName, formatNumber }) {
  return {
    Player: playerName,
    Tournament: tournament.name,
    'Start date': tournament.startDate,
    'End date': tournament.endDate,
    City: tournament.city,
    Venue: tournament.venueName,
    Address: tournament.address,
    Division: tournament.division,
    Circuit: CIRCUIT_LABELS[tournament.circuit] ?? '',
    Level: tournament.level,
    'Going with': tournament.chaperoneName,
    Status: formatKeyword(tournament.status),
    Alternate: tournament.isAlternate ? 'Yes' : '',
    'Entry deadline': formatDeadline(tournament.entryDeadline, tournament.timezone),
    'Withdrawal deadline': formatDeadline(tournament.withdrawalDeadline, tournament.timezone),
    'Time zone': tournament.timezone,
    'Venue time zone': tournament.venueTimezone ?? '',
    Notes: tournament.notes,
    Link: tournament.sourceUrl,
    Latitude: formatNumber(String(tournament.lat ?? '')),
    Longitude: formatNumber(String(tournament.lng ?? '')),
  };
}

function buildSharingCells(expense, agreement) {
  const { payer, firstPayerPercent } = expense;
  const share = firstPayerPercent === null ? 'Not shared' : `${getPayerPercent(expense, payer)}%`;
  return {
    'Paid by': payer ? getPayerName(agreement, payer) : '',
    'Payer share': payer ? share : '',
  };
}

function buildExpenseCells(expense, { playerName, tournament, agreement, formatNumber }) {
  return {
    Player: playerName,
    Date: expense.date,
    Category: formatKeyword(expense.category),
    Amount: formatNumber(formatPlainAmount(expense.amountCents)),
    Refund: formatNumber(formatPlainAmount(expense.refundCents)),
    'Net cost': formatNumber(formatPlainAmount(expense.amountCents - expense.refundCents)),
    Currency: expense.currency,
    Note: expense.note,
    Tournament: tournament?.name ?? '',
    'Tournament start': tournament?.startDate ?? '',
    'Tournament division': tournament?.division ?? '',
    ...(agreement && buildSharingCells(expense, agreement)),
    'Split ID': expense.splitId ?? '',
  };
}

const CELL_BUILDERS = { tournaments: buildTournamentCells, expenses: buildExpenseCells };

/** Players who share a name are numbered, so that an import can tell their rows apart. */
function getPlayerNamesById(players) {
  return new Map(
    players.map((player) => {
      const sameNamePlayers = players.filter(({ name }) => name === player.name);
      const suffix = sameNamePlayers.length > 1 ? ` (${sameNamePlayers.indexOf(player) + 1})` : '';
      return [player.id, player.name + suffix];
    }),
  );
}

/**
 * Returns a function from records to CSV text. The header has a BOM, without which Excel misreads
 * UTF-8. Where the decimal separator is a comma, Excel expects semicolons between fields.
 */
export function createCsvFormatter(
  { players, tournaments, agreement },
  { collection, hasDecimalComma },
) {
  const playerNamesById = getPlayerNamesById(players);
  const tournamentsById = new Map(tournaments.map((tournament) => [tournament.id, tournament]));
  // A number is wrapped so that it is not escaped: "-117.2" is not a formula.
  const formatNumber = (text) => ({ numeral: hasDecimalComma ? text.replace('.', ',') : text });
  const buildRow = (record) =>
    CELL_BUILDERS[collection](record, {
      playerName: playerNamesById.get(record.playerId),
      tournament: tournamentsById.get(record.tournamentId),
      agreement,
      formatNumber,
    });
  const options = {
    delimiter: hasDecimalComma ? ';' : ',',
    record_delimiter: 'windows',
    quoted_match: /[;\t\r\n]|,\D/,
    cast: { string: escapeFormula, object: ({ numeral }) => numeral },
  };
  return (records, { hasHeader }) =>
    stringify(records.map(buildRow), { ...options, bom: hasHeader, header: hasHeader });
}
