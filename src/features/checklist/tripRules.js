import { v5 as deriveId } from 'uuid';
import { BOOKING_LABELS } from '../../../server/src/domain/checklist.js';
import { buildCreate, buildDelete, buildUpdate } from '../../store';
import { getNextSortOrder, isSameItem } from './checklistRules';

/** @import { ChecklistItem, ChecklistTemplate, TravelItem } from '../../api/types' */
/** @typedef {{tournamentId: string, items: ChecklistItem[], templates: ChecklistTemplate[]}} Checklist */

const getBookingItem = (type) => ({ category: 'travel', label: BOOKING_LABELS[type] });

const FLYING_ITEMS = ['flight', 'car'].map(getBookingItem);

const ABROAD_ITEMS = [
  { category: 'documents', label: 'Passport' },
  { category: 'documents', label: 'Visa or entry permit' },
  { category: 'documents', label: 'Travel consent letter' },
  { category: 'documents', label: 'Travel insurance' },
  { category: 'travel', label: 'Phone roaming' },
  { category: 'equipment', label: 'Plug adapter' },
];

const includesItem = (items, item) => items.some((other) => isSameItem(other, item));

const filterListed = (items, listedItems) =>
  items.filter((item) => includesItem(listedItems, item));

function buildAdditions({ tournamentId, items }, newItems) {
  const firstSortOrder = getNextSortOrder(items);
  return newItems
    .filter((item) => !includesItem(items, item))
    .map((item, index) =>
      buildCreate('checklistItems', {
        ...item,
        // Derived, so that two phones that choose the same option add each item once.
        id: deriveId(item.label, tournamentId),
        tournamentId,
        done: false,
        sortOrder: firstSortOrder + index,
      }),
    );
}

/** An item that the family keeps for every tournament stays. */
function buildRemovals({ items, templates }, removedItems) {
  return filterListed(items, removedItems)
    .filter((item) => !includesItem(templates, item))
    .map(({ id }) => buildDelete('checklistItems', id));
}

/** @param {Checklist} checklist */
export const isDriving = ({ items }) => filterListed(FLYING_ITEMS, items).length === 0;

/**
 * True while the list has most of the items for a trip abroad that the family does not always keep.
 *
 * @param {Checklist} checklist
 */
export function isAbroad({ items, templates }) {
  const extraItems = ABROAD_ITEMS.filter((item) => !includesItem(templates, item));
  return filterListed(extraItems, items).length >= extraItems.length / 2;
}

/** @param {Checklist} checklist */
export const buildDrivingWrites = (checklist, isOn) =>
  (isOn ? buildRemovals : buildAdditions)(checklist, FLYING_ITEMS);

/** @param {Checklist} checklist */
export const buildAbroadWrites = (checklist, isOn) =>
  (isOn ? buildAdditions : buildRemovals)(checklist, ABROAD_ITEMS);

/**
 * The writes that check "Flight booked" or its like, if the list has it unchecked.
 *
 * @param {ChecklistItem[]} items
 * @param {TravelItem['type']} type
 */
export function buildBookedWrites(items, type) {
  return filterListed(items, [getBookingItem(type)])
    .filter((item) => !item.done)
    .map(({ id }) => buildUpdate('checklistItems', id, { done: true }));
}
