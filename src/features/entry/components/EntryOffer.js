import { useSelector } from 'react-redux';
import { Banner } from '../../../components';
import { selectRecord } from '../../../store';
import { useEntry } from '../hooks/useEntry';

/** Offers the status of a planned tournament. The caller shows it once the entry item is checked. */
export function EntryOffer({ tournamentId, style }) {
  const status = useSelector((state) => selectRecord(state, 'tournaments', tournamentId)?.status);
  const { enterTournament } = useEntry();
  return status === 'planned' ? (
    <Banner
      tone="accent"
      icon="check"
      message="Is the entry in?"
      action={{ label: 'Mark as entered', onPress: () => enterTournament(tournamentId) }}
      style={style}
    />
  ) : null;
}
