import { formatPlainAmount } from '../../../server/src/domain/money.js';
import { formatDate } from '../../utils/dates';
import { formatMoney } from '../../utils/money';
import { formatStoredValue } from '../college/ratingLabels';
import { getStepTitle } from '../college/stepRules';

const COLLECTION_DESCRIPTIONS = {
  players: { noun: 'player', icon: 'account-outline' },
  tournaments: { noun: 'tournament', icon: 'trophy-outline' },
  checklistItems: { noun: 'checklist item', icon: 'checkbox-marked-circle-outline' },
  checklistTemplates: { noun: 'saved checklist item', icon: 'playlist-check' },
  travelItems: { noun: 'booking', icon: 'bag-suitcase-outline' },
  reminders: { noun: 'reminder', icon: 'bell-outline' },
  expenses: { noun: 'expense', icon: 'receipt-text-outline' },
  budgets: { noun: 'budget', icon: 'wallet-outline' },
  collegeSteps: { noun: 'college step', icon: 'school-outline', formatLabel: getStepTitle },
  ratings: { noun: 'rating', icon: 'chart-line', formatLabel: formatStoredValue },
  coachContacts: { noun: 'coach contact', icon: 'card-account-mail-outline' },
  mealSuggestions: { noun: 'meal', icon: 'food-apple-outline' },
  user: { noun: 'your settings', icon: 'cog-outline' },
  family: { noun: 'family settings', icon: 'cog-outline' },
};

const ACTION_WORDS = { create: 'New', update: 'Change to', delete: 'Deleting' };

const REASONS = {
  forbidden: 'You no longer have access to change this.',
  not_found: 'It, or something it belongs to, was deleted on another phone.',
  family_changed: 'It was made in a family that you’re no longer part of.',
  validation_failed: 'Some of its details weren’t accepted.',
  duplicate_id: 'An earlier version of it is already saved.',
  body_too_large: 'It’s too long to save.',
};

const FIELD_ERROR_MESSAGES = {
  required: 'This is needed',
  too_long: 'This is too long',
  too_small: 'This is too small',
  too_large: 'This is too large',
  in_future: 'This can’t be in the future',
  before_start: 'This can’t be before the start',
  after_end: 'This can’t be after the end date',
};

export const describeFieldErrorCode = (code) =>
  FIELD_ERROR_MESSAGES[code] ?? 'This wasn’t accepted';

function describeReason({ code, limit }) {
  if (code === 'limit_exceeded') {
    return `Your family has reached its limit of ${limit.toLocaleString()}.`;
  }
  return REASONS[code] ?? 'Something went wrong on our side.';
}

// An update carries its currency only when that changed too.
const formatAmount = ({ amountCents, currency }) =>
  currency ? formatMoney(amountCents, currency) : formatPlainAmount(amountCents);

/** Returns the user's words for a rejected write. `notes` is long text worth copying. */
export function describeRejectedWrite({ write, problem }) {
  const { type, collection, label, fields } = write;
  const { noun, icon, formatLabel } = COLLECTION_DESCRIPTIONS[collection];
  const action = `${ACTION_WORDS[type]} ${noun}`;
  const date = fields.date ?? fields.startDate ?? fields.recordedOn ?? fields.contactedOn;
  const details = [
    label && action,
    fields.amountCents && formatAmount(fields),
    date && formatDate(date),
  ];
  return {
    icon,
    title: formatLabel?.(label) || label || action,
    subtitle: details.filter(Boolean).join(' · '),
    notes: fields.notes,
    reason: describeReason(problem),
  };
}
