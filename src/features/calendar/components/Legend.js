import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Avatar, Text } from '../../../components';
import { selectPlayers } from '../../../store';
import { layout, spacing } from '../../../theme';
import { DeadlineDot } from './DayMarks';

function LegendItem({ label, children }) {
  return (
    <View style={styles.item}>
      {children}
      <Text variant="caption" style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

/** Hidden from screen readers: each day's label already names its players. */
export const Legend = memo(function Legend() {
  const players = useSelector(selectPlayers);
  return (
    <View aria-hidden style={styles.legend}>
      {players.map((player) => (
        <LegendItem key={player.id} label={player.name}>
          <Avatar name={player.name} colorIndex={player.colorIndex} size={22} />
        </LegendItem>
      ))}
      <LegendItem label="Deadline">
        <DeadlineDot />
      </LegendItem>
    </View>
  );
});

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.lg,
    rowGap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.sm,
  },
  item: { ...layout.row, gap: spacing.xs, maxWidth: '100%' },
  label: { flexShrink: 1 },
});
