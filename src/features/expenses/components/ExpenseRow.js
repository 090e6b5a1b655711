import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Badge, ListRow, WaitingToSync } from '../../../components';
import { spacing } from '../../../theme';
import { formatDate } from '../../../utils/dates';
import { joinDetails } from '../../../utils/joinDetails';
import { formatMoney } from '../../../utils/money';
import { CATEGORY_ICONS, CATEGORY_LABELS, describeRefund, summarizeNote } from '../expenseLabels';
import { selectSplitTotals } from '../selectors';

/** `detail` is added to the subtitle, such as the tournament's or the player's name. */
export const ExpenseRow = memo(function ExpenseRow({ expense, detail }) {
  const navigation = useNavigation();
  const { id, amountCents, refundCents, currency, category, date, note, splitId } = expense;
  const splitCents = useSelector((state) => splitId && selectSplitTotals(state).get(splitId));
  const shareText = splitCents > amountCents && `Share of ${formatMoney(splitCents, currency)}`;
  const categoryLabel = CATEGORY_LABELS[category];
  return (
    <ListRow
      icon={CATEGORY_ICONS[category]}
      title={summarizeNote(note) || categoryLabel}
      subtitle={joinDetails([note && categoryLabel, formatDate(date), detail, shareText])}
      value={formatMoney(amountCents - refundCents, currency)}
      onPress={() => navigation.navigate('ExpenseForm', { expenseId: id })}
    >
      {refundCents > 0 ? (
        <Badge label={describeRefund(expense)} tone="success" style={styles.badge} />
      ) : null}
      <WaitingToSync id={id} style={styles.badge} />
    </ListRow>
  );
});

const styles = StyleSheet.create({ badge: { alignSelf: 'flex-start', marginTop: spacing.xs } });
