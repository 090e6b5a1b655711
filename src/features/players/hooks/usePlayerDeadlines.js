import { useSelector } from 'react-redux';
import { selectPlayers } from '../../../store';
import { useClockValue, useNow } from '../../../utils/clock';
import { getCountdown } from '../../../utils/countdown';
import { findEarliestDeadline } from '../../tournaments/deadlines';
import { selectTournaments } from '../../tournaments/selectors';

/** @import { Player } from '../../../api/types' */

function listPlayerDeadlines(players, tournaments, now) {
  return players.map((player) => {
    const deadline = findEarliestDeadline(
      tournaments.filter(({ playerId }) => playerId === player.id),
      now,
    );
    return { player, deadline, countdown: deadline && getCountdown(deadline.closesAt, now) };
  });
}

/** @returns {{player: Player, deadline: object | null, countdown: object | null}[]} */
export function usePlayerDeadlines() {
  return listPlayerDeadlines(useSelector(selectPlayers), useSelector(selectTournaments), useNow());
}

/** Whether the next deadline of a player other than `playerId` is under 72 hours away. */
export function useHasSiblingDeadline(playerId) {
  const siblings = useSelector(selectPlayers).filter(({ id }) => id !== playerId);
  const tournaments = useSelector(selectTournaments);
  return useClockValue((now) =>
    listPlayerDeadlines(siblings, tournaments, now).some(({ countdown }) => countdown?.isSoon),
  );
}
