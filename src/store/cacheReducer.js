import { createAction } from '@reduxjs/toolkit';
import { COLLECTION_NAMES } from './collections';
import { sessionEnded } from './sessionSlice';
import { CACHE_SCHEMA } from './upgradeCache';

/** The payload is a response of `GET /v1/sync` that changes something, plus `appliedKeys`. */
export const changesPulled = createAction('cache/changesPulled');

const prepareEntry = (name, value) => ({ payload: { [name]: value } });
/** Keeps a small value on this phone until the session ends. */
export const setUserValue = createAction('cache/setUserValue', prepareEntry);
/** The same for the family's data: it is also dropped when the family or the access changes. */
export const setFamilyValue = createAction('cache/setFamilyValue', prepareEntry);

export const selectUserValue = (state, name) => state.cache.userValues[name];
export const selectFamilyValue = (state, name) => state.cache.familyValues[name];

const EMPTY_COLLECTIONS = Object.fromEntries(COLLECTION_NAMES.map((name) => [name, {}]));

const initialState = {
  schema: CACHE_SCHEMA,
  cursor: null,
  // The keys of the queued writes whose effect the records have. A second application can differ.
  appliedKeys: [],
  account: null,
  ...EMPTY_COLLECTIONS,
  userValues: {},
  familyValues: {},
};

function mergeRecords(records, changedRecords = [], deletedIds = []) {
  const merged = { ...records };
  for (const id of deletedIds) {
    delete merged[id];
  }
  for (const record of changedRecords) {
    merged[record.id] = record;
  }
  return merged;
}

function applyPull(state, pull) {
  const { cursor, isReset, account = state.account, changes, deletions, appliedKeys = [] } = pull;
  const next = { ...state, ...(isReset && EMPTY_COLLECTIONS), cursor, account, appliedKeys };
  if (account.family.id !== state.account?.family.id || account.access !== state.account.access) {
    next.familyValues = initialState.familyValues;
  }
  for (const name of COLLECTION_NAMES) {
    if (changes[name] || deletions[name]) {
      next[name] = mergeRecords(next[name], changes[name], deletions[name]);
    }
  }
  return next;
}

// Not a slice: Immer would visit and freeze thousands of records on every reset and rehydration.
export function cacheReducer(state = initialState, { type, payload }) {
  switch (type) {
    case changesPulled.type:
      return applyPull(state, payload);
    case setUserValue.type:
      return { ...state, userValues: { ...state.userValues, ...payload } };
    case setFamilyValue.type:
      return { ...state, familyValues: { ...state.familyValues, ...payload } };
    case sessionEnded.type:
      return initialState;
    default:
      return state;
  }
}
