import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import {
  Avatar,
  ListRow,
  RowGroup,
  ScreenHeader,
  ScrollScreen,
  Text,
  ViewOnlyScreen,
  WaitingToSync,
} from '../../../components';
import { useFamilyToday } from '../../../hooks/useFamilyToday';
import { selectAccess, selectPlayers } from '../../../store';
import { spacing } from '../../../theme';
import { joinDetails } from '../../../utils/joinDetails';
import { AddPlayerButton } from '../components/AddPlayerButton';
import { useDivisionLabel } from '../hooks/useDivisionLabel';
import { PLAY_STYLE_OPTIONS } from '../playerForm';
import { formatAge } from '../playerLabels';

function PlayerRow({ player, onPress }) {
  const today = useFamilyToday();
  const divisionLabel = useDivisionLabel(player.birthDate);
  const playStyle = PLAY_STYLE_OPTIONS.find(({ value }) => value === player.playStyle);
  return (
    <ListRow
      leading={<Avatar name={player.name} colorIndex={player.colorIndex} />}
      title={player.name}
      subtitle={joinDetails([formatAge(player, today), divisionLabel, playStyle.label])}
      onPress={onPress}
    >
      {player.allergies.length > 0 ? (
        <Text variant="secondary">Allergies: {player.allergies.join(', ')}</Text>
      ) : null}
      <WaitingToSync id={player.id} style={styles.badge} />
    </ListRow>
  );
}

export function PlayersScreen({ navigation }) {
  const players = useSelector(selectPlayers);
  const hasFullAccess = useSelector(selectAccess) === 'full';
  const header = <ScreenHeader title="Players" />;

  if (!hasFullAccess) {
    return <ViewOnlyScreen header={header} subject="player profiles" />;
  }

  return (
    <ScrollScreen
      header={header}
      footer={<AddPlayerButton onPress={() => navigation.navigate('PlayerForm')} />}
    >
      <RowGroup>
        {players.map((player) => (
          <PlayerRow
            key={player.id}
            player={player}
            onPress={() => navigation.navigate('PlayerForm', { playerId: player.id })}
          />
        ))}
      </RowGroup>
      <Text variant="secondary" align="center">
        Each player has their own tournaments and season.
      </Text>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ badge: { marginTop: spacing.xs } });
