import { AccessibilityInfo, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import Toast from 'react-native-toast-message';
import { createThemedStyles, layout, radius, sizes, spacing, ThemeProvider } from '../theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 6000;

function ToastCard({ message, isError, action }) {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <View style={styles.content}>
        <Icon
          name={isError ? 'alert-circle' : 'check-circle'}
          color={isError ? 'danger' : 'accent'}
        />
        <Text variant="label" style={styles.message}>
          {message}
        </Text>
      </View>
      {action ? (
        <Button
          variant="text"
          label={action.label}
          onPress={() => {
            Toast.hide();
            action.onPress();
          }}
        />
      ) : null}
    </View>
  );
}

// The library keeps a hidden toast mounted, where a screen reader would still find it.
const TOAST_CONFIG = {
  themed: ({ isVisible, props }) => (isVisible ? <ToastCard {...props} /> : null),
};

export function ToastHost() {
  const { top } = useSafeAreaInsets();
  const toast = (
    <ThemeProvider mode="dark">
      <Toast type="themed" config={TOAST_CONFIG} topOffset={top + spacing.sm} />
    </ThemeProvider>
  );
  return Platform.OS === 'ios' ? (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {toast}
    </FullWindowOverlay>
  ) : (
    toast
  );
}

/** `action` is `{ label, onPress }`, such as Undo. */
export function showToast(message, { isError = false, action } = {}) {
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    visibilityTime: isError || action ? LONG_DURATION_MS : SHORT_DURATION_MS,
    props: { message, isError, action },
  });
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    ...layout.row,
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    maxWidth: '92%',
    paddingHorizontal: spacing.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceMuted,
    boxShadow: `0 4px 16px ${colors.shadow}`,
    pointerEvents: 'box-none',
  },
  // Only the action takes a touch, so that the header's Back button works under a toast.
  content: { ...layout.row, flexShrink: 1, gap: spacing.sm, pointerEvents: 'none' },
  message: { flexShrink: 1, paddingVertical: spacing.md },
}));
