export const COLLECTION_OPTIONS = [
  { value: 'tournaments', label: 'Tournaments', icon: 'trophy-outline' },
  { value: 'expenses', label: 'Expenses', icon: 'receipt-text-outline' },
];

export const FIELD_LABELS = {
  name: 'Tournament name',
  startDate: 'Start date',
  endDate: 'End date',
  entryDeadline: 'Entry deadline',
  withdrawalDeadline: 'Withdrawal deadline',
  timezone: 'Time zone',
  city: 'City',
  venueName: 'Venue',
  address: 'Address',
  division: 'Division',
  status: 'Status',
  isAlternate: 'Alternate',
  notes: 'Notes',
  sourceUrl: 'Link',
  lat: 'Latitude',
  lng: 'Longitude',
  date: 'Date',
  amount: 'Amount',
  category: 'Category',
  tournament: 'Tournament',
  note: 'Note',
  currency: 'Currency',
  refund: 'Refund',
  tournamentStart: 'Tournament start',
  tournamentDivision: 'Tournament division',
  player: 'Player',
};

/** `1 expense` or `1,200 expenses`, from the plural `expenses`. */
export function formatCount(count, pluralNoun) {
  return `${count.toLocaleString()} ${count === 1 ? pluralNoun.slice(0, -1) : pluralNoun}`;
}
