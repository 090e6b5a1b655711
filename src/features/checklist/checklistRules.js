import { ENUMS } from '../../api/generated/constants';
import { buildCreate, generateId } from '../../store';

/** @import { ChecklistItem } from '../../api/types' */

export const CATEGORIES = ENUMS.ChecklistItem.category;

export const CATEGORY_LABELS = {
  registration: 'Registration',
  travel: 'Travel',
  equipment: 'Equipment',
  documents: 'Documents',
};

/** Two phones can add an item with the same `sortOrder`, so the label breaks the tie. */
export const compareItems = (first, second) =>
  CATEGORIES.indexOf(first.category) - CATEGORIES.indexOf(second.category) ||
  first.sortOrder - second.sortOrder ||
  first.label.localeCompare(second.label);

const normalizeLabel = (label) => label.trim().toLowerCase();

/** Compares items or templates by category and label, ignoring case. */
export const isSameItem = (first, second) =>
  first.category === second.category &&
  normalizeLabel(first.label) === normalizeLabel(second.label);

/** @param {ChecklistItem[]} items */
export const countDone = (items) => items.filter((item) => item.done).length;

export const buildTemplateCreate = ({ category, label }) =>
  buildCreate('checklistTemplates', { id: generateId(), category, label });

/** @param {ChecklistItem[]} items */
export const getNextSortOrder = (items) =>
  Math.max(-1, ...items.map(({ sortOrder }) => sortOrder)) + 1;
