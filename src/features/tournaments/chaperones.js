import { createSelector } from '@reduxjs/toolkit';
import { normalizeSearchText } from '../../../server/src/domain/searchText.js';
import { selectAccount } from '../../store';
import { selectTournaments } from './selectors';

const MAX_SUGGESTION_COUNT = 8;

/** The members' names, then the chaperones of the latest tournaments, each once. */
export const selectChaperoneNames = createSelector(
  [(state) => selectAccount(state).members, selectTournaments],
  (members, tournaments) => {
    const names = [
      ...members.map(({ displayName }) => displayName),
      ...tournaments.map(({ chaperoneName }) => chaperoneName).reverse(),
    ];
    const nameByKey = new Map();
    for (const name of names.filter(Boolean)) {
      const key = normalizeSearchText(name);
      nameByKey.set(key, nameByKey.get(key) ?? name);
    }
    return [...nameByKey.values()].slice(0, MAX_SUGGESTION_COUNT);
  },
);
