import { useSelector } from 'react-redux';
import { Button, EmptyState, Screen, ScrollScreen, ViewOnlyScreen } from '../../../components';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import { selectAccess, selectActivePlayer } from '../../../store';
import { PlayerHeader } from '../../players/components/PlayerHeader';
import { ReminderBell } from '../../reminders/components/ReminderBell';
import { selectActivePlayerTournaments } from '../../tournaments/selectors';
import { RecentCompletionOffer } from '../components/RecentCompletionOffer';
import { TopCard } from '../components/TopCard';
import { TournamentList } from '../components/TournamentList';

export function TournamentsScreen({ navigation }) {
  const hasFullAccess = useSelector(selectAccess) === 'full';
  const player = useSelector(selectActivePlayer);
  const tournaments = useSelector(selectActivePlayerTournaments);
  const refreshControl = useRefreshControl();
  const header = <PlayerHeader right={<ReminderBell />} />;
  const openForm = () => navigation.navigate('TournamentForm');

  if (!hasFullAccess) {
    return (
      <ViewOnlyScreen
        header={header}
        refreshControl={refreshControl}
        subject="checklists, travel and notes"
      />
    );
  }

  if (tournaments.length === 0) {
    return (
      <ScrollScreen header={header} refreshControl={refreshControl}>
        <EmptyState
          title="No tournaments yet"
          message={`Add ${player.name}’s first one and we’ll keep an eye on every deadline.`}
        >
          <Button label="Add tournament" icon="plus" onPress={openForm} />
          <Button
            label="Import a spreadsheet"
            variant="secondary"
            icon="table-arrow-down"
            onPress={() => navigation.navigate('Import', { collection: 'tournaments' })}
          />
          <Button
            label="Ask assistant"
            variant="text"
            icon="message-text-outline"
            onPress={() => navigation.navigate('Assistant')}
          />
        </EmptyState>
      </ScrollScreen>
    );
  }

  return (
    <Screen header={header}>
      <TournamentList
        key={player.id}
        tournaments={tournaments}
        summary={
          <>
            <TopCard tournaments={tournaments} />
            <RecentCompletionOffer tournaments={tournaments} />
          </>
        }
        refreshControl={refreshControl}
        onAdd={openForm}
      />
    </Screen>
  );
}
