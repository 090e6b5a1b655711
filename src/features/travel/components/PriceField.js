import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { MAX_LENGTHS } from '../../../api/generated/constants';
import { RowCard, TextField } from '../../../components';
import { useRevalidation } from '../../../forms/useRevalidation';
import { spacing } from '../../../theme';
import { formatMoney } from '../../../utils/money';
import { CurrencyPill } from '../../expenses/components/CurrencyPill';
import { useExpenseLookup } from '../hooks/useExpenseLookup';

/** Takes the booking's price, or opens the expense that already holds it. */
export function PriceField({ form }) {
  const navigation = useNavigation();
  const findExpense = useExpenseLookup();
  const [type, confirmation, expenseId, currency] = useWatch({
    name: ['type', 'confirmation', 'expenseId', 'currency'],
  });
  useRevalidation(form, { name: 'price', dependency: currency });
  const expense = findExpense({ type, confirmation, expenseId });

  if (expense) {
    return (
      <RowCard
        icon="receipt-text-outline"
        title={formatMoney(expense.amountCents, expense.currency)}
        subtitle="Already in Expenses"
        onPress={() => navigation.navigate('ExpenseForm', { expenseId: expense.id })}
      />
    );
  }
  return (
    <TextField
      name="price"
      label="Total price"
      hint="Optional. It’s added to Expenses, once for this confirmation."
      placeholder="0.00"
      inputMode="decimal"
      maxLength={MAX_LENGTHS.BookingDraft.price}
      trailing={
        <View style={styles.currency}>
          <CurrencyPill />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ currency: { paddingRight: spacing.sm } });
