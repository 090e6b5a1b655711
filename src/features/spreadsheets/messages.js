import { FIELD_LABELS } from './labels';

const ISSUE_MESSAGES = {
  required: ({ label }) => `${label} is missing`,
  too_long: ({ label, limit }) => `${label} is longer than ${limit} characters`,
  invalid_date: ({ cell }) => `${cell} isn’t a date we can read`,
  before_start: () => 'End date can’t be before the start date',
  after_end: ({ cell }) => `${cell} can’t be after the end date`,
  unreadable_cell: ({ cell }) => `${cell} isn’t something we can read, so it goes in the notes`,
  shortened: ({ label }) => `${label} is shortened. All of it goes in the notes`,
  amount_not_a_number: ({ cell }) => `${cell} isn’t a number`,
  amount_too_many_decimals: ({ cell }) => `${cell} has more than two decimals`,
  amount_not_positive: ({ cell }) =>
    `${cell} must be more than 0. Money you got back goes in a Refund column`,
  amount_is_credit: ({ cell }) =>
    `${cell} is money coming in. If it’s a refund, add it to its expense after the import`,
  amount_too_large: ({ cell }) => `${cell} is more than 1,000,000`,
  exceeds_amount: ({ cell }) => `${cell} is more than the amount`,
  unknown_currency: ({ cell }) => `${cell} isn’t in a currency we know`,
  conflicting_currency: ({ cell }) => `${cell} doesn’t match the Currency column`,
  extra_cells: () => 'This row has more cells than the header. Look for a stray comma',
  unknown_status: ({ value }) => `“${value}” isn’t a status, so it goes in the notes`,
  unknown_category: ({ value }) => `“${value}” isn’t a category, so it goes in the note`,
  unknown_tournament: ({ value }) => `No tournament is called “${value}”, so it goes in the note`,
  distant_tournament: ({ value }) => `“${value}” isn’t near this date, so it goes in the note`,
  ambiguous_tournament: ({ value }) => `More than one entry is called “${value}”. Check which one`,
  shared_costs_off: () => 'Shared costs are off, so who paid goes in the note',
  fee_saved: () => 'Its entry fee is already in your expenses',
  similar_record: () => 'Similar to one you’ve saved',
  money_in: () => 'Money coming in, so it isn’t spending',
  repayment: () => 'A repayment, so it isn’t spending',
  heading: () => 'A heading for the rows below',
  totals_row: () => 'A total. We add things up for you',
  repeated_header: () => 'A header',
  other_player: () => 'For a player you left out',
};

/** The user's words for a problem or a warning of a previewed row. */
export function describeIssue(issue) {
  const label = FIELD_LABELS[issue.field];
  const cell = `${label} “${issue.value}”`;
  return ISSUE_MESSAGES[issue.code]?.({ ...issue, label, cell }) ?? `${cell} isn’t valid`;
}

export const IMPORT_MESSAGES = {
  file_too_large: 'That’s more than 2 MB. Split it up and import one part at a time.',
  file_not_copied: 'We couldn’t get that file. Download it to your phone, then choose it again.',
  workbook_too_large:
    'That workbook is too big once opened. Save just the sheet you need as a CSV.',
  too_many_rows: 'That’s more than 5,000 rows. Split it up and import one part at a time.',
  too_many_columns: 'That sheet has more than 100 columns. Remove the ones you don’t need.',
  no_rows: 'We didn’t find any rows in there. Check that it’s the right sheet.',
  unreadable_workbook: 'We couldn’t open that file. Save it again as .xlsx or CSV.',
  legacy_workbook:
    'That’s an older or password-protected Excel file. Save it as .xlsx or CSV, with no password.',
  unsupported_file: 'That isn’t a spreadsheet. Choose a CSV or .xlsx file.',
  preview_timeout: 'Reading that took too long. Try again, or import fewer rows at a time.',
  not_found: 'That player has been deleted. Go back and choose another.',
  preview_outdated: 'Something changed since this preview, so nothing was saved this time.',
};

/** The user's words for the errors that name a row or a limit; undefined for the others. */
export function describeDetailedError(error, collection) {
  if (error?.code === 'malformed_csv') {
    const rowNumber = error.problem.errors[0].field.replace('rows.', '');
    return `Row ${rowNumber} has a quotation mark that’s never closed. Fix it and try again.`;
  }
  if (error?.code === 'limit_exceeded') {
    const limit = error.problem.limit.toLocaleString();
    return `A family can keep up to ${limit} ${collection}, so nothing was saved.`;
  }
  return undefined;
}
