import { createSelector } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';
import { useFamilyToday } from '../../../hooks/useFamilyToday';
import { selectTournaments } from '../../tournaments/selectors';
import { formatDivision } from '../playerLabels';

const selectIsUstaFamily = createSelector([selectTournaments], (tournaments) =>
  tournaments.some(({ circuit }) => circuit === 'usta'),
);

/**
 * Today's USTA division and its last day. Null for a family that has no USTA tournament.
 *
 * @param {?string} [birthDate]
 */
export function useDivisionLabel(birthDate) {
  const today = useFamilyToday();
  return useSelector(selectIsUstaFamily) && birthDate ? formatDivision(birthDate, today) : null;
}
