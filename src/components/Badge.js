import { StyleSheet, View } from 'react-native';
import { layout, radius, spacing, TONES, useTheme } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

const FILLED_COLORS = { foreground: 'onAccent', background: 'accent' };

export function Badge({ label, tone = 'neutral', isFilled = false, icon, style }) {
  const { colors } = useTheme();
  const { foreground, background } = isFilled ? FILLED_COLORS : TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }, style]}>
      {icon ? <Icon name={icon} size={14} color={foreground} /> : null}
      <Text variant="badge" color={foreground} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

export function BadgeRow({ style, children }) {
  return <View style={[styles.row, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  badge: {
    ...layout.row,
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm + 2,
    paddingVertical: spacing.xs,
    borderRadius: radius.input,
  },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs + 2 },
});
