export const CATEGORY_LABELS = {
  entry_fee: 'Entry fee',
  travel: 'Travel',
  equipment: 'Equipment',
  coaching: 'Coaching',
  food: 'Food',
  other: 'Other',
};
