import { useSelector } from 'react-redux';
import { ListRow, RowGroup, ScrollScreen, Section } from '../../../components';
import { selectAccess, selectActivePlayer, selectPlayers } from '../../../store';
import { PlayerHeader } from '../../players/components/PlayerHeader';
import { ReminderBell } from '../../reminders/components/ReminderBell';
import { SpreadsheetRows } from '../../spreadsheets/components/SpreadsheetRows';

export function MoreScreen({ navigation }) {
  const players = useSelector(selectPlayers);
  const activePlayer = useSelector(selectActivePlayer);
  const hasFullAccess = useSelector(selectAccess) === 'full';
  return (
    <ScrollScreen header={<PlayerHeader right={<ReminderBell />} />}>
      {activePlayer ? (
        <Section title={`For ${activePlayer.name}`}>
          <RowGroup>
            <ListRow
              icon="food-apple-outline"
              title="Meals"
              subtitle="Before, between and after matches"
              onPress={() => navigation.navigate('Meals')}
            />
          </RowGroup>
        </Section>
      ) : null}
      <Section title="Your family">
        <RowGroup>
          <ListRow
            icon="tennis"
            title="Players"
            subtitle={players.map(({ name }) => name).join(', ')}
            onPress={() => navigation.navigate('Players')}
          />
        </RowGroup>
      </Section>
      {hasFullAccess ? (
        <Section title="Spreadsheets">
          <SpreadsheetRows />
        </Section>
      ) : null}
    </ScrollScreen>
  );
}
