import { View } from 'react-native';
import { createThemedStyles, radius, sizes } from '../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** @param {{variant?: 'square' | 'round' | 'accent' | 'plain'}} props */
export function IconButton({
  icon,
  label,
  variant = 'square',
  color = variant === 'accent' ? 'onAccent' : 'text',
  hasDot = false,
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
      {hasDot ? <View style={styles.dot} /> : null}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => {
  const outline = { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border };
  return {
    button: {
      width: sizes.touchTarget,
      height: sizes.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
    },
    square: { ...outline, borderRadius: radius.input },
    round: { ...outline, borderRadius: radius.full },
    accent: { backgroundColor: colors.accent, borderRadius: radius.full },
    plain: {},
    disabled: { opacity: 0.4 },
    dot: {
      position: 'absolute',
      top: 8,
      right: 8,
      width: 8,
      height: 8,
      borderRadius: radius.full,
      backgroundColor: colors.danger,
    },
  };
});
