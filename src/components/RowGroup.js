import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radius, spacing } from '../theme';
import { ListRow } from './ListRow';

/** One row's slice of a card, so that a virtualized list can draw a group row by row. */
export function GroupedRow({ isFirst, isLast, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
      {isFirst ? null : <View style={styles.divider} />}
      {children}
    </View>
  );
}

/** A card with a divider between its children. */
export function RowGroup({ children }) {
  const styles = useStyles();
  const rows = Children.toArray(children);
  if (rows.length === 0) {
    return null;
  }
  return (
    <GroupedRow isFirst isLast>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index === 0 ? null : <View style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </GroupedRow>
  );
}

/** A `ListRow` in a card of its own. */
export function RowCard(rowProps) {
  return (
    <GroupedRow isFirst isLast>
      <ListRow {...rowProps} />
    </GroupedRow>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    overflow: 'hidden',
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  divider: { height: 1, marginHorizontal: spacing.lg, backgroundColor: colors.border },
}));
