import { useSelector } from 'react-redux';
import { ConflictBanner } from '../../tournaments/components/ConflictBanner';
import { listTournamentConflicts } from '../../tournaments/conflicts';
import { selectTournaments } from '../../tournaments/selectors';

/** Names the player's other tournaments on the days of `tournament`. */
export function OverlapWarnings({ tournament }) {
  const tournaments = useSelector(selectTournaments);
  const ownTournaments = tournaments.filter(({ playerId }) => playerId === tournament.playerId);
  return listTournamentConflicts(tournament, ownTournaments).map((conflict) => (
    <ConflictBanner key={conflict.key} conflict={conflict} />
  ));
}
