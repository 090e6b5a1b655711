import { createThemedStyles, spacing, ThemeProvider } from '../theme';
import { Card } from './Card';
import { CourtLines } from './CourtLines';

/** The card is dark in both themes, so its children get the dark theme. */
export function SummaryCard({ hasCourtLines = true, style, children, ...cardProps }) {
  const styles = useStyles();
  return (
    <Card style={[styles.card, style]} {...cardProps}>
      {hasCourtLines ? <CourtLines size={260} style={styles.court} /> : null}
      <ThemeProvider mode="dark">{children}</ThemeProvider>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: spacing.xs / 2,
    padding: spacing.lg + 2,
    borderWidth: 0,
    overflow: 'hidden',
    backgroundColor: colors.surfaceEmphasis,
  },
  court: { top: -98, right: -100 },
}));
