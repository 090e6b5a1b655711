import { useSelector } from 'react-redux';
import { Banner, Deferred, ScreenHeader, ScrollScreen } from '../../../components';
import { selectAccess, selectRecord } from '../../../store';
import { ChecklistSection } from '../../checklist/components/ChecklistSection';
import { TournamentExpenses } from '../../expenses/components/TournamentExpenses';
import { TournamentReminders } from '../../reminders/components/TournamentReminders';
import { useRefreshControl } from '../../sync/hooks/useRefreshControl';
import { TravelSection } from '../../travel/components/TravelSection';
import { DeadlineCards } from '../components/DeadlineCards';
import { DetailsSection } from '../components/DetailsSection';
import { MissingTournament } from '../components/MissingTournament';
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
      {/* Usually below the first screenful. */}
      <Deferred>
        {hasFullAccess ? <TournamentExpenses tournamentId={tournament.id} /> : null}
        <TournamentReminders tournament={tournament} />
        <DetailsSection tournament={tournament} onEdit={onEdit} />
      </Deferred>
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
      {/* The screen starts to slide in with its deadlines, and the rest follows. */}
      <Deferred>
        <Sections tournament={tournament} hasFullAccess={hasFullAccess} onEdit={onEdit} />
      </Deferred>
    </ScrollScreen>
  );
}
