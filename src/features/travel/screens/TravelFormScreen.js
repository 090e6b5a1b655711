import { useSelector } from 'react-redux';
import { selectRecord } from '../../../store';
import { MissingTournament } from '../../tournaments/components/MissingTournament';
import { TravelForm } from '../components/TravelForm';

export function TravelFormScreen({ route }) {
  const { tournamentId, ...recordParams } = route.params;
  const tournament = useSelector((state) => selectRecord(state, 'tournaments', tournamentId));
  return tournament ? (
    <TravelForm tournament={tournament} {...recordParams} />
  ) : (
    <MissingTournament />
  );
}
