import { ActivityIndicator } from 'react-native';
import { createThemedStyles, layout, radius, sizes, spacing, useTheme } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'onAccent',
  secondary: 'text',
  tonal: 'text',
  danger: 'danger',
  text: 'accentText',
};

export function Button({
  label,
  variant = 'primary',
  icon,
  trailingIcon,
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  style,
  ...touchableProps
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = isDisabled ? 'textMuted' : LABEL_COLORS[variant];
  const isText = variant === 'text';
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      style={[
        styles.button,
        isCompact && styles.compact,
        styles[variant],
        isDisabled && !isText && styles.disabled,
        style,
      ]}
      {...touchableProps}
    >
      {isLoading ? <ActivityIndicator aria-hidden color={colors[color]} /> : null}
      {icon && !isLoading ? <Icon name={icon} color={color} /> : null}
      <Text
        variant={isText && isCompact ? 'label' : 'bodyStrong'}
        weight={isText ? 'semiBold' : 'bold'}
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon ? <Icon name={trailingIcon} size={18} color={color} /> : null}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    ...layout.row,
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  tonal: { backgroundColor: colors.track },
  danger: { backgroundColor: colors.dangerSurface },
  text: { minHeight: sizes.touchTarget, paddingHorizontal: 0, gap: spacing.xs },
  disabled: { backgroundColor: colors.surfaceMuted },
  label: { flexShrink: 1 },
}));
