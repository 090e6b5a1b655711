import { useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { Card } from '../../../components';
import { createThemedStyles, durations, radius, spacing } from '../../../theme';

const DOT_DELAYS_MS = [0, 150, 300];

function Dot({ delayMs }) {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    const pulse = withRepeat(withTiming(0.3, { duration: durations.long }), -1, true);
    opacity.set(withDelay(delayMs, pulse));
  }, [delayMs, opacity]);

  return <Animated.View style={[styles.dot, pulseStyle]} />;
}

export function TypingIndicator() {
  const styles = useStyles();
  return (
    <Card accessible role="progressbar" aria-label="The assistant is typing" style={styles.bubble}>
      {DOT_DELAYS_MS.map((delayMs) => (
        <Dot key={delayMs} delayMs={delayMs} />
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bubble: { flexDirection: 'row', alignSelf: 'flex-start', gap: spacing.xs + 2 },
  dot: { width: 8, height: 8, borderRadius: radius.full, backgroundColor: colors.textMuted },
}));
