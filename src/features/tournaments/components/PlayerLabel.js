import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Avatar, Text } from '../../../components';
import { selectPlayers } from '../../../store';
import { layout, spacing } from '../../../theme';

/** Names the player of a tournament, in a family that has more than one. */
export function PlayerLabel({ playerId }) {
  const players = useSelector(selectPlayers);
  const player = players.find(({ id }) => id === playerId);
  if (!player || players.length === 1) {
    return null;
  }
  return (
    <View style={styles.row}>
      <Avatar name={player.name} colorIndex={player.colorIndex} size={24} />
      <Text variant="label" color="textMuted" style={styles.name}>
        For {player.name}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { ...layout.row, gap: spacing.sm },
  name: { flexShrink: 1 },
});
