import { formatStoredValue } from '../college/ratingLabels';
import { getStepTitle } from '../college/stepRules';
import { summarizeNote } from '../expenses/expenseLabels';
import { joinDetails } from '../tournaments/tournamentLabels';
import { getFieldLabel, listFieldValues } from './writeFields';

const COLLECTION_DESCRIPTIONS = {
  players: { noun: 'player', icon: 'account-outline' },
  tournaments: { noun: 'tournament', icon: 'trophy-outline' },
  checklistItems: { noun: 'checklist item', icon: 'checkbox-marked-circle-outline' },
  checklistTemplates: { noun: 'saved checklist item', icon: 'playlist-check' },
  travelItems: { noun: 'booking', icon: 'bag-suitcase-outline' },
  reminders: { noun: 'reminder', icon: 'bell-outline' },
  expenses: { noun: 'expense', icon: 'receipt-text-outline', formatLabel: summarizeNote },
  budgets: { noun: 'budget', icon: 'wallet-outline', formatLabel: (season) => `${season} budget` },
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
  in_past: 'This has already passed',
  before_start: 'This can’t be before the start',
  after_end: 'This can’t be after the end date',
  exceeds_amount: 'This can’t be more than the amount',
};

export const describeFieldErrorCode = (code) =>
  FIELD_ERROR_MESSAGES[code] ?? 'This wasn’t accepted';

function describeFieldError({ field, code }) {
  if (code === 'under_age') {
    return 'College features are available from age 13.';
  }
  const label = getFieldLabel(field);
  return label ? `${label}: ${describeFieldErrorCode(code).toLowerCase()}.` : null;
}

function describeReason({ code, limit, errors = [] }) {
  if (code === 'limit_exceeded') {
    return `Your family has reached its limit of ${limit.toLocaleString()}.`;
  }
  const fieldReasons = errors.map(describeFieldError).filter(Boolean).join(' ');
  return fieldReasons || (REASONS[code] ?? 'Something went wrong on our side.');
}

// A college step is checked and unchecked with a create.
const getType = ({ collection, type }) => (collection === 'collegeSteps' ? 'update' : type);

const describeAction = (write) =>
  `${ACTION_WORDS[getType(write)]} ${COLLECTION_DESCRIPTIONS[write.collection].noun}`;

function getTitle(write) {
  const { formatLabel } = COLLECTION_DESCRIPTIONS[write.collection];
  return write.label ? formatLabel?.(write.label) || write.label : describeAction(write);
}

/**
 * Returns the user's words for a rejected write.
 *
 * @param {import('../../store/queueRules').RejectedWrite} rejected
 * @param {{parentName?: string, timeFormat: object}} context
 */
export function describeRejectedWrite({ write, problem, dependents }, { parentName, timeFormat }) {
  const title = getTitle(write);
  const isNew = getType(write) === 'create';
  return {
    icon: COLLECTION_DESCRIPTIONS[write.collection].icon,
    title,
    subtitle: joinDetails([write.label && describeAction(write), parentName]),
    values: listFieldValues(write.fields, { isNew, timeFormat }).filter(
      ({ text }) => !(isNew && text === title),
    ),
    reason: describeReason(problem),
    dependentTitles: [...new Set(dependents.map(getTitle))],
  };
}
