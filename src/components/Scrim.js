import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { durations, useTheme } from '../theme';
import { useTimedValue } from './useTimedValue';

/** The dimmed backdrop. Screen readers skip it and use the overlay's own close control. */
export function Scrim({ onPress }) {
  const { colors } = useTheme();
  const opacity = useTimedValue(1, durations.medium, 0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      aria-hidden
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }, fadeStyle]}
      onStartShouldSetResponder={() => true}
      onResponderRelease={onPress}
    />
  );
}
