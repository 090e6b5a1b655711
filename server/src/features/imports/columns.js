import { max, pairs } from 'd3-array';
import { parseAmount } from '../../domain/money.js';
import { findHeaderCurrencyLabel } from './cells/amounts.js';
import { getCellText, toMatchKey } from './cells/text.js';
import { HEADER_SEARCH_ROW_COUNT, MAX_COLUMN_COUNT } from './sheets/limits.js';

const COMMON_HEADERS = {
  currency: 'currency, currency code, ccy',
  player: 'player, player name, child, kid, athlete, who',
  month: 'month',
  year: 'year',
};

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
    venueTimezone: 'venue time zone, venue zone, local time zone',
    city: 'city, city/state, town, location, where, place',
    venueName: 'venue, venue name, club, site, facility',
    address: 'address, venue address, street address',
    division: 'division, age division, age group, draw, div, age',
    circuit: 'circuit, tour',
    level: 'level, tournament level, grade',
    chaperoneName: 'going with, who takes, who is taking, who’s taking, taken by, chaperone',
    fee: 'entry fee, entry fees, fee, fees, entry cost, registration fee',
    status: 'status, entry status, entered, registered, signed up',
    isAlternate: 'alternate',
    notes: 'notes, note, comments, comment, remarks',
    sourceUrl: 'link, url, website, web page, source',
    lat: 'latitude, lat',
    lng: 'longitude, lng, lon',
    ...COMMON_HEADERS,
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
    refund: 'refund, refunded, refund amount',
    credit: 'credit, credit amount, money in, paid in, deposits, income',
    direction:
      'transaction type, debit/credit, credit/debit, dr/cr, cr/dr, in/out, direction, type',
    tournamentStart: 'tournament start',
    tournamentDivision: 'tournament division',
    payer: 'paid by, payer, who paid',
    payerPercent: 'payer share, payer’s share, shared',
    splitId: 'split id',
    ...COMMON_HEADERS,
  },
};

const TOTAL_HEADER = /total|sum/i;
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

/** True when column `totalIndex` mostly grows, down or up the sheet, by the values of `index`. */
function isRunningTotal(rows, totalIndex, index) {
  const getCents = (row, column) => parseAmount(getCellText(row.cells[column])).cents;
  const isStep = (from, to) =>
    getCents(to, totalIndex) - getCents(from, totalIndex) === getCents(to, index);
  const steps = pairs(rows).filter(
    ([above, below]) => isStep(above, below) || isStep(below, above),
  );
  return steps.length * 2 >= rows.length;
}

/** As `matchColumns`, but replaces a running total with the column that it adds up. */
export function matchTableColumns(collection, { headers, rows }) {
  const columnIndexes = matchColumns(collection, headers);
  const topRows = rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const amount = TOTAL_HEADER.test(headers[columnIndexes.amount])
    ? headers.findIndex((_, index) => isRunningTotal(topRows, columnIndexes.amount, index))
    : -1;
  const others = Object.entries(columnIndexes).filter(([, index]) => index !== amount);
  return amount < 0 ? columnIndexes : { ...Object.fromEntries(others), amount };
}

const countMatches = (collection, cells) => Object.keys(matchColumns(collection, cells)).length;

/** The number of `cells` that name a column, for the collection that they fit best. */
export function countKnownHeaders(cells) {
  return max(Object.keys(HEADERS), (name) => countMatches(name, cells));
}

/** The collection that `headers` fit better than they fit `collection`, or null. */
export function findBetterCollection(collection, headers) {
  const isBetter = (other) =>
    hasRequiredColumns(other, matchColumns(other, headers)) &&
    countMatches(other, headers) > countMatches(collection, headers);
  return Object.keys(HEADERS).find(isBetter) ?? null;
}

export function listFields(collection) {
  const isRequired = (name) => REQUIRED_FIELDS[collection].includes(name);
  return Object.keys(HEADERS[collection]).map((name) => ({ name, isRequired: isRequired(name) }));
}

export function hasRequiredColumns(collection, columnIndexes) {
  return REQUIRED_FIELDS[collection].every((field) => field in columnIndexes);
}
