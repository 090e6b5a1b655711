import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Icon, ProgressBar, Text, Touchable, WaitingToSync } from '../../../components';
import { sizes, spacing } from '../../../theme';
import { formatCount } from '../../../utils/formatCount';
import { TotalCard } from '../../expenses/components/TotalCard';
import { getBudgetStatus } from '../budgetRules';

export function SeasonTotalCard({ summary, budget, filter }) {
  const navigation = useNavigation();
  const status = budget && getBudgetStatus(budget, summary.totals);
  const statusColor = status?.isOverBudget ? 'danger' : 'textMuted';
  const buttonColor = status ? statusColor : 'accentText';

  return (
    <TotalCard label="Season total" totals={summary.totals}>
      {status ? (
        <ProgressBar
          label="Budget used"
          progress={status.progress}
          color={status.isOverBudget ? 'danger' : 'accentText'}
          style={styles.progress}
        />
      ) : null}
      <View style={styles.footer}>
        <Text variant="secondary" color="textMuted" style={styles.footerText}>
          {formatCount(summary.tournamentCount, 'tournaments')}
        </Text>
        <Touchable
          aria-label={status ? `Edit budget, ${status.text}` : 'Set a budget'}
          onPress={() => navigation.navigate('BudgetForm', filter)}
          style={styles.budgetButton}
        >
          <Text
            variant={status ? 'secondary' : 'label'}
            color={buttonColor}
            isTabular
            style={styles.footerText}
          >
            {status?.text ?? 'Set a budget'}
          </Text>
          <Icon name={status ? 'pencil-outline' : 'chevron-right'} size={16} color={buttonColor} />
        </Touchable>
      </View>
      {status?.hasOtherCurrencies ? (
        <Text variant="caption" color="textMuted" style={styles.note}>
          {`The budget counts spending in ${budget.currency} only.`}
        </Text>
      ) : null}
      {budget ? <WaitingToSync id={budget.id} style={styles.badge} /> : null}
    </TotalCard>
  );
}

const styles = StyleSheet.create({
  progress: { marginTop: spacing.xs },
  // The button's touch target provides the card's bottom padding.
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    marginBottom: -spacing.md,
  },
  budgetButton: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
  },
  footerText: { flexShrink: 1, paddingVertical: spacing.sm },
  note: { marginTop: spacing.xs },
  badge: { marginTop: spacing.sm },
});
