import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, Touchable, WaitingToSync } from '../../../components';
import { layout, sizes, spacing } from '../../../theme';
import { formatCount } from '../../../utils/formatCount';
import { TotalCard } from '../../expenses/components/TotalCard';
import { getBudgetStatus } from '../budgetRules';
import { MonthChart } from './MonthChart';

export function SeasonTotalCard({ summary, budget, filter }) {
  const navigation = useNavigation();
  const status = budget && getBudgetStatus(budget, summary.totals);
  const statusColor = status?.isOverBudget ? 'danger' : 'textMuted';
  const buttonColor = status ? statusColor : 'accentText';

  return (
    <TotalCard label="Season total" totals={summary.totals}>
      <View style={styles.details}>
        <Touchable
          aria-label={status ? `Edit budget, ${status.text}` : 'Set a budget'}
          onPress={() => navigation.navigate('BudgetForm', filter)}
          style={styles.budgetButton}
        >
          <Text variant={status ? 'secondary' : 'label'} color={buttonColor} style={styles.text}>
            {status?.text ?? 'Set a budget'}
          </Text>
          <Icon name={status ? 'pencil-outline' : 'chevron-right'} size={16} color={buttonColor} />
        </Touchable>
        <Text variant="secondary" style={styles.text}>
          {formatCount(summary.tournamentCount, 'tournaments')}
        </Text>
      </View>
      {status?.hasOtherCurrencies ? (
        <Text variant="caption" style={styles.note}>
          {`The budget counts spending in ${budget.currency} only.`}
        </Text>
      ) : null}
      {budget ? <WaitingToSync id={budget.id} style={styles.note} /> : null}
      {summary.totals.length > 0 ? <MonthChart summary={summary} filter={filter} /> : null}
    </TotalCard>
  );
}

// The button's touch target extends beyond its line of text.
const TARGET_OVERHANG = spacing.md;

const styles = StyleSheet.create({
  details: { ...layout.wrapRow, justifyContent: 'space-between', columnGap: spacing.md },
  budgetButton: {
    ...layout.row,
    flexShrink: 1,
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    marginVertical: -TARGET_OVERHANG,
    paddingVertical: TARGET_OVERHANG,
  },
  text: { flexShrink: 1 },
  note: { marginTop: spacing.sm },
});
