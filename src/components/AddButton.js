import { createThemedStyles, radius, sizes, spacing } from '../theme';
import { Icon } from './Icon';
import { useBottomInset } from './screenInsets';
import { Touchable } from './Touchable';

export function AddButton({ label, onPress }) {
  const styles = useStyles();
  const bottom = useBottomInset() + spacing.lg;
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.button, { bottom }]}>
      <Icon name="plus" size={28} color="onAccent" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    position: 'absolute',
    right: spacing.lg,
    width: sizes.addButton,
    height: sizes.addButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.accent,
    boxShadow: `0 6px 14px ${colors.shadow}`,
  },
}));
