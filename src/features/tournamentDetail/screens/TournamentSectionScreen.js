import { useSelector } from 'react-redux';
import { ScreenHeader, ScrollScreen } from '../../../components';
import { selectRecord } from '../../../store';
import { MissingTournament } from '../../tournaments/components/MissingTournament';
import { OpenSection } from '../components/OpenSection';

/** One section that the tournament's screen has folded into a row. */
export function TournamentSectionScreen({ route }) {
  const { tournamentId, section } = route.params;
  const tournament = useSelector((state) => selectRecord(state, 'tournaments', tournamentId));
  if (!tournament) {
    return <MissingTournament />;
  }
  return (
    <ScrollScreen header={<ScreenHeader title={tournament.name} />}>
      <OpenSection name={section} tournament={tournament} />
    </ScrollScreen>
  );
}
