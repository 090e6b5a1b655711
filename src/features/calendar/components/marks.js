import { StyleSheet, View } from 'react-native';
import { radius, spacing, useTheme } from '../../../theme';

export const MARK_SIZE = 6;

/** The player's color, or a neutral one without a `player`. */
function useMarkColor(player) {
  const { colors, playerColors } = useTheme();
  return player ? playerColors[player.colorIndex % playerColors.length].mark : colors.textMuted;
}

/** One day of a tournament's span. An edge that is not the span's start or end joins the next day. */
export function SpanSegment({ player, isStart, isEnd }) {
  const backgroundColor = useMarkColor(player);
  return (
    <View
      style={[styles.segment, isStart && styles.start, isEnd && styles.end, { backgroundColor }]}
    />
  );
}

export function DeadlineDot({ player }) {
  return <View style={[styles.dot, { backgroundColor: useMarkColor(player) }]} />;
}

const styles = StyleSheet.create({
  // The overlap hides the seam between cells whose width is fractional.
  segment: { height: MARK_SIZE, marginHorizontal: -0.5 },
  start: {
    marginLeft: spacing.xs,
    borderTopLeftRadius: MARK_SIZE / 2,
    borderBottomLeftRadius: MARK_SIZE / 2,
  },
  end: {
    marginRight: spacing.xs,
    borderTopRightRadius: MARK_SIZE / 2,
    borderBottomRightRadius: MARK_SIZE / 2,
  },
  dot: { width: MARK_SIZE, height: MARK_SIZE, borderRadius: radius.full },
});
