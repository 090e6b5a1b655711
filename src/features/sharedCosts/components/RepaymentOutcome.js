import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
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
    <Text variant="secondary" style={styles.text}>
      {`After this: ${describeBalances(viewpoint, balances)}`}
    </Text>
  );
}

const styles = StyleSheet.create({ text: { textAlign: 'center' } });
