import { formatPlainAmount } from '../../server/src/domain/money.js';
import { formatInstant } from '../utils/dates';
import { formatMoney } from '../utils/money';

/**
 * How the list of rejected writes shows and reopens the records of one collection. A feature
 * declares its own in `recordTypes.js`.
 *
 * @typedef {object} RecordType
 * @property {string} noun Completes "New" and "Change to".
 * @property {string} icon
 * @property {(label: string) => string} [formatLabel] Turns the write's `label` into a title.
 * @property {(limit: number) => string | null} [describeLimit] For a limit other than the family's.
 * @property {boolean} [isUpsert] A create also changes an existing record.
 * @property {{name: string, idParam?: string, fieldParams?: string[]}} [form] The form's route,
 *   its parameter for the record's ID, and the record's fields that it takes as parameters.
 * @property {Record<string, {label: string, format?: FieldFormatter}>} [fields] The fields that a
 *   user enters, in display order.
 */

/**
 * @typedef {object} FormatContext
 * @property {object} timeFormat
 * @property {string} [recordCurrency] Undefined when the record has been deleted.
 * @property {Record<string, import('../api/types').Player>} players
 * @property {Record<string, import('../api/types').Tournament>} tournaments
 * @property {import('../api/types').CostAgreement} [agreement]
 *
 * @typedef {(value: any, context: FormatContext & {fields: object}) => string} FieldFormatter
 */

export const formatList = (values) => values.join(', ');
export const formatYesNo = (isTrue) => (isTrue ? 'Yes' : 'No');
export const formatOnOff = (isOn) => (isOn ? 'On' : 'Off');

// An update carries its currency only when that changed too.
export const formatAmount = (cents, { recordCurrency, fields: { currency = recordCurrency } }) =>
  currency ? formatMoney(cents, currency) : formatPlainAmount(cents);

export const createOptionFormatter = (options) => (value) =>
  options.find((option) => option.value === value).label;

export const createInstantFormatter =
  (zoneField) =>
  (instant, { fields, timeFormat }) =>
    formatInstant(instant, { ...timeFormat, timezone: fields[zoneField] ?? timeFormat.timezone });
