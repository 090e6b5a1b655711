import { View } from 'react-native';
import { Card, Icon, Text } from '../../../components';
import { createThemedStyles, layout, radius, spacing } from '../../../theme';

const BENEFITS = [
  { label: 'Calendar, matches and reminders', isAlwaysIncluded: true },
  { label: 'Add and edit tournaments' },
  { label: 'Travel and checklists' },
  { label: 'Expenses and season totals' },
  { label: 'Meals, college path and assistant' },
];

const COLUMN_WIDTH = 60;

export function BenefitTable() {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <View style={styles.highlight} />
      <View style={styles.row}>
        <Text role="heading" variant="bodyStrong" weight="bold" style={styles.label}>
          What members get
        </Text>
        <Text variant="badge" align="center" style={styles.cell} color="textMuted">
          Free
        </Text>
        <Text variant="badge" align="center" style={styles.cell} color="accentText">
          Paid
        </Text>
      </View>
      {BENEFITS.map(({ label, isAlwaysIncluded }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${isAlwaysIncluded ? 'always free' : 'with the subscription'}`}
          style={styles.row}
        >
          <Text variant="secondary" color="text" style={styles.label}>
            {label}
          </Text>
          <View style={styles.cell}>
            <Icon name={isAlwaysIncluded ? 'check' : 'minus'} color="textMuted" />
          </View>
          <View style={styles.cell}>
            <Icon name="check-circle" size={22} color="accentText" />
          </View>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { paddingVertical: spacing.md, paddingRight: spacing.sm },
  highlight: {
    position: 'absolute',
    top: spacing.sm,
    bottom: spacing.sm,
    right: spacing.sm,
    width: COLUMN_WIDTH,
    borderRadius: radius.input,
    backgroundColor: colors.accentSurface,
  },
  row: { ...layout.row, minHeight: 36, paddingVertical: spacing.xs },
  label: { flex: 1 },
  cell: { width: COLUMN_WIDTH, alignItems: 'center' },
}));
