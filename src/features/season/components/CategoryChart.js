import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, PillGroup, Text } from '../../../components';
import { layout, spacing } from '../../../theme';
import { formatMoney } from '../../../utils/money';
import { CATEGORY_LABELS } from '../../expenses/expenseLabels';
import { getCents } from '../seasonSummary';
import { CategoryBar } from './CategoryBar';

const formatRounded = (cents, currency) => formatMoney(Math.round(cents / 100) * 100, currency);

/** Charts one currency of a `summary` that has expenses. A bar opens its expenses within `filter`. */
export function CategoryChart({ summary, filter }) {
  const navigation = useNavigation();
  const [chosenCurrency, setChosenCurrency] = useState(null);
  const currencies = summary.totals.map((total) => total.currency);
  const currency = currencies.includes(chosenCurrency) ? chosenCurrency : currencies[0];
  const bars = summary.categories
    .filter(({ totals }) => totals.some((total) => total.currency === currency))
    .map(({ category, totals }) => ({ category, cents: getCents(totals, currency) }))
    .sort((first, second) => second.cents - first.cents);
  const maxCents = bars[0].cents;
  const longestAmount = formatRounded(maxCents, currency);

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text role="heading" variant="heading">
          By category
        </Text>
        {currencies.length > 1 ? (
          <PillGroup
            label="Chart currency"
            options={currencies.map((code) => ({ value: code, label: code }))}
            value={currency}
            onChange={setChosenCurrency}
            style={styles.currencies}
          />
        ) : null}
      </View>
      {bars.map(({ category, cents }) => (
        <CategoryBar
          key={category}
          aria-label={`${CATEGORY_LABELS[category]}, ${formatMoney(cents, currency)}`}
          label={CATEGORY_LABELS[category]}
          amount={formatRounded(cents, currency)}
          longestAmount={longestAmount}
          ratio={cents / Math.max(maxCents, 1)}
          onPress={() => navigation.navigate('Expenses', { ...filter, category })}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: spacing.sm },
  header: { ...layout.wrapRow, justifyContent: 'space-between', columnGap: spacing.md },
  currencies: { flexShrink: 1 },
});
