import { ENTRY_LABEL } from '../../../server/src/domain/checklist.js';
import { buildUpdate, listRecords, selectCollection } from '../../store';

/** @import { ChecklistItem, Expense } from '../../api/types' */

/** @param {ChecklistItem} item */
export const isEntryItem = ({ label }) => label === ENTRY_LABEL;

/** The writes that check the tournament's "Entry submitted", unless it is checked or deleted. */
export const buildEntryItemWrites = (state, tournamentId) =>
  listRecords(selectCollection(state, 'checklistItems'))
    .filter((item) => item.tournamentId === tournamentId && isEntryItem(item) && !item.done)
    .map(({ id }) => buildUpdate('checklistItems', id, { done: true }));

/** @returns {Expense[]} */
export const listEntryFees = (state, tournamentId) =>
  listRecords(selectCollection(state, 'expenses')).filter(
    (expense) => expense.tournamentId === tournamentId && expense.category === 'entry_fee',
  );
