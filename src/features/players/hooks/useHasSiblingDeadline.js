import { useSelector } from 'react-redux';
import { useClockValue } from '../../../utils/clock';
import { getCountdown } from '../../../utils/countdown';
import { findEarliestDeadline } from '../../tournaments/deadlines';
import { selectTournaments } from '../../tournaments/selectors';

/** Whether the next deadline of a player other than `playerId` is under 72 hours away. */
export function useHasSiblingDeadline(playerId) {
  const tournaments = useSelector(selectTournaments).filter(
    (tournament) => tournament.playerId !== playerId,
  );
  return useClockValue((now) => {
    const deadline = findEarliestDeadline(tournaments, now);
    return Boolean(deadline) && getCountdown(deadline.closesAt, now).isSoon;
  });
}
