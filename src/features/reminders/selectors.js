import { createSelector } from '@reduxjs/toolkit';
import { selectCollection } from '../../store';

/** @type {(state: object) => import('./plannedReminders').ReminderRecords} */
export const selectReminderRecords = createSelector(
  ['players', 'tournaments', 'travelItems', 'reminders'].map(
    (collection) => (state) => selectCollection(state, collection),
  ),
  (players, tournaments, travelItems, reminders) => ({
    players,
    tournaments,
    travelItems,
    reminders,
  }),
);
