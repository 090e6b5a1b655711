import { parseAmount } from '../../../server/src/domain/money.js';
import { getOtherPayer } from '../../../server/src/domain/sharedCosts.js';
import { toAmountText } from '../expenses/amountRules';
import { listBalances } from './ledger';
import { getDebtor } from './ledgerText';

/**
 * The repayment that settles the first of `balances`. With none, the user's own, without an amount.
 *
 * @param {import('./ledgerText').Viewpoint} viewpoint
 * @param {import('./ledger').Balance[]} balances
 */
export function buildDefaultRepayment(viewpoint, balances, { familyCurrency, today }) {
  const [balance = { cents: 0, currency: familyCurrency }] = balances;
  return {
    fromPayer: getDebtor(viewpoint, balance),
    amountCents: Math.abs(balance.cents),
    currency: balance.currency,
    date: today,
    note: '',
  };
}

export const toRepaymentValues = ({ fromPayer, amountCents, currency, date, note }) => ({
  fromPayer,
  amount: amountCents ? toAmountText(amountCents) : '',
  currency,
  date,
  note,
});

/**
 * The balances of `payer` once the form's `values` are saved, the repayment's currency first.
 *
 * @param {import('./ledger').LedgerEntry[]} entries Without the repayment that the form edits.
 */
export function listBalancesAfter({ fromPayer, amount, currency }, entries, payer) {
  const entry = { payer: fromPayer, currency, owedCents: parseAmount(amount).cents ?? 0 };
  return listBalances([...entries, entry], payer, currency);
}

/** The form asks only who paid, so that a repayment to oneself cannot be entered. */
export const toRepaymentFields = ({ fromPayer, amount, currency, date, note }) => ({
  fromPayer,
  toPayer: getOtherPayer(fromPayer),
  amountCents: parseAmount(amount).cents,
  currency,
  date,
  note: note.trim(),
});
