import { formatPlainAmount } from '../../../server/src/domain/money.js';
import { formatDate, formatInstant } from '../../utils/dates';
import { formatMoney } from '../../utils/money';
import { getZoneName } from '../../utils/timezoneNames';
import { CONTACT_METHODS } from '../college/contactRules';
import { formatStoredValue, SYSTEM_LABELS } from '../college/ratingLabels';
import { CATEGORY_LABELS } from '../expenses/expenseLabels';
import { HAND_OPTIONS, PLAY_STYLE_OPTIONS } from '../players/playerForm';
import { STATUS_LABELS } from '../tournaments/tournamentLabels';

const formatList = (values) => values.join(', ');
const formatYesNo = (isTrue) => (isTrue ? 'Yes' : 'No');
const formatOnOff = (isOn) => (isOn ? 'On' : 'Off');
const formatStatus = (status) => STATUS_LABELS[status] ?? 'Cancelled';

// An update carries its currency only when that changed too.
const formatAmount = (cents, { fields: { currency } }) =>
  currency ? formatMoney(cents, currency) : formatPlainAmount(cents);

const createOptionFormatter = (options) => (value) =>
  options.find((option) => option.value === value).label;

const createInstantFormatter =
  (zoneField) =>
  (instant, { fields, timeFormat }) =>
    formatInstant(instant, { ...timeFormat, timezone: fields[zoneField] ?? timeFormat.timezone });

/** The `[label, format]` of each field that a user enters, in display order. */
const FIELDS = {
  name: ['Name'],
  displayName: ['Name'],
  birthDate: ['Date of birth', formatDate],
  playStyle: ['Playing style', createOptionFormatter(PLAY_STYLE_OPTIONS)],
  hand: ['Dominant hand', createOptionFormatter(HAND_OPTIONS)],
  allergies: ['Allergies', formatList],
  addAllergies: ['Allergies added', formatList],
  removeAllergies: ['Allergies removed', formatList],
  nonFoodAllergies: ['Not a food', formatList],
  graduationYear: ['Graduation year'],

  startDate: ['Starts', formatDate],
  endDate: ['Ends', formatDate],
  entryDeadline: ['Entry deadline', createInstantFormatter('timezone')],
  withdrawalDeadline: ['Withdrawal deadline', createInstantFormatter('timezone')],
  timezone: ['Time zone', getZoneName],
  status: ['Status', formatStatus],
  isAlternate: ['Alternate list', formatYesNo],
  venueName: ['Venue'],
  address: ['Address'],
  city: ['City'],
  division: ['Division'],
  sourceUrl: ['Tournament page'],
  done: ['Done', formatYesNo],

  carrier: ['Airline'],
  flightNumber: ['Flight number'],
  departAirport: ['From'],
  departAt: ['Departs', createInstantFormatter('departTimezone')],
  arriveAirport: ['To'],
  arriveAt: ['Arrives', createInstantFormatter('arriveTimezone')],
  checkIn: ['Check-in', formatDate],
  checkOut: ['Check-out', formatDate],
  company: ['Company'],
  pickupAt: ['Pick-up', createInstantFormatter('pickupTimezone')],
  dropoffAt: ['Drop-off', createInstantFormatter('dropoffTimezone')],
  confirmation: ['Confirmation'],
  freeCancelUntil: ['Free to cancel until', createInstantFormatter('freeCancelTimezone')],
  isCancelled: ['Cancelled', formatYesNo],

  title: ['Reminder'],
  fireAt: ['When', createInstantFormatter()],

  amountCents: ['Amount', formatAmount],
  refundCents: ['Refund', formatAmount],
  currency: ['Currency'],
  category: ['Category', (category) => CATEGORY_LABELS[category]],
  date: ['Date', formatDate],
  note: ['Note'],

  system: ['System', (system) => SYSTEM_LABELS[system]],
  value: ['Rating', formatStoredValue],
  recordedOn: ['Date', formatDate],
  school: ['School'],
  coachName: ['Coach'],
  method: ['How', (method) => CONTACT_METHODS[method].label],
  contactedOn: ['Date', formatDate],
  notes: ['Notes'],

  notifyByPush: ['Notifications', formatOnOff],
  notifyByEmail: ['E-mail', formatOnOff],
  remindEntry: ['Entry deadlines', formatOnOff],
  remindWithdrawal: ['Withdrawal deadlines', formatOnOff],
  remindFinal: ['Final reminder', formatOnOff],
  remindCancellation: ['Free cancellation', formatOnOff],
  remindCustom: ['Custom reminders', formatOnOff],
  hasAiConsent: ['Sharing with the AI provider', formatOnOff],
};

export const getFieldLabel = (name) => FIELDS[name]?.[0];

const isEmpty = (value) => value === null || value.length === 0;

/**
 * Returns `{ label, text }` for each field of a write that the user entered, so that it can be
 * read and copied even when its record is gone. A new record's empty and default fields are left out.
 */
export function listFieldValues(fields, { isNew, timeFormat }) {
  const isListed = (value) => (isNew ? value && !isEmpty(value) : value !== undefined);
  return Object.entries(FIELDS)
    .filter(([name]) => isListed(fields[name]))
    .map(([name, [label, format = String]]) => ({
      label,
      text: isEmpty(fields[name]) ? 'None' : format(fields[name], { fields, timeFormat }),
    }))
    .filter(({ text }) => text);
}
