import { useSelector } from 'react-redux';
import { Banner } from '../../../components';
import { useSaveWrites } from '../../../hooks/useSaveWrites';
import { buildUpdate } from '../../../store';
import { useToday } from '../../../utils/clock';
import { toStatusFields } from '../../tournaments/displayStatus';
import { selectTournamentMatches } from '../../tournaments/matchSelectors';
import { isAwaitingCompletion } from '../../tournaments/phase';

/** Renders nothing unless `tournament` is over and still to be marked completed. */
export function CompletionOffer({ tournament }) {
  const saveWrites = useSaveWrites();
  const today = useToday();
  const matches = useSelector((state) => selectTournamentMatches(state, tournament.id));
  if (!isAwaitingCompletion(tournament, { today, matches })) {
    return null;
  }

  function markCompleted() {
    const write = buildUpdate('tournaments', tournament.id, toStatusFields('completed'));
    saveWrites([write], { toast: 'Marked completed' });
  }

  return (
    <Banner
      tone="accent"
      icon="flag-checkered"
      message={`${tournament.name} is over.`}
      action={{ label: 'Mark completed', onPress: markCompleted }}
    />
  );
}
