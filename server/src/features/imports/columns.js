import { findHeaderCurrencyLabel } from './cells/amounts.js';
import { getCellText, toMatchKey } from './cells/text.js';
import { MAX_COLUMN_COUNT } from './sheets/limits.js';

const PLAYER_HEADERS = 'player, player name, child, kid, athlete, who';

// Where a sheet has two headers of one field, the earlier in the list wins.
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
    date: 'date, expense date, date paid, paid on, transaction date, purchase date, day, when',
    amount: 'amount, amount paid, cost, total, total cost, spent, price, paid, amt, sum, fee, $',
    category: 'category, expense category, expense type, type, kind',
    tournament: 'tournament, tournament name, event, event name, tourney, trip',
    note: 'note, description, item, what, details, expense, memo, notes, comments, comment, vendor',
    currency: 'currency, currency code, ccy',
    refund: 'refund, refunded, refund amount',
    tournamentStart: 'tournament start',
    tournamentDivision: 'tournament division',
    player: PLAYER_HEADERS,
    month: 'month',
    year: 'year',
  },
};

const REQUIRED_FIELDS = { tournaments: ['name', 'startDate'], expenses: ['date', 'amount'] };

const HEADER_KEYS = Object.fromEntries(
  Object.entries(HEADERS).map(([collection, headersByField]) => [
    collection,
    Object.entries(headersByField).map(([field, headers]) => ({
      field,
      keys: headers.split(', ').map(toMatchKey),
    })),
  ]),
);

/** Ignores a remark in parentheses and a currency: "Date (m/d)", "Amount USD". */
function toHeaderKey(cell) {
  const header = getCellText(cell);
  const name = header.replace(/\([^()]*\)/g, '').replace(findHeaderCurrencyLabel(header) ?? '', '');
  return toMatchKey(name.trim() || header);
}

/** @returns {Record<string, number>} The column index of each field that the header names. */
export function matchColumns(collection, headerCells) {
  const headerKeys = headerCells.slice(0, MAX_COLUMN_COUNT).map(toHeaderKey);
  const entries = HEADER_KEYS[collection].map(({ field, keys }) => [
    field,
    keys.map((key) => headerKeys.indexOf(key)).find((index) => index >= 0),
  ]);
  return Object.fromEntries(entries.filter(([, index]) => index !== undefined));
}

/** The number of `cells` that name a column, for the collection that they fit best. */
export function countKnownHeaders(cells) {
  return Math.max(
    ...Object.keys(HEADERS).map((name) => Object.keys(matchColumns(name, cells)).length),
  );
}

export function listFields(collection) {
  return Object.keys(HEADERS[collection]).map((name) => ({
    name,
    isRequired: REQUIRED_FIELDS[collection].includes(name),
  }));
}

export function hasRequiredColumns(collection, columnIndexes) {
  return REQUIRED_FIELDS[collection].every((field) => field in columnIndexes);
}
