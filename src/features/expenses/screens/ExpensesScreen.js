import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { EmptyState, GroupedList, Screen, ScreenHeader, Text } from '../../../components';
import { selectCollection } from '../../../store';
import { spacing } from '../../../theme';
import { formatCount } from '../../../utils/formatCount';
import { formatMonth } from '../../../utils/months';
import { AddExpenseButton } from '../components/AddExpenseButton';
import { ExpenseRow } from '../components/ExpenseRow';
import { MonthSwitcher } from '../components/MonthSwitcher';
import { TotalCard } from '../components/TotalCard';
import { CATEGORY_ICONS, CATEGORY_LABELS } from '../expenseLabels';
import { useFilteredExpenses } from '../hooks/useFilteredExpenses';
import { selectTournamentsById } from '../selectors';

/** Lists a tournament's expenses, or a season's in one category or month: one player's, or everyone's. */
export function ExpensesScreen({ navigation, route }) {
  const { playerId, tournamentId, season, month, category } = route.params;
  const { expenses, totals } = useFilteredExpenses(route.params);
  const tournaments = useSelector(selectTournamentsById);
  const players = useSelector((state) => selectCollection(state, 'players'));
  const isAllPlayers = !playerId && !tournamentId;
  const title = month ? formatMonth(month) : (CATEGORY_LABELS[category] ?? 'Expenses');
  const scope = tournamentId
    ? tournaments[tournamentId]?.name
    : `${players[playerId]?.name ?? 'All players'} · ${season}`;

  function describeExpense(expense) {
    if (isAllPlayers) {
      return players[expense.playerId].name;
    }
    return tournamentId ? null : tournaments[expense.tournamentId]?.name;
  }

  const addButton = isAllPlayers ? null : (
    <AddExpenseButton season={season} tournamentId={tournamentId} category={category} />
  );
  const totalCard = (
    <TotalCard label="Total" totals={totals}>
      <Text variant="secondary">{`${scope} · ${formatCount(expenses.length, 'expenses')}`}</Text>
    </TotalCard>
  );

  return (
    <Screen header={<ScreenHeader title={title} right={addButton} />}>
      {month ? (
        <MonthSwitcher
          month={month}
          onChange={(target) => navigation.setParams({ month: target })}
        />
      ) : null}
      <GroupedList
        data={expenses}
        ListHeaderComponent={expenses.length > 0 ? totalCard : null}
        ListHeaderComponentStyle={styles.header}
        ListEmptyComponent={
          <EmptyState
            icon={CATEGORY_ICONS[category ?? 'other']}
            title="Nothing spent here yet"
            message="Expenses show up here with their total once you add them."
          />
        }
        renderRow={(expense) => <ExpenseRow expense={expense} detail={describeExpense(expense)} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { marginBottom: spacing.md } });
