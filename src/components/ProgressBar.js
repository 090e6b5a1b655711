import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { createThemedStyles, durations, radius } from '../theme';
import { useTransitionStyle } from './useTransitionStyle';

/** `progress` is clamped to the range 0 to 1. */
export function ProgressBar({ progress, label, style }) {
  const styles = useStyles();
  const percent = Math.round(Math.min(Math.max(progress || 0, 0), 1) * 100);
  const transition = useTransitionStyle('width', durations.long);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <Animated.View style={[styles.fill, { width: `${percent}%` }, transition]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    height: 8,
    overflow: 'hidden',
    borderRadius: radius.full,
    backgroundColor: colors.track,
  },
  fill: { height: '100%', borderRadius: radius.full, backgroundColor: colors.accentText },
}));
