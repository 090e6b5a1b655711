import { createThemedStyles, layout, radius, sizes } from '../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** @param {{variant?: 'square' | 'round' | 'accent' | 'plain'}} props */
export function IconButton({
  icon,
  label,
  variant = 'square',
  color = variant === 'accent' ? 'onAccent' : 'text',
  isDisabled = false,
  style,
  ...touchableProps
}) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      isDisabled={isDisabled}
      style={[styles.button, styles[variant], isDisabled && styles.disabled, style]}
      {...touchableProps}
    >
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => {
  const outline = { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border };
  return {
    button: { ...layout.center, width: sizes.touchTarget, height: sizes.touchTarget },
    square: { ...outline, borderRadius: radius.input },
    round: { ...outline, borderRadius: radius.full },
    accent: { backgroundColor: colors.accent, borderRadius: radius.full },
    plain: {},
    disabled: { opacity: 0.4 },
  };
});
