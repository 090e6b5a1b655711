import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, PillGroup, Text } from '../../../components';
import { spacing } from '../../../theme';
import { getCents } from '../seasonSummary';
import { CategoryBar } from './CategoryBar';

/** Charts one currency of a `summary` that has expenses. A bar opens its expenses within `filter`. */
export function CategoryChart({ summary, filter }) {
  const navigation = useNavigation();
  const [chosenCurrency, setChosenCurrency] = useState(null);
  const currencies = summary.totals.map((total) => total.currency);
  const currency = currencies.includes(chosenCurrency) ? chosenCurrency : currencies[0];
  const bars = summary.categories.map(({ category, totals }) => ({
    category,
    cents: getCents(totals, currency),
  }));
  const maxCents = Math.max(1, ...bars.map(({ cents }) => cents));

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
      <View style={styles.bars}>
        {bars.map(({ category, cents }) => (
          <CategoryBar
            key={category}
            category={category}
            cents={cents}
            currency={currency}
            ratio={cents / maxCents}
            onPress={() => navigation.navigate('Expenses', { ...filter, category })}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingHorizontal: 0 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  currencies: { flexShrink: 1 },
  bars: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.lg,
    paddingHorizontal: spacing.xs,
  },
});
