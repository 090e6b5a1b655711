import { View } from 'react-native';
import { Text } from '../../../components';
import { createThemedStyles, layout, radius, spacing } from '../../../theme';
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
          <View key={index} style={styles.slot}>
            <View style={[styles.square, isWin && styles.win]}>
              <Text
                variant="caption"
                weight="bold"
                color={isWin ? 'onAccent' : 'text'}
                maxFontSizeMultiplier={1.4}
              >
                {isWin ? 'W' : 'L'}
              </Text>
            </View>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  form: { gap: spacing.sm, marginTop: spacing.xs },
  row: { flexDirection: 'row', marginHorizontal: -2 },
  slot: { width: `${100 / RECENT_MATCH_COUNT}%`, paddingHorizontal: 2 },
  square: {
    ...layout.center,
    minHeight: 26,
    borderRadius: radius.iconSquare - 2,
    backgroundColor: colors.track,
  },
  win: { backgroundColor: colors.accent },
}));
