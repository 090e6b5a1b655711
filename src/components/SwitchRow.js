import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { createThemedStyles, durations, radius } from '../theme';
import { ListRow } from './ListRow';
import { useTransitionStyle } from './useTransitionStyle';

// Drawn, because the whole row is the control and a native Switch inside it would be a second one.
function SwitchIndicator({ isOn }) {
  const styles = useStyles();
  const transition = useTransitionStyle('transform', durations.short);
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View style={[styles.thumb, isOn && styles.thumbOn, transition]} />
    </View>
  );
}

export function SwitchRow({ isOn, onChange, ...rowProps }) {
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      trailing={<SwitchIndicator isOn={isOn} />}
      onPress={() => onChange(!isOn)}
      {...rowProps}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { width: 50, padding: 4, borderRadius: radius.full, backgroundColor: colors.track },
  trackOn: { backgroundColor: colors.accent },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: radius.full,
    backgroundColor: colors.textMuted,
    transform: [{ translateX: 0 }],
  },
  thumbOn: { backgroundColor: colors.onAccent, transform: [{ translateX: 20 }] },
}));
