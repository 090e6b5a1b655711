import { useDeferredValue, useState } from 'react';
import { useSelector } from 'react-redux';
import { ScrollScreen, ViewOnlyState } from '../../../components';
import { selectAccess, selectActivePlayer } from '../../../store';
import { PlayerHeader } from '../../players/components/PlayerHeader';
import { ReminderBell } from '../../reminders/components/ReminderBell';
import { Chat } from '../components/Chat';

const HEADER = <PlayerHeader right={<ReminderBell />} />;

export function AssistantScreen({ navigation }) {
  const access = useSelector(selectAccess);
  // The switcher closes and the header changes first, and the other player's chat follows.
  const player = useDeferredValue(useSelector(selectActivePlayer));
  // Held here, so that switching players keeps what was typed.
  const [draftText, setDraftText] = useState('');

  if (access !== 'full') {
    return (
      <ScrollScreen header={HEADER}>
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
      header={HEADER}
      player={player}
      draftText={draftText}
      setDraftText={setDraftText}
    />
  ) : null;
}
