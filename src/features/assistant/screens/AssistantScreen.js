import { useState } from 'react';
import { useSelector } from 'react-redux';
import { ScrollScreen, ViewOnlyState } from '../../../components';
import { selectAccess, selectActivePlayer } from '../../../store';
import { PlayerHeader } from '../../players/components/PlayerHeader';
import { ReminderBell } from '../../reminders/components/ReminderBell';
import { Chat } from '../components/Chat';

export function AssistantScreen({ navigation }) {
  const access = useSelector(selectAccess);
  const player = useSelector(selectActivePlayer);
  // Held here, so that switching players keeps what was typed.
  const [draftText, setDraftText] = useState('');
  const header = <PlayerHeader right={<ReminderBell />} />;

  if (access !== 'full') {
    return (
      <ScrollScreen header={header}>
        <ViewOnlyState
          subject="the assistant"
          onOpenCalendar={() => navigation.navigate('Calendar')}
        />
      </ScrollScreen>
    );
  }
  return player ? (
    <Chat
      key={player.id}
      header={header}
      player={player}
      draftText={draftText}
      setDraftText={setDraftText}
    />
  ) : null;
}
