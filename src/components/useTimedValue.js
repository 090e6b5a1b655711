import { useEffect } from 'react';
import { useSharedValue, withTiming } from 'react-native-reanimated';

/** A shared value that follows `target`. Reanimated jumps instead when reduce-motion is on. */
export function useTimedValue(target, duration, initialValue = target) {
  const sharedValue = useSharedValue(initialValue);
  useEffect(() => {
    sharedValue.set(withTiming(target, { duration }));
  }, [sharedValue, target, duration]);
  return sharedValue;
}
