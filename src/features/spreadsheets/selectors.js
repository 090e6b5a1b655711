import { createSelector } from '@reduxjs/toolkit';
import { selectCollection } from '../../store';
import { getRecordSeason } from './importRules';

/** The exportable records of `collection` by season. A null `playerId` means all players. */
export const selectRecordsBySeason = createSelector(
  [
    (state, collection) => selectCollection(state, collection),
    (state) => selectCollection(state, 'tournaments'),
    (_state, collection) => collection,
    (_state, _collection, playerId) => playerId,
  ],
  (records, tournaments, collection, playerId) => {
    const recordsBySeason = {};
    for (const record of Object.values(records)) {
      if (playerId === null || record.playerId === playerId) {
        const season = getRecordSeason(collection, record, tournaments);
        recordsBySeason[season] ??= [];
        recordsBySeason[season].push(record);
      }
    }
    return recordsBySeason;
  },
);
