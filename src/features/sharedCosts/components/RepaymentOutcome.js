import { useWatch } from 'react-hook-form';
import { useSelector } from 'react-redux';
import { Text } from '../../../components';
import { describeBalances } from '../ledgerText';
import { listBalancesAfter } from '../repaymentForm';
import { selectLedgerEntries } from '../selectors';

/** The balance that saving the form leaves, which follows what the other payer records meanwhile. */
export function RepaymentOutcome({ repaymentId, viewpoint }) {
  const entries = useSelector(selectLedgerEntries);
  const values = useWatch();
  const otherEntries = entries.filter(({ id }) => id !== repaymentId);
  const balances = listBalancesAfter(values, otherEntries, viewpoint.payer);
  return (
    <Text variant="secondary" align="center">
      {`After this: ${describeBalances(viewpoint, balances)}`}
    </Text>
  );
}
