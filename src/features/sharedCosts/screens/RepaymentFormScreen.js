import { useSelector } from 'react-redux';
import { PAYERS } from '../../../../server/src/domain/sharedCosts.js';
import { MAX_LENGTHS } from '../../../api/generated/constants';
import { Button, ChoiceField, FormSheet, PillRow, TextField } from '../../../components';
import { useRecordForm } from '../../../forms/useRecordForm';
import { useToday } from '../../../utils/clock';
import { AMOUNT_SCHEMA, toAmountText } from '../../expenses/amountRules';
import { AmountField } from '../../expenses/components/AmountField';
import { CurrencyPill } from '../../expenses/components/CurrencyPill';
import { PaymentDateField } from '../../expenses/components/PaymentDateField';
import { describeExpenseError } from '../../expenses/expenseForm';
import { selectFamilyCurrency } from '../../expenses/selectors';
import { RepaymentOutcome } from '../components/RepaymentOutcome';
import { describeRepayment } from '../ledgerText';
import { buildDefaultRepayment, toRepaymentFields, toRepaymentValues } from '../repaymentForm';
import { selectBalances, selectViewpoint } from '../selectors';
import { SharedCostsScreen } from './SharedCostsScreen';

const DELETION_TEXTS = {
  title: 'Delete this repayment?',
  message: 'It’s taken out of the balance for both payers.',
  toast: 'Repayment deleted',
};

function RepaymentForm({ params, viewpoint }) {
  const today = useToday();
  const balances = useSelector(selectBalances);
  const familyCurrency = useSelector(selectFamilyCurrency);
  const { form, id, isNew, save, deleteRecord } = useRecordForm({
    collection: 'repayments',
    recordId: params.repaymentId,
    rejectedWriteKey: params.rejectedWriteKey,
    schema: AMOUNT_SCHEMA,
    toValues: (repayment) =>
      toRepaymentValues(
        repayment ?? buildDefaultRepayment(viewpoint, balances, { familyCurrency, today }),
      ),
    toFields: toRepaymentFields,
    describeFieldError: describeExpenseError,
  });

  // The suggested amount and direction belong to one currency. A typed amount stays.
  function handleCurrencyChange(currency) {
    const suggestedAmounts = balances.map(({ cents }) => toAmountText(Math.abs(cents)));
    if (isNew && ['', ...suggestedAmounts].includes(form.getValues('amount'))) {
      const { amount, fromPayer } = toRepaymentValues(
        buildDefaultRepayment(
          viewpoint,
          balances.filter((balance) => balance.currency === currency),
          { familyCurrency, today },
        ),
      );
      form.setValue('amount', amount);
      form.setValue('fromPayer', fromPayer);
    }
  }

  return (
    <FormSheet
      form={form}
      title={isNew ? 'Record a repayment' : 'Edit repayment'}
      saveLabel="Save repayment"
      onSave={save}
    >
      <AmountField label="Amount" autoFocus={form.getValues('amount') === ''} />
      <RepaymentOutcome repaymentId={id} viewpoint={viewpoint} />
      <ChoiceField
        name="fromPayer"
        label="Who repaid"
        hint="Changeover only keeps the record. It moves no money."
        options={PAYERS.map((payer) => ({
          value: payer,
          label: describeRepayment(viewpoint, payer),
        }))}
      />
      <PaymentDateField />
      <TextField
        name="note"
        label="Note"
        placeholder="Bank transfer, cash…"
        maxLength={MAX_LENGTHS.Repayment.note}
      />
      <PillRow>
        <CurrencyPill onChange={handleCurrencyChange} />
      </PillRow>
      {isNew ? null : (
        <Button
          label="Delete repayment"
          variant="danger"
          icon="trash-can-outline"
          isCompact
          onPress={() => deleteRecord(DELETION_TEXTS)}
        />
      )}
    </FormSheet>
  );
}

/** A rejected repayment can be reopened in a family without payers, which must name them first. */
export function RepaymentFormScreen({ navigation, route: { params = {} } }) {
  const viewpoint = useSelector(selectViewpoint);
  return viewpoint ? (
    <RepaymentForm params={params} viewpoint={viewpoint} />
  ) : (
    <SharedCostsScreen navigation={navigation} />
  );
}
