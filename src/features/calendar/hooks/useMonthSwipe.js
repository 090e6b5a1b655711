import { useLayoutEffect, useRef } from 'react';
import { usePanGesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { durations } from '../../../theme';

const ACTIVATION_OFFSETS = [-12, 12];
const MIN_SWIPE_DISTANCE = 56;
// A short, fast flick counts by where it would be after this long.
const PROJECTION_SECONDS = 0.1;
const SLIDE_IN_DISTANCE = 64;
const TIMING = { duration: durations.short };

/** `offset` follows a sideways drag, which calls `onStep(1 | -1)`, and slides each month in. */
export function useMonthSwipe(month, onStep) {
  const offset = useSharedValue(0);
  const previousMonth = useRef(month);

  useLayoutEffect(() => {
    if (month !== previousMonth.current) {
      offset.set(month > previousMonth.current ? SLIDE_IN_DISTANCE : -SLIDE_IN_DISTANCE);
      offset.set(withTiming(0, TIMING));
      previousMonth.current = month;
    }
  }, [month, offset]);

  const gesture = usePanGesture({
    activeOffsetX: ACTIVATION_OFFSETS,
    failOffsetY: ACTIVATION_OFFSETS,
    onUpdate: ({ translationX }) => {
      'worklet';
      offset.set(translationX);
    },
    onDeactivate: ({ translationX, velocityX, canceled }) => {
      'worklet';
      const distance = translationX + velocityX * PROJECTION_SECONDS;
      if (canceled || Math.abs(distance) < MIN_SWIPE_DISTANCE) {
        offset.set(withTiming(0, TIMING));
      } else {
        scheduleOnRN(onStep, distance < 0 ? 1 : -1);
      }
    },
  });
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  return { gesture, offset, offsetStyle };
}
