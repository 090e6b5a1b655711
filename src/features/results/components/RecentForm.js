import { View } from 'react-native';
import { Text } from '../../../components';
import { createThemedStyles, radius, spacing } from '../../../theme';
import { RECENT_MATCH_COUNT } from '../seasonResults';

/** @param {{form: boolean[], event: string}} props Whether each match was won, oldest first. */
export function RecentForm({ form, event }) {
  const styles = useStyles();
  const title = form.length === 1 ? `Last ${event} match` : `Last ${form.length} ${event} matches`;
  const spokenForm = form.map((isWin) => (isWin ? 'won' : 'lost')).join(', ');
  return (
    <View
      accessible
      role="img"
      aria-label={`${title}, oldest first: ${spokenForm}`}
      style={styles.form}
    >
      <Text variant="secondary">{title}</Text>
      <View style={styles.row}>
        {form.map((isWin, index) => (
          <Text
            key={index}
            variant="caption"
            weight="bold"
            color={isWin ? 'onAccent' : 'text'}
            align="center"
            maxFontSizeMultiplier={1.4}
            style={[styles.square, isWin && styles.win]}
          >
            {isWin ? 'W' : 'L'}
          </Text>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  form: { gap: spacing.sm, marginTop: spacing.xs },
  row: { flexDirection: 'row', gap: spacing.xs },
  square: {
    flex: 1,
    maxWidth: `${100 / RECENT_MATCH_COUNT}%`,
    overflow: 'hidden',
    paddingVertical: spacing.xs + 1,
    borderRadius: radius.iconSquare - 2,
    backgroundColor: colors.track,
  },
  win: { backgroundColor: colors.accent },
}));
