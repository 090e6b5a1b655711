import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { createThemedStyles, layout, radius, spacing } from '../theme';
import { Card } from './Card';

const PULSE_DURATION_MS = 800;

/** A pulsing placeholder for a screen's first load. */
export function Skeleton({ rowCount = 3, hasSummary = false, style }) {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.list, style, pulseStyle]}
    >
      {hasSummary ? <View style={styles.summary} /> : null}
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} style={styles.row}>
          <View style={styles.square} />
          <View style={styles.lines}>
            <View style={styles.line} />
            <View style={[styles.line, styles.shortLine]} />
          </View>
        </Card>
      ))}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: { gap: spacing.md },
  summary: { height: 140, borderRadius: radius.card, backgroundColor: colors.track },
  row: { ...layout.row, gap: spacing.md },
  square: { width: 52, height: 52, borderRadius: radius.input, backgroundColor: colors.track },
  lines: { flex: 1, gap: spacing.md },
  line: { width: '80%', height: 14, borderRadius: radius.full, backgroundColor: colors.track },
  shortLine: { width: '50%' },
}));
