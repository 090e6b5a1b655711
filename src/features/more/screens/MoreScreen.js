import { useSelector } from 'react-redux';
import { ListRow, RowGroup, ScrollScreen, Section } from '../../../components';
import { selectPlayers } from '../../../store';
import { PlayerHeader } from '../../players/components/PlayerHeader';

export function MoreScreen({ navigation }) {
  const players = useSelector(selectPlayers);
  return (
    <ScrollScreen header={<PlayerHeader />}>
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
    </ScrollScreen>
  );
}
