import { createSelector } from '@reduxjs/toolkit';
import { ENUMS } from '../../api/generated/constants';
import {
  selectActivePlayerId,
  selectCollection,
  selectFamilyValue,
  setFamilyValue,
  STABLE_RESULT,
} from '../../store';
import { compareKeys } from '../../utils/compareKeys';
import { groupBySchool } from './contactRules';
import { STEPS } from './stepCatalog';

const RATING_SYSTEM_VALUE = 'ratingSystem';

const createPlayerRecordsSelector = (collection) =>
  createSelector(
    [(state) => selectCollection(state, collection), selectActivePlayerId],
    (recordsById, playerId) =>
      Object.values(recordsById).filter((record) => record.playerId === playerId),
    STABLE_RESULT,
  );

/** Ignores stored keys that are not in `STEPS`, as from a newer version of the app. */
export const selectDoneStepKeys = createSelector(
  [createPlayerRecordsSelector('collegeSteps')],
  (records) =>
    STEPS.map(({ key }) => key).filter((key) =>
      records.some(({ stepKey, done }) => done && stepKey === key),
    ),
);

const compareOldestFirst = (a, b) =>
  compareKeys(a.recordedOn, b.recordedOn) || compareKeys(a.id, b.id);

export const setRatingSystem = (system) => setFamilyValue(RATING_SYSTEM_VALUE, system);

/** The systems that the active player has ratings in, the one shown, and its ratings, oldest first. */
export const selectRatingHistory = createSelector(
  [
    createPlayerRecordsSelector('ratings'),
    (state) => selectFamilyValue(state, RATING_SYSTEM_VALUE),
  ],
  (playerRatings, chosenSystem) => {
    const usedSystems = new Set(playerRatings.map(({ system }) => system));
    const systems = ENUMS.Rating.system.filter((system) => usedSystems.has(system));
    const system = usedSystems.has(chosenSystem) ? chosenSystem : (systems[0] ?? 'utr');
    const ratings = playerRatings.filter((rating) => rating.system === system);
    return { systems, system, ratings: ratings.sort(compareOldestFirst) };
  },
);

/** The active player's latest rating in each system. */
export const selectLatestRatings = createSelector(
  [createPlayerRecordsSelector('ratings')],
  (ratings) =>
    ENUMS.Rating.system.flatMap((system) =>
      ratings
        .filter((rating) => rating.system === system)
        .sort(compareOldestFirst)
        .slice(-1),
    ),
);

export const selectSchools = createSelector(
  [createPlayerRecordsSelector('coachContacts')],
  groupBySchool,
);
