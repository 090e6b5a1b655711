import { useEffect } from 'react';
import { Modal, ScrollView, useWindowDimensions, View } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  usePanGesture,
} from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, durations, layout, radius, spacing } from '../theme';
import { DoubleTapShield } from './DoubleTapShield';
import { IconButton } from './IconButton';
import { Scrim } from './Scrim';
import { Text } from './Text';

const DISMISS_DISTANCE = 80;
const SLIDE_TIMING = { duration: durations.medium, easing: Easing.out(Easing.cubic) };

function SheetPanel({ title, onClose, footer, hasList = false, children }) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const offset = useSharedValue(useWindowDimensions().height);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const insetStyle = { marginTop: top + spacing.md, paddingBottom: Math.max(bottom, spacing.md) };

  useEffect(() => {
    offset.set(withTiming(0, SLIDE_TIMING));
  }, [offset]);

  const dragGesture = usePanGesture({
    runOnJS: true,
    activeOffsetY: spacing.sm,
    onUpdate: ({ translationY }) => offset.set(Math.max(translationY, 0)),
    onDeactivate: ({ translationY }) => {
      // The offset is reset in either case, because `onClose` may ask first and keep it open.
      offset.set(withTiming(0, SLIDE_TIMING));
      if (translationY > DISMISS_DISTANCE) {
        onClose();
      }
    },
  });

  return (
    <Animated.View
      onAccessibilityEscape={onClose}
      style={[styles.panel, hasList && styles.fill, insetStyle, slideStyle]}
    >
      <GestureDetector gesture={dragGesture}>
        <View style={styles.header}>
          <View style={styles.grabber} />
          <View style={styles.titleRow}>
            <Text role="heading" variant="heading" style={styles.fill}>
              {title}
            </Text>
            <IconButton
              icon="close"
              label="Close"
              variant="plain"
              color="textMuted"
              onPress={() => onClose()}
            />
          </View>
        </View>
      </GestureDetector>
      {hasList ? (
        children
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      )}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </Animated.View>
  );
}

/** The route options of a screen that renders a `SheetScreen`, which animates itself. */
export const SHEET_SCREEN_OPTIONS = {
  presentation: 'transparentModal',
  animation: 'none',
  contentStyle: { backgroundColor: 'transparent' },
};

/** A sheet as a screen of its own. Unlike in a Modal, `autoFocus` opens Android's keyboard. */
export function SheetScreen(panelProps) {
  const styles = useStyles();
  // The keyboard covers the home indicator, so the panel's padding for it slides underneath.
  const keyboardOffset = Math.min(spacing.md - useSafeAreaInsets().bottom, 0);
  return (
    <>
      <Scrim onPress={() => panelProps.onClose()} />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={keyboardOffset}
        style={styles.container}
      >
        <SheetPanel {...panelProps} />
      </KeyboardAvoidingView>
      <DoubleTapShield />
    </>
  );
}

/**
 * `children` are mounted only while `isOpen`. With `hasList` the sheet takes the full height and
 * leaves scrolling to the virtualized list among them.
 */
export function Sheet({ isOpen, ...panelProps }) {
  const styles = useStyles();
  if (!isOpen) {
    return null;
  }
  // The Modal itself is not animated: iOS presents nothing else while one is still closing.
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={panelProps.title}
      onRequestClose={() => panelProps.onClose()}
    >
      <GestureHandlerRootView style={styles.fill}>
        <SheetScreen {...panelProps} />
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fill: { flex: 1 },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  header: { paddingTop: spacing.sm, paddingLeft: spacing.lg, paddingRight: spacing.sm },
  grabber: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    borderRadius: radius.full,
    backgroundColor: colors.border,
  },
  titleRow: { ...layout.row, paddingVertical: spacing.xs },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
}));
