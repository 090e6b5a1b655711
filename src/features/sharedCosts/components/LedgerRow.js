import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { getPayerName, getPayerPercent } from '../../../../server/src/domain/sharedCosts.js';
import { Avatar, Badge, IconSquare, ListRow, Text, WaitingToSync } from '../../../components';
import { spacing } from '../../../theme';
import { formatDate } from '../../../utils/dates';
import { joinDetails } from '../../../utils/joinDetails';
import { NO_BREAK_SPACE } from '../../../utils/spaces';
import { getBalanceChange } from '../ledger';
import {
  describePayment,
  describeRepayment,
  formatBalanceChange,
  formatPlayerNames,
  getPurchaseTitle,
} from '../ledgerText';
import { selectDuplicateRepaymentIds } from '../selectors';

const LEADING_SIZE = 32;
// Lilac and peach, which a family's first two players do not start with.
const PAYER_COLOR_INDEXES = { first: 4, second: 2 };

const formatUnbreakableDate = (date) => formatDate(date).replaceAll(' ', NO_BREAK_SPACE);

function describePurchaseRow(
  { purchase, shares, payer, date },
  viewpoint,
  { players, tournaments },
) {
  const { agreement } = viewpoint;
  const percent = getPayerPercent(purchase, viewpoint.payer);
  const hasOwnPercent = purchase.firstPayerPercent !== agreement.firstPayerPercent;
  const name = getPayerName(agreement, payer);
  return {
    leading: <Avatar name={name} colorIndex={PAYER_COLOR_INDEXES[payer]} size={LEADING_SIZE} />,
    title: getPurchaseTitle(purchase, tournaments),
    subtitle: joinDetails([
      describePayment(viewpoint, purchase),
      hasOwnPercent && `${percent}/${100 - percent}`,
      formatPlayerNames(players, shares),
      formatUnbreakableDate(date),
    ]),
  };
}

function describeRepaymentRow({ repayment, payer, date, isSettled }, viewpoint) {
  return {
    leading: <IconSquare icon="check" size={LEADING_SIZE} />,
    title: describeRepayment(viewpoint, payer),
    subtitle: joinDetails([formatDate(date), repayment.note, isSettled && 'settled up']),
  };
}

export const LedgerRow = memo(function LedgerRow({ entry, viewpoint, players, tournaments }) {
  const navigation = useNavigation();
  const { id, currency, purchase } = entry;
  const isDuplicate = useSelector((state) => selectDuplicateRepaymentIds(state).has(id));
  const cents = getBalanceChange(entry, viewpoint.payer);
  const describeRow = purchase ? describePurchaseRow : describeRepaymentRow;
  const route = purchase
    ? ['ExpenseForm', { expenseId: id }]
    : ['RepaymentForm', { repaymentId: id }];
  return (
    <ListRow
      {...describeRow(entry, viewpoint, { players, tournaments })}
      trailing={
        <Text variant="bodyStrong" weight="bold" color={cents > 0 ? 'success' : 'text'} isTabular>
          {formatBalanceChange(cents, currency)}
        </Text>
      }
      onPress={() => navigation.navigate(...route)}
    >
      {isDuplicate ? <Badge label="Recorded twice?" tone="warning" style={styles.badge} /> : null}
      <WaitingToSync id={id} style={styles.badge} />
    </ListRow>
  );
});

const styles = StyleSheet.create({ badge: { alignSelf: 'flex-start', marginTop: spacing.xs } });
