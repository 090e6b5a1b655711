const FIELD_ERROR_MESSAGES = {
  required: 'This is needed',
  too_long: 'This is too long',
  too_small: 'This is too small',
  too_large: 'This is too large',
  in_future: 'This can’t be in the future',
  in_past: 'This has already passed',
  before_start: 'This can’t be before the start',
  after_end: 'This can’t be after the end date',
  outside_tournament: 'This is more than a week from the tournament’s dates',
  exceeds_amount: 'This can’t be more than the amount',
  same_payer: 'This must differ between the two payers',
  not_member: 'This person is no longer in the family',
  unknown_payer: 'Turn on shared costs first',
};

export const describeFieldErrorCode = (code) =>
  FIELD_ERROR_MESSAGES[code] ?? 'This wasn’t accepted';

/**
 * Returns a function that turns a domain error into a form error, with the form's own message
 * where `messagesByField[field][code]` has one.
 */
export const createErrorDescriber =
  (messagesByField) =>
  ({ field, code }) => ({
    name: field,
    message: messagesByField[field]?.[code] ?? describeFieldErrorCode(code),
  });

export const describeFormError = createErrorDescriber({});
