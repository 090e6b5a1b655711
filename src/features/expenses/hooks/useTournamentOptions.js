import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { createNewestFirstComparator } from '../expenseFilter';
import { describeTournament } from '../expenseLabels';
import { selectTournamentsById } from '../selectors';

const NO_TOURNAMENT_OPTION = {
  value: null,
  label: 'None',
  description: 'Lessons, gear and other season costs',
};

/** The tournaments that an expense of `playerId` can be on, as the options of a sheet. */
export function useTournamentOptions(playerId) {
  const tournaments = useSelector(selectTournamentsById);
  return useMemo(
    () => [
      NO_TOURNAMENT_OPTION,
      ...Object.values(tournaments)
        .filter((tournament) => tournament.playerId === playerId)
        .sort(createNewestFirstComparator('startDate'))
        .map((tournament) => ({
          value: tournament.id,
          label: tournament.name,
          description: describeTournament(tournament),
        })),
    ],
    [tournaments, playerId],
  );
}
