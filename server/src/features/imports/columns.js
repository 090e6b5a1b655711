import { max } from 'd3-array';
import { parseAmount } from '../../domain/money.js';
import { findHeaderCurrencyLabel } from './cells/amounts.js';
import { getCellText, toMatchKey } from './cells/text.js';
import { HEADER_SEARCH_ROW_COUNT, MAX_COLUMN_COUNT } from './sheets/limits.js';

const PLAYER_HEADERS = 'player, player name, child, kid, athlete, who';

// Of two headers for one field, the earlier in its list is used. A header that two fields list goes
// to the earlier field.
const HEADERS = {
  tournaments: {
    name: 'tournament, tournament name, name, event name, event, tourney, title, competition',
    startDate:
      'start date, start, starts, dates, date, tournament dates, tournament date, event date, ' +
      'from, begin, begins, first day, when',
    endDate: 'end date, end, ends, to, finish, until, last day',
    entryDeadline:
      'entry deadline, entries close, entry closes, registration deadline, registration closes, ' +
      'sign-up deadline, deadline, closing date, enter by, register by, sign up by, entry due',
    withdrawalDeadline:
      'withdrawal deadline, withdraw deadline, withdraw by, withdrawal date, withdrawal, ' +
      'withdraw, wd deadline',
    timezone: 'time zone, zone, tz',
    city: 'city, city/state, town, location, where, place',
    venueName: 'venue, venue name, club, site, facility',
    address: 'address, venue address, street address',
    division: 'division, age division, age group, draw, div, age',
    status: 'status, entry status, entered, registered, signed up',
    isAlternate: 'alternate',
    notes: 'notes, note, comments, comment, remarks',
    sourceUrl: 'link, url, website, web page, source',
    lat: 'latitude, lat',
    lng: 'longitude, lng, lon',
    player: PLAYER_HEADERS,
    month: 'month',
    year: 'year',
  },
  expenses: {
    date:
      'date, expense date, date paid, paid on, transaction date, trans date, purchase date, ' +
      'posted date, post date, posting date, booking date, day, when',
    amount:
      'amount, amount paid, cost, spent, debit, debit amount, money out, paid out, withdrawal, ' +
      'withdrawals, total, total cost, price, paid, amt, sum, fee, $',
    category: 'category, expense category, expense type, type, kind',
    tournament: 'tournament, tournament name, event, event name, tourney, trip',
    note:
      'note, description, item, what, details, expense, memo, notes, comments, comment, vendor, ' +
      'merchant, merchant name, payee',
    currency: 'currency, currency code, ccy',
    refund: 'refund, refunded, refund amount',
    credit: 'credit, credit amount, money in, paid in, deposits, income',
    direction:
      'transaction type, debit/credit, credit/debit, dr/cr, cr/dr, in/out, direction, type',
    tournamentStart: 'tournament start',
    tournamentDivision: 'tournament division',
    player: PLAYER_HEADERS,
    month: 'month',
    year: 'year',
  },
};

const REQUIRED_FIELDS = { tournaments: ['name', 'startDate'], expenses: ['date', 'amount'] };

const toFieldKeys = ([field, headers]) => ({ field, keys: headers.split(', ').map(toMatchKey) });
const HEADER_KEYS = {
  tournaments: Object.entries(HEADERS.tournaments).map(toFieldKeys),
  expenses: Object.entries(HEADERS.expenses).map(toFieldKeys),
};

/** Ignores a remark in parentheses and a currency: "Date (m/d)", "Amount USD". */
function toHeaderKey(cell) {
  const header = getCellText(cell);
  const name = header.replace(/\([^()]*\)/g, '').replace(findHeaderCurrencyLabel(header) ?? '', '');
  return toMatchKey(name.trim() || header);
}

/** @returns {Record<string, number>} The column index of each field that the header names. */
export function matchColumns(collection, headerCells) {
  const headerKeys = headerCells.slice(0, MAX_COLUMN_COUNT).map(toHeaderKey);
  const columnIndexes = {};
  for (const { field, keys } of HEADER_KEYS[collection]) {
    const key = keys.find((candidate) => headerKeys.includes(candidate));
    if (key) {
      columnIndexes[field] = headerKeys.indexOf(key);
      headerKeys[columnIndexes[field]] = null;
    }
  }
  return columnIndexes;
}

/** True when column `totalIndex` grows by the value in column `index` in over two thirds of `rows`. */
function isRunningTotal(rows, totalIndex, index) {
  const getCents = (row, column) => parseAmount(getCellText(row.cells[column])).cents;
  const steps = rows.filter((row, rowIndex) => {
    const previousTotal = rowIndex > 0 ? getCents(rows[rowIndex - 1], totalIndex) : 0;
    return getCents(row, totalIndex) - previousTotal === getCents(row, index);
  });
  return steps.length > Math.max(1, (rows.length * 2) / 3);
}

/** As `matchColumns`, but replaces a running total with the column that it adds up. */
export function matchTableColumns(collection, { headers, rows }) {
  const columnIndexes = matchColumns(collection, headers);
  const topRows = rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const isSummed = (_, index) => isRunningTotal(topRows, columnIndexes.amount, index);
  const amount = headers.findIndex(isSummed);
  const isUnused = amount >= 0 && !Object.values(columnIndexes).includes(amount);
  return isUnused ? { ...columnIndexes, amount } : columnIndexes;
}

/** The number of `cells` that name a column, for the collection that they fit best. */
export function countKnownHeaders(cells) {
  return max(Object.keys(HEADERS), (name) => Object.keys(matchColumns(name, cells)).length);
}

export function listFields(collection) {
  const isRequired = (name) => REQUIRED_FIELDS[collection].includes(name);
  return Object.keys(HEADERS[collection]).map((name) => ({ name, isRequired: isRequired(name) }));
}

export function hasRequiredColumns(collection, columnIndexes) {
  return REQUIRED_FIELDS[collection].every((field) => field in columnIndexes);
}
