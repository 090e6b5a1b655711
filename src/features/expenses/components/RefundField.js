import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Button, TextField } from '../../../components';
import { useRevalidation } from '../../../forms/useRevalidation';
import { spacing } from '../../../theme';

export function RefundField({ form }) {
  const dependencies = useWatch({ name: ['amount', 'currency'] });
  useRevalidation(form, { name: 'refund', dependency: dependencies.join() });

  function handleFullRefund() {
    form.setValue('refund', form.getValues('amount'), { shouldDirty: true, shouldValidate: true });
  }

  return (
    <TextField
      name="refund"
      label="Refund"
      hint="Totals count the amount less the refund."
      icon="cash-refund"
      placeholder="0"
      inputMode="decimal"
      autoFocus={form.getValues('refund') === ''}
      trailing={
        <Button
          label="Full refund"
          variant="text"
          isCompact
          style={styles.fullRefund}
          onPress={handleFullRefund}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ fullRefund: { marginRight: spacing.lg } });
