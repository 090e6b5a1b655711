import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { selectCollection, selectPlayers } from '../../../store';
import { useNow } from '../../../utils/clock';
import { getCountdown } from '../../../utils/countdown';
import { findEarliestDeadline } from '../../tournaments/deadlines';

/** @returns {{player: object, deadline: object | null, countdown: object | null}[]} */
export function usePlayerDeadlines() {
  const players = useSelector(selectPlayers);
  const tournamentsById = useSelector((state) => selectCollection(state, 'tournaments'));
  const now = useNow();
  return useMemo(() => {
    const tournaments = Object.values(tournamentsById);
    return players.map((player) => {
      const deadline = findEarliestDeadline(
        tournaments.filter(({ playerId }) => playerId === player.id),
        now,
      );
      return { player, deadline, countdown: deadline && getCountdown(deadline.at, now) };
    });
  }, [players, tournamentsById, now]);
}
