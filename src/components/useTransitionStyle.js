import { useReducedMotion } from 'react-native-reanimated';

/** The style that makes an `Animated.View` animate changes of `property`, unless motion is reduced. */
export function useTransitionStyle(property, durationMs) {
  return useReducedMotion()
    ? null
    : { transitionProperty: property, transitionDuration: durationMs };
}
