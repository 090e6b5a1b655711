import { useSelector } from 'react-redux';
import { Banner, ScreenHeader, ScrollScreen } from '../../../components';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import { selectAccess, selectRecord } from '../../../store';
import { ChecklistSection } from '../../checklist/components/ChecklistSection';
import { TournamentExpenses } from '../../expenses/components/TournamentExpenses';
import { TournamentReminders } from '../../reminders/components/TournamentReminders';
import { MissingTournament } from '../../tournaments/components/MissingTournament';
import { TravelSection } from '../../travel/components/TravelSection';
import { DeadlineCards } from '../components/DeadlineCards';
import { DetailsSection } from '../components/DetailsSection';
import { TournamentHeading } from '../components/TournamentHeading';
import { TournamentMenu } from '../components/TournamentMenu';

function Sections({ tournament, hasFullAccess, onEdit }) {
  return (
    <>
      {hasFullAccess ? (
        <>
          <TravelSection tournament={tournament} />
          <ChecklistSection tournament={tournament} />
        </>
      ) : (
        <Banner
          icon="lock-outline"
          title="View only"
          message="You’ll see travel, the checklist and expenses once the family’s owner subscribes."
        />
      )}
      {hasFullAccess ? <TournamentExpenses tournamentId={tournament.id} /> : null}
      <TournamentReminders tournament={tournament} />
      <DetailsSection tournament={tournament} onEdit={onEdit} />
    </>
  );
}

export function TournamentDetailScreen({ navigation, route }) {
  const { tournamentId } = route.params;
  const tournament = useSelector((state) => selectRecord(state, 'tournaments', tournamentId));
  const hasFullAccess = useSelector(selectAccess) === 'full';
  const refreshControl = useRefreshControl();
  if (!tournament) {
    return <MissingTournament />;
  }

  const openForm = () => navigation.navigate('TournamentForm', { tournamentId });
  const onEdit = hasFullAccess ? openForm : undefined;
  const menu = hasFullAccess ? <TournamentMenu tournament={tournament} /> : null;
  return (
    <ScrollScreen header={<ScreenHeader right={menu} />} refreshControl={refreshControl}>
      <TournamentHeading tournament={tournament} hasFullAccess={hasFullAccess} />
      <DeadlineCards tournament={tournament} onEdit={onEdit} />
      <Sections tournament={tournament} hasFullAccess={hasFullAccess} onEdit={onEdit} />
    </ScrollScreen>
  );
}
