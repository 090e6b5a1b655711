import { useSelector } from 'react-redux';
import { selectRecord } from '../../../store';
import { MissingTournament } from '../../tournaments/components/MissingTournament';
import { MatchForm } from '../components/MatchForm';

export function MatchFormScreen({ route: { params } }) {
  const tournament = useSelector((state) =>
    selectRecord(state, 'tournaments', params.tournamentId),
  );
  return tournament ? <MatchForm tournament={tournament} {...params} /> : <MissingTournament />;
}
