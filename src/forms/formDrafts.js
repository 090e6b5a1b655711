import { DAY_MS } from '../../server/src/domain/dates.js';
import { selectFamilyValue, setFamilyValue } from '../store';

// A family value, so that the drafts are dropped when the family or the user's access changes.
const VALUE_NAME = 'formDrafts';
const DRAFT_LIFETIME_MS = 7 * DAY_MS;

const listDraftEntries = (state) =>
  Object.entries(selectFamilyValue(state, VALUE_NAME) ?? {}).filter(
    ([, { savedAt }]) => Date.now() - savedAt < DRAFT_LIFETIME_MS,
  );

/** @returns {object | null} The unsaved values of the form `key`. */
export const selectFormDraft = (state, key) =>
  Object.fromEntries(listDraftEntries(state))[key]?.values ?? null;

/** Stores `values` as the draft of the form `key`, or removes that draft when they are null. */
export const setFormDraft = (key, values) => (dispatch, getState) => {
  if (values || selectFormDraft(getState(), key)) {
    const otherEntries = listDraftEntries(getState()).filter(([otherKey]) => otherKey !== key);
    const entries = values ? [[key, { values, savedAt: Date.now() }]] : [];
    dispatch(setFamilyValue(VALUE_NAME, Object.fromEntries([...otherEntries, ...entries])));
  }
};
