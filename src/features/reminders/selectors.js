import { createSelector } from '@reduxjs/toolkit';
import { listRecords, selectCollection } from '../../store';

/** @type {(state: object) => import('./plannedReminders').ReminderRecords} */
export const selectReminderRecords = createSelector(
  ['players', 'tournaments', 'travelItems', 'matches', 'reminders'].map(
    (collection) => (state) => selectCollection(state, collection),
  ),
  (players, tournaments, travelItems, matches, reminders) => ({
    players,
    tournaments,
    travelItems,
    matches,
    reminders,
  }),
);

const pickRecords = (records, isIncluded) =>
  Object.fromEntries(
    listRecords(records)
      .filter(isIncluded)
      .map((record) => [record.id, record]),
  );

/** The same for one tournament, so that its screen does not plan the whole family's reminders. */
export const selectTournamentReminderRecords = createSelector(
  [selectReminderRecords, (_state, tournamentId) => tournamentId],
  ({ players, tournaments, travelItems, matches, reminders }, tournamentId) => {
    const isChild = (record) => record.tournamentId === tournamentId;
    return {
      players,
      tournaments: pickRecords(tournaments, ({ id }) => id === tournamentId),
      travelItems: pickRecords(travelItems, isChild),
      matches: pickRecords(matches, isChild),
      reminders: pickRecords(reminders, isChild),
    };
  },
);
