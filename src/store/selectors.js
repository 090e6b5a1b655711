import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { getPurchaseId } from '../../server/src/domain/purchase.js';
import { selectUserValue, setUserValue } from './cacheReducer';
import { COLLECTIONS } from './collections';
import { getWrittenExpenses, isExpenseWrite } from './expenseOverlay';
import { listRecords } from './listRecords';
import {
  applyChanges,
  applyWrite,
  expandWrite,
  getWrittenRecords,
  listRelations,
  resolveParents,
} from './overlay';
import { selectIsSyncBlocked } from './syncSlice';
import { isWriteForFamily } from './writes';

/** @import { Account, CollectionName, Player, RecordOf } from '../api/types' */

function hasSameEntries(first, second) {
  if (first === second) {
    return true;
  }
  const keys = Object.keys(first);
  return (
    keys.every((key) => first[key] === second[key]) && keys.length === Object.keys(second).length
  );
}

/** Makes a selector return its previous array or object while the entries are the same. */
export const STABLE_RESULT = {
  memoize: lruMemoize,
  memoizeOptions: { resultEqualityCheck: hasSameEntries },
  // Returning an input unchanged is intended here, not the mistake that this check looks for.
  devModeChecks: { identityFunctionCheck: 'never' },
};

const selectCachedAccount = (state) => state.cache.account;

const selectVisibleWrites = createSelector(
  [
    (state) => state.queue.pending,
    (state) => state.cache.appliedKeys,
    (state) => selectCachedAccount(state)?.family.id,
  ],
  (writes, appliedKeys, familyId) =>
    writes
      .filter((write) => !appliedKeys.includes(write.key) && isWriteForFamily(write, familyId))
      .flatMap((write) => expandWrite(write)),
);

const isWriteTo = (collection, write) =>
  collection === 'expenses' ? isExpenseWrite(write) : write.collection === collection;

const createWritesSelector = (collection) =>
  createSelector(
    [selectVisibleWrites],
    (writes) => writes.filter((write) => isWriteTo(collection, write)),
    STABLE_RESULT,
  );

const collectionSelectors = {};

// The orphans and the written records are few, and are selected apart, so that a save neither scans
// nor compares the collection, and a parent's change does not copy it.
function createCollectionSelector(collection) {
  const relations = listRelations(collection);
  const parentSelectors = relations.map(({ parent }) => collectionSelectors[parent]);
  const selectCachedRecords = (state) => state.cache[collection];

  const selectOrphans = createSelector(
    [selectCachedRecords, ...parentSelectors],
    (records, ...parentRecords) => {
      const resolve = (record) => resolveParents(record, relations, parentRecords);
      const orphans = listRecords(records).filter((record) => resolve(record) !== record);
      return Object.fromEntries(orphans.map((orphan) => [orphan.id, resolve(orphan)]));
    },
    STABLE_RESULT,
  );
  const getWritten = collection === 'expenses' ? getWrittenExpenses : getWrittenRecords;
  const selectWrittenRecords = createSelector(
    [selectCachedRecords, createWritesSelector(collection), ...parentSelectors],
    (records, writes, ...parentRecords) =>
      Object.fromEntries(
        Object.entries(getWritten(records, writes)).map(([id, record]) => [
          id,
          resolveParents(record, relations, parentRecords),
        ]),
      ),
    STABLE_RESULT,
  );
  return createSelector(
    [selectCachedRecords, selectOrphans, selectWrittenRecords],
    (records, orphans, written) => applyChanges(records, { ...orphans, ...written }),
    { devModeChecks: STABLE_RESULT.devModeChecks },
  );
}

// `COLLECTIONS` lists parents before their children.
for (const collection of Object.keys(COLLECTIONS)) {
  collectionSelectors[collection] = createCollectionSelector(collection);
}

/**
 * Returns `{ [id]: record }`: the cache with the pending writes applied.
 *
 * @type {<C extends CollectionName>(state: object, collection: C) => Record<string, RecordOf<C>>}
 */
export const selectCollection = (state, collection) => collectionSelectors[collection](state);

/** @type {<C extends CollectionName>(state: object, collection: C, id: string) => RecordOf<C> | undefined} */
export const selectRecord = (state, collection, id) => selectCollection(state, collection)[id];

export const selectShares = (state, purchaseId) =>
  listRecords(selectCollection(state, 'expenses')).filter(
    (expense) => getPurchaseId(expense) === purchaseId,
  );

export const selectParentName = (state, record) =>
  selectRecord(state, 'tournaments', record?.tournamentId)?.name ??
  selectRecord(state, 'players', record?.playerId)?.name;

const applySettingsWrites = (settings, writes) =>
  writes.reduce((result, write) => applyWrite(result, write), settings);

/** @type {(state: object) => Account | null} */
export const selectAccount = createSelector(
  [selectCachedAccount, createWritesSelector('user'), createWritesSelector('family')],
  (account, userWrites, familyWrites) =>
    account && {
      ...account,
      user: applySettingsWrites(account.user, userWrites),
      family: applySettingsWrites(account.family, familyWrites),
    },
);

/** @returns {Account['access'] | null} */
export const selectAccess = (state) => selectCachedAccount(state)?.access ?? null;

export function selectIsScheduleOnly(state) {
  const { members = [], user } = selectCachedAccount(state) ?? {};
  return members.some(({ userId, isScheduleOnly }) => isScheduleOnly && userId === user.id);
}

export const selectHasLoaded = (state) =>
  selectCachedAccount(state) !== null && state.queue.status !== 'unread';

const selectPendingIds = createSelector(
  [selectVisibleWrites],
  (writes) => new Set(writes.map((write) => write.id)),
);

/** The share of a split is also pending while its purchase is. */
export const selectIsPending = (state, id) =>
  selectPendingIds(state).has(id) ||
  selectPendingIds(state).has(selectRecord(state, 'expenses', id)?.splitId);

/** A write in flight is pending, but it is not marked until sending fails or is slow. */
export const selectIsWaitingToSync = (state, id) =>
  selectIsSyncBlocked(state) && selectIsPending(state, id);

// A view-only member receives no `createdAt`.
const getPlayerSortKey = (player) => `${player.createdAt ?? ''} ${player.name}`;

/**
 * The family's players, in the order in which they were added.
 *
 * @type {(state: object) => Player[]}
 */
export const selectPlayers = createSelector([collectionSelectors.players], (players) =>
  Object.values(players).sort((first, second) =>
    getPlayerSortKey(first).localeCompare(getPlayerSortKey(second)),
  ),
);

export const setActivePlayerId = (playerId) => setUserValue('activePlayerId', playerId);

/** Falls back to the first player when none was chosen or the chosen one was deleted. */
export const selectActivePlayer = (state) =>
  selectRecord(state, 'players', selectUserValue(state, 'activePlayerId')) ??
  selectPlayers(state)[0] ??
  null;

export const selectActivePlayerId = (state) => selectActivePlayer(state)?.id ?? null;
