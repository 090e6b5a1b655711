import { createThemedStyles, spacing, ThemeProvider } from '../theme';
import { Card } from './Card';

/** A screen's headline figure. The card is dark in both themes, so its children get the dark theme. */
export function SummaryCard({ style, children, ...cardProps }) {
  const styles = useStyles();
  return (
    <Card style={[styles.card, style]} {...cardProps}>
      <ThemeProvider mode="dark">{children}</ThemeProvider>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: spacing.xs / 2,
    padding: spacing.lg + 2,
    borderWidth: 0,
    backgroundColor: colors.surfaceEmphasis,
  },
}));
