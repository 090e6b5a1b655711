import { useRef } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { createThemedStyles, durations, layout, radius, sizes, spacing } from '../theme';
import { Icon } from './Icon';
import { useBottomInset } from './screenInsets';
import { Touchable } from './Touchable';

const SCROLL_THROTTLE_MS = 50;

/**
 * Slides the add button away while a list scrolls down, and back when it scrolls up or ends. Give
 * `scrollProps` to the list and `slideOffset` to the button.
 */
export function useAddButtonSlide() {
  const slideOffset = useSharedValue(0);
  const slideDistance = useBottomInset() + sizes.addButton + 2 * spacing.lg;
  const scrollStateRef = useRef({ y: 0, isHidden: false });

  function onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
    const { y } = contentOffset;
    if (y === scrollStateRef.current.y) {
      return;
    }
    const isAtEnd = y + layoutMeasurement.height >= contentSize.height - sizes.addButton;
    const isHidden = y > 0 && y > scrollStateRef.current.y && !isAtEnd;
    if (isHidden !== scrollStateRef.current.isHidden) {
      slideOffset.set(withTiming(isHidden ? slideDistance : 0, { duration: durations.medium }));
    }
    scrollStateRef.current = { y, isHidden };
  }

  return { slideOffset, scrollProps: { onScroll, scrollEventThrottle: SCROLL_THROTTLE_MS } };
}

export function AddButton({ label, slideOffset, onPress }) {
  const styles = useStyles();
  const bottom = useBottomInset() + spacing.lg;
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: slideOffset.get() }],
  }));
  return (
    <Animated.View style={[styles.position, { bottom }, slideStyle]}>
      <Touchable aria-label={label} onPress={onPress} style={styles.button}>
        <Icon name="plus" size={28} color="onAccent" />
      </Touchable>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  position: { position: 'absolute', right: spacing.lg },
  button: {
    ...layout.center,
    width: sizes.addButton,
    height: sizes.addButton,
    borderRadius: radius.full,
    backgroundColor: colors.accent,
    boxShadow: `0 6px 14px ${colors.shadow}`,
  },
}));
