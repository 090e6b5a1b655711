import { Text as NativeText, ActivityIndicator, StyleSheet, View } from 'react-native';
import { fonts, layout, radius, sizes, spacing, TONES, useTheme } from '../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

const DEFAULT_ICONS = {
  neutral: 'information-outline',
  accent: 'bell-ring-outline',
  danger: 'alert-circle-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  info: 'information-outline',
};

/** `action` is `{ label, onPress }`. */
export function Banner({
  tone = 'info',
  icon = DEFAULT_ICONS[tone],
  isLoading = false,
  title,
  message,
  action,
  onDismiss,
  style,
}) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  const isAlert = tone === 'danger';
  useAnnouncement(isAlert ? [title, message].filter(Boolean).join('. ') : null);
  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }, style]}>
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[foreground]} />
      ) : (
        <Icon name={icon} color={foreground} />
      )}
      <View style={styles.content}>
        <Text
          role={isAlert ? 'alert' : undefined}
          variant="secondary"
          weight="medium"
          color={foreground}
          style={styles.message}
        >
          {title ? <NativeText style={styles.title}>{title}</NativeText> : null}
          {title && message ? ' · ' : null}
          {message}
        </Text>
        {action ? (
          <Touchable onPress={action.onPress} style={styles.action}>
            <Text variant="label" weight="bold" color={foreground} style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
        ) : null}
      </View>
      {onDismiss ? (
        <IconButton
          icon="close"
          label="Dismiss"
          variant="plain"
          color={foreground}
          onPress={onDismiss}
          style={styles.dismiss}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    ...layout.row,
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.input,
  },
  content: {
    ...layout.wrapRow,
    flex: 1,
    columnGap: spacing.md,
    rowGap: spacing.xs,
    paddingVertical: spacing.md,
  },
  title: { fontFamily: fonts.bold },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 160, minWidth: 0 },
  // The touch target reaches into the padding, so that a wrapped action stays near the message.
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    justifyContent: 'center',
    paddingVertical: spacing.md,
    marginVertical: -spacing.md,
  },
  actionLabel: { textDecorationLine: 'underline' },
  dismiss: { marginRight: -spacing.md },
});
