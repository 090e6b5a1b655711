import { describeFieldErrorCode } from '../../forms/describeFieldErrorCode';
import { joinDetails } from '../../utils/joinDetails';
import { RECORD_TYPES } from './recordTypes';

const ACTION_WORDS = { create: 'New', update: 'Change to', delete: 'Deleting' };

const REASONS = {
  forbidden: 'You didn’t have access to change this when it was sent.',
  not_found: 'It, or something it belongs to, was deleted on another phone.',
  family_changed: 'It was made in a family that you’re no longer part of.',
  validation_failed: 'Some of its details weren’t accepted.',
  duplicate_id: 'An earlier version of it is already saved.',
  body_too_large: 'It’s too long to save.',
};

function describeFieldError({ field, code }, collection) {
  if (code === 'under_age') {
    return 'College features are available from age 13.';
  }
  const label = RECORD_TYPES[collection].fields?.[field]?.label;
  return label ? `${label}: ${describeFieldErrorCode(code).toLowerCase()}.` : null;
}

function describeReason({ code, limit, errors = [] }, collection) {
  if (code === 'limit_exceeded') {
    const { describeLimit } = RECORD_TYPES[collection];
    return (
      describeLimit?.(limit) || `Your family has reached its limit of ${limit.toLocaleString()}.`
    );
  }
  const fieldReasons = errors
    .map((error) => describeFieldError(error, collection))
    .filter(Boolean)
    .join(' ');
  return fieldReasons || (REASONS[code] ?? 'Something went wrong on our side.');
}

const getType = ({ collection, type }) => (RECORD_TYPES[collection].isUpsert ? 'update' : type);

const describeAction = (write) =>
  `${ACTION_WORDS[getType(write)]} ${RECORD_TYPES[write.collection].noun}`;

function getTitle(write) {
  const { formatLabel } = RECORD_TYPES[write.collection];
  return write.label ? formatLabel?.(write.label) || write.label : describeAction(write);
}

const isEmpty = (value) => value === null || value.length === 0;

/**
 * Returns `{ label, text }` for each field of a write that the user entered, so that it can be
 * read and copied even when its record is deleted. A create omits its empty and default fields.
 */
function listFieldValues({ collection, fields }, { isNew, context }) {
  const isListed = (value) => (isNew ? value && !isEmpty(value) : value !== undefined);
  return Object.entries(RECORD_TYPES[collection].fields ?? {})
    .filter(([name]) => isListed(fields[name]))
    .map(([name, { label, format = String }]) => ({
      label,
      text: isEmpty(fields[name]) ? 'None' : format(fields[name], { ...context, fields }),
    }))
    .filter(({ text }) => text);
}

/**
 * Returns the user's words for a rejected write.
 *
 * @param {import('../../store/queueRules').RejectedWrite} rejected
 * @param {import('../../forms/recordType').FormatContext & {parentName?: string}} context
 */
export function describeRejectedWrite({ write, problem, dependents }, context) {
  const title = getTitle(write);
  const isNew = getType(write) === 'create';
  return {
    icon: RECORD_TYPES[write.collection].icon,
    title,
    subtitle: joinDetails([
      write.label && describeAction(write),
      context.parentName ?? write.parentName,
    ]),
    values: listFieldValues(write, { isNew, context }).filter(
      ({ text }) => !(isNew && text === title),
    ),
    reason: describeReason(problem, write.collection),
    dependentTitles: [...new Set(dependents.map(getTitle))],
  };
}
