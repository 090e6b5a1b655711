import { validateRequired } from './fieldErrors.js';

/** @import { ChecklistItem, ChecklistTemplate } from './types.js' */

/** The default item that a booking of each type checks. */
export const BOOKING_LABELS = { flight: 'Flight booked', hotel: 'Hotel booked', car: 'Car booked' };

/** The default item that entering a tournament checks. */
export const ENTRY_LABEL = 'Entry submitted';

const DEFAULT_LABELS = {
  registration: [ENTRY_LABEL, 'Entry confirmed'],
  travel: Object.values(BOOKING_LABELS),
  equipment: ['Racquets strung', 'Shoes', 'Grips', 'Water bottle'],
  documents: ['ID', 'Membership card'],
};

/** @param {ChecklistItem} item */
export const isDefaultChecklistItem = ({ category, label }) =>
  DEFAULT_LABELS[category].includes(label);

/**
 * The default items, each category followed by the family's `templates`, without duplicates. The
 * entry item is checked when `status` is `entered`.
 *
 * @param {{tournamentId: string, status?: string, templates?: ChecklistTemplate[],
 *   generateId: () => string}} options
 * @returns {ChecklistItem[]}
 */
export function buildChecklistItems({ tournamentId, status, templates = [], generateId }) {
  const items = Object.entries(DEFAULT_LABELS).flatMap(([category, defaultLabels]) => {
    const templateLabels = templates
      .filter((template) => template.category === category)
      .map((template) => template.label)
      .sort();
    const labels = new Set([...defaultLabels, ...templateLabels]);
    return [...labels].map((label) => ({ category, label }));
  });
  return items.map((item, sortOrder) => ({
    id: generateId(),
    tournamentId,
    ...item,
    done: status === 'entered' && item.label === ENTRY_LABEL,
    sortOrder,
  }));
}

/** @param {ChecklistItem | ChecklistTemplate} item */
export function validateChecklistItem(item) {
  return validateRequired(item, ['label']);
}
