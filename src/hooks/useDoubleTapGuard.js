import { useRef } from 'react';

const DOUBLE_TAP_MS = 500;

/** Wraps `onPress` for a control whose first tap changes what a second tap would do. */
export function useDoubleTapGuard(onPress) {
  const lastTapTimeRef = useRef(-Infinity);
  return (...args) => {
    if (Math.abs(Date.now() - lastTapTimeRef.current) >= DOUBLE_TAP_MS) {
      lastTapTimeRef.current = Date.now();
      onPress(...args);
    }
  };
}
