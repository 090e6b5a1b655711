import { createSelector } from '@reduxjs/toolkit';
import { selectCollection } from '../../store';
import { groupBy } from '../../utils/groupBy';
import { getRecordSeason } from './importRules';

/** The exportable records of `collection` by season. A null `playerId` means all players. */
export const selectRecordsBySeason = createSelector(
  [
    (state, collection) => selectCollection(state, collection),
    (state) => selectCollection(state, 'tournaments'),
    (_state, collection) => collection,
    (_state, _collection, playerId) => playerId,
  ],
  (records, tournaments, collection, playerId) =>
    groupBy(
      Object.values(records).filter((record) => playerId === null || record.playerId === playerId),
      (record) => getRecordSeason(collection, record, tournaments),
    ),
);
