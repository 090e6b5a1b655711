import { useWatch } from 'react-hook-form';
import { useSelector } from 'react-redux';
import { selectRecord } from '../../../store';
import { ConflictBanner } from '../../tournaments/components/ConflictBanner';
import { listTournamentConflicts } from '../../tournaments/conflicts';
import { selectTournaments } from '../../tournaments/selectors';

/** The conflicts of `kind` that the form's current values would have. They never block a save. */
export function ConflictWarnings({ id, playerId, kind }) {
  const tournaments = useSelector(selectTournaments);
  const hasPlayer = useSelector((state) => Boolean(selectRecord(state, 'players', playerId)));
  const [name, startDate, endDate, city, address, chaperoneName, status] = useWatch({
    name: ['name', 'startDate', 'endDate', 'city', 'address', 'chaperoneName', 'status'],
  });
  // Another phone can delete the player while the form is open.
  if (!hasPlayer) {
    return null;
  }
  const tournament = {
    id,
    playerId,
    name: name.trim(),
    startDate,
    endDate,
    city: city.trim(),
    address: address.trim(),
    chaperoneName: chaperoneName.trim(),
    status,
  };
  return listTournamentConflicts(tournament, tournaments)
    .filter((conflict) => conflict.kind === kind)
    .map((conflict) => <ConflictBanner key={conflict.key} conflict={conflict} isDraft />);
}
