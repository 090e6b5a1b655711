import { useSelector } from 'react-redux';
import { ViewOnlyScreen } from '../../../components';
import { selectAccess, selectActivePlayerId, selectPlayers } from '../../../store';
import { PlayerHeader } from '../../players/components/PlayerHeader';
import { ReminderBell } from '../../reminders/components/ReminderBell';
import { Chat } from '../components/Chat';

export function AssistantScreen() {
  const access = useSelector(selectAccess);
  const players = useSelector(selectPlayers);
  const activePlayerId = useSelector(selectActivePlayerId);
  const header = <PlayerHeader right={<ReminderBell />} />;

  if (access !== 'full') {
    return <ViewOnlyScreen header={header} subject="the assistant" />;
  }
  return players.map((player) => (
    <Chat key={player.id} header={header} player={player} isActive={player.id === activePlayerId} />
  ));
}
