import { cloneElement, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { createThemedStyles, durations, spacing } from '../theme';
import { useBlockTouches } from './DoubleTapShield';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const DELETE_ACTIONS = [{ name: 'delete', label: 'Delete' }];
const BUTTON_WIDTH = 88;
const ACTIVATION_OFFSET = 10;
// A short, fast flick counts by where it would be after this long.
const PROJECTION_SECONDS = 0.05;
const TIMING = { duration: durations.short };

// At most one row is open: swiping another closes this one.
let swipedRow = null;

export function closeSwipedRow() {
  swipedRow?.close();
  swipedRow = null;
}

/**
 * One gesture and one animated style. The library's `Swipeable` mounts two gestures and six
 * animated views for each row, which makes a list slow to open.
 */
function useSwipe() {
  const [isRevealed, setIsRevealed] = useState(false);
  const offset = useSharedValue(0);

  function close() {
    'worklet';
    offset.set(
      withTiming(0, TIMING, (isFinished) => isFinished && scheduleOnRN(setIsRevealed, false)),
    );
  }

  function reveal() {
    if (swipedRow?.offset !== offset) {
      closeSwipedRow();
    }
    swipedRow = { offset, close };
    setIsRevealed(true);
  }

  const gesture = usePanGesture({
    // A closed row leaves a drag to the right to the navigator's back swipe.
    activeOffsetX: isRevealed ? [-ACTIVATION_OFFSET, ACTIVATION_OFFSET] : -ACTIVATION_OFFSET,
    onActivate: () => {
      'worklet';
      scheduleOnRN(reveal);
    },
    onUpdate: ({ changeX }) => {
      'worklet';
      offset.set(clamp(offset.get() + changeX, -BUTTON_WIDTH, 0));
    },
    onDeactivate: ({ velocityX, canceled }) => {
      'worklet';
      if (canceled || offset.get() + velocityX * PROJECTION_SECONDS > -BUTTON_WIDTH / 2) {
        close();
      } else {
        offset.set(withTiming(-BUTTON_WIDTH, TIMING));
      }
    },
  });
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  return { gesture, offsetStyle, isRevealed, close };
}

/**
 * Swiping left reveals a Delete button named `label`. `children` is one pressable row, which also
 * gets a screen-reader action, because screen readers reserve the swipe.
 */
export function SwipeToDelete({ label, onDelete, children }) {
  const styles = useStyles();
  const { gesture, offsetStyle, isRevealed, close } = useSwipe();
  const blockTouches = useBlockTouches();

  function handleDelete() {
    // The next row moves under the finger.
    blockTouches();
    close();
    onDelete();
  }

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View style={styles.container}>
        {isRevealed ? (
          <Touchable aria-label={label} style={styles.button} onPress={handleDelete}>
            <Icon name="trash-can-outline" color="danger" />
            <Text variant="caption" color="danger" maxFontSizeMultiplier={1.5}>
              Delete
            </Text>
          </Touchable>
        ) : null}
        <Animated.View style={[styles.row, offsetStyle]}>
          {cloneElement(children, {
            // The release that ends a swipe is not a press.
            isDisabled: isRevealed,
            accessibilityActions: DELETE_ACTIONS,
            onAccessibilityAction: () => onDelete(),
          })}
          {isRevealed ? (
            <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={close} />
          ) : null}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { overflow: 'hidden' },
  row: { backgroundColor: colors.surface },
  button: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: BUTTON_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs / 2,
    backgroundColor: colors.dangerSurface,
  },
}));
