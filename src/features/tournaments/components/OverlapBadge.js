import { useSelector } from 'react-redux';
import { Badge } from '../../../components';
import { useToday } from '../../../utils/clock';
import { selectHasOverlap } from '../conflictSelectors';
import { getPhase } from '../phase';

/** Marks a tournament that shares a day with another of the same player, until it is over. */
export function OverlapBadge({ tournament }) {
  const isOver = getPhase(tournament, useToday()) === 'after';
  const hasOverlap = useSelector((state) => selectHasOverlap(state, tournament.id));
  return hasOverlap && !isOver ? (
    <Badge icon="alert-outline" tone="warning" label="Overlaps" />
  ) : null;
}
