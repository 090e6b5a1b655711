import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Text, Touchable } from '../../../components';
import { sizes, spacing, useTheme } from '../../../theme';
import { useToday } from '../../../utils/clock';
import { getMonth, getMonthParts } from '../../../utils/months';
import { formatTotals } from '../../expenses/expenseLabels';
import { getCents } from '../seasonSummary';

const MIN_BAR_HEIGHT = 3;
const MAX_BAR_HEIGHT = 48;

function MonthBar({ monthName, totalText, ratio, isHighlighted, onPress }) {
  const { colors } = useTheme();
  const height = MIN_BAR_HEIGHT + ratio * (MAX_BAR_HEIGHT - MIN_BAR_HEIGHT);
  const backgroundColor = isHighlighted ? colors.accent : colors.chartMuted;
  return (
    <Touchable aria-label={`${monthName}, ${totalText}`} onPress={onPress} style={styles.column}>
      <View style={[styles.bar, { backgroundColor, height }]} />
      <Text variant="caption" align="center" maxFontSizeMultiplier={1.5}>
        {monthName[0]}
      </Text>
    </Touchable>
  );
}

/**
 * Charts `summary`'s first currency by month. A bar opens the month's expenses within `filter`.
 * The current month stands out, or in another year the highest.
 */
export function MonthChart({ summary: { totals, months }, filter }) {
  const navigation = useNavigation();
  const currentMonth = getMonth(useToday());
  const { currency } = totals[0];
  const amounts = months.map((entry) => getCents(entry.totals, currency));
  const maxCents = Math.max(1, ...amounts);
  const currentIndex = months.findIndex(({ month }) => month === currentMonth);
  const highlightedIndex = currentIndex === -1 ? amounts.indexOf(maxCents) : currentIndex;

  return (
    <View style={styles.chart}>
      {months.map(({ month, totals: monthTotals }, index) => (
        <MonthBar
          key={index}
          monthName={getMonthParts(month).monthName}
          totalText={formatTotals(monthTotals, currency)}
          ratio={amounts[index] / maxCents}
          isHighlighted={index === highlightedIndex}
          onPress={() => navigation.navigate('Expenses', { ...filter, month })}
        />
      ))}
    </View>
  );
}

const BAR_INSET = 3;

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', marginTop: spacing.md, marginHorizontal: -BAR_INSET },
  column: { flex: 1, justifyContent: 'flex-end', gap: spacing.xs, minHeight: sizes.touchTarget },
  bar: { marginHorizontal: BAR_INSET, borderRadius: 6 },
});
