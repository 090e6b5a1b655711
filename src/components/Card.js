import { View } from 'react-native';
import { createThemedStyles, radius, spacing } from '../theme';
import { Touchable } from './Touchable';

/** `gap`, between the children, is a key of the theme's `spacing`. */
export function Card({ gap, style, ...props }) {
  const styles = useStyles();
  const Container = props.onPress ? Touchable : View;
  return <Container style={[styles.card, { gap: spacing[gap] }, style]} {...props} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    padding: spacing.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
