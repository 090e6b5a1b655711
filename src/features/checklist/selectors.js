import { createSelector } from '@reduxjs/toolkit';
import { listRecords, selectCollection } from '../../store';
import { compareItems } from './checklistRules';

export const selectChecklistItems = createSelector(
  [(state) => selectCollection(state, 'checklistItems'), (_state, tournamentId) => tournamentId],
  (items, tournamentId) =>
    listRecords(items)
      .filter((item) => item.tournamentId === tournamentId)
      .sort(compareItems),
);

export const selectChecklistTemplates = createSelector(
  [(state) => selectCollection(state, 'checklistTemplates')],
  (templates) =>
    Object.values(templates).sort((first, second) => first.label.localeCompare(second.label)),
);
