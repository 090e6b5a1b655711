/** @type {Record<string, import('../../forms/recordType').RecordType>} */
export const recordTypes = {
  mealSuggestions: { noun: 'meal', icon: 'food-apple-outline' },
};
