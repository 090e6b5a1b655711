import { Field, Input, PillGroup } from '../../../components';
import { formatMoney } from '../../../utils/money';

const OPTIONS = [
  { value: 'none', label: 'No' },
  { value: 'full', label: 'In full' },
  { value: 'part', label: 'In part' },
];

/**
 * @param {{fee: import('../../../api/types').Expense, error?: string,
 *   answer: import('../refundRules').RefundAnswer, onChange: (answer: object) => void}} props
 */
export function RefundQuestion({ fee, answer, error, onChange }) {
  const label = `Was the ${formatMoney(fee.amountCents, fee.currency)} entry fee refunded?`;
  const hint = answer.choice === 'none' ? 'You can add a refund to the expense later.' : undefined;
  return (
    <Field label={label} hint={hint} error={error}>
      <PillGroup
        label={label}
        options={OPTIONS}
        value={answer.choice}
        onChange={(choice) => onChange({ ...answer, choice })}
      />
      {answer.choice === 'part' ? (
        <Input
          autoFocus
          aria-label="Amount refunded"
          icon="cash-refund"
          placeholder="Amount refunded"
          inputMode="decimal"
          hasError={Boolean(error)}
          value={answer.text}
          onChangeText={(text) => onChange({ ...answer, text })}
        />
      ) : null}
    </Field>
  );
}
