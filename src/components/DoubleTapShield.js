import { createContext, useCallback, useContext, useEffect, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

const DOUBLE_TAP_INTERVAL_MS = 300;

const BlockTouchesContext = createContext(() => {});

/** Returns true from the mount until a double tap's second tap can no longer follow. */
function useIsBlocking() {
  const [isBlocking, setIsBlocking] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsBlocking(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);
  return isBlocking;
}

const TouchBlocker = () => (
  <View aria-hidden style={StyleSheet.absoluteFill} onStartShouldSetResponder={() => true} />
);

function WindowTouchBlocker() {
  if (!useIsBlocking()) {
    return null;
  }
  // iOS presents a modal screen above the root view.
  return Platform.OS === 'ios' ? (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      <TouchBlocker />
    </FullWindowOverlay>
  ) : (
    <TouchBlocker />
  );
}

export function DoubleTapProvider({ children }) {
  const [blockCount, setBlockCount] = useState(0);
  const blockTouches = useCallback(() => setBlockCount((count) => count + 1), []);
  return (
    <BlockTouchesContext value={blockTouches}>
      {children}
      {blockCount > 0 ? <WindowTouchBlocker key={blockCount} /> : null}
    </BlockTouchesContext>
  );
}

/** Returns a function that absorbs the second tap of a double tap, anywhere in the window. */
export const useBlockTouches = () => useContext(BlockTouchesContext);

/**
 * The last child of a dialog or a sheet. It absorbs the second tap of a double tap that opens or
 * closes the overlay, which would otherwise press whatever has appeared under the finger.
 */
export function DoubleTapShield() {
  const blockTouches = useBlockTouches();
  useEffect(() => () => blockTouches(), [blockTouches]);
  return useIsBlocking() ? <TouchBlocker /> : null;
}
