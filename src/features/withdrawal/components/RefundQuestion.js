import { Field, Input, PillGroup } from '../../../components';
import { formatMoney } from '../../../utils/money';
import { mergeShares } from '../../expenses/purchase';

const OPTIONS = [
  { value: 'none', label: 'No' },
  { value: 'full', label: 'In full' },
  { value: 'part', label: 'In part' },
];

/**
 * @param {import('../refundableFee').RefundableFee & {error?: string,
 *   answer: import('../refundRules').RefundAnswer, onChange: (answer: object) => void}} props
 */
export function RefundQuestion({ shares, note, answer, error, onChange }) {
  const fee = mergeShares(shares);
  const label = `Was the ${formatMoney(fee.amountCents, fee.currency)} entry fee refunded?`;
  const laterHint =
    answer.choice === 'none' ? 'You can add a refund to the expense later.' : undefined;
  return (
    <Field label={label} hint={note ?? laterHint} error={error}>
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
