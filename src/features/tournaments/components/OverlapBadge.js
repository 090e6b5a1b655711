import { createSelector } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';
import { Badge } from '../../../components';
import { useToday } from '../../../utils/clock';
import { listConflicts } from '../conflicts';
import { getPhase } from '../phase';
import { selectTournaments } from '../selectors';

const selectOverlappingIds = createSelector(
  [selectTournaments, (_state, today) => today],
  (tournaments, today) => {
    const remaining = tournaments.filter((tournament) => getPhase(tournament, today) !== 'after');
    return new Set(
      listConflicts(remaining)
        .filter(({ kind }) => kind === 'overlap')
        .flatMap(({ first, second }) => [first.id, second.id]),
    );
  },
);

/** Marks a tournament that shares a day with another of the same player, until either is over. */
export function OverlapBadge({ tournament }) {
  const today = useToday();
  const isOverlapping = useSelector((state) =>
    selectOverlappingIds(state, today).has(tournament.id),
  );
  return isOverlapping ? <Badge icon="alert-outline" tone="warning" label="Overlaps" /> : null;
}
