import { useNavigation } from '@react-navigation/native';
import { ListRow, RowGroup, Section } from '../../../components';
import { formatTotals } from '../expenseLabels';
import { useFilteredExpenses } from '../hooks/useFilteredExpenses';
import { ExpenseRow } from './ExpenseRow';

const MAX_ROW_COUNT = 5;

export function TournamentExpenses({ tournamentId }) {
  const navigation = useNavigation();
  const { expenses, totals, familyCurrency } = useFilteredExpenses({ tournamentId });
  const hasExpenses = expenses.length > 0;
  return (
    <Section title="Expenses" detail={hasExpenses ? formatTotals(totals, familyCurrency) : null}>
      <RowGroup>
        {expenses.slice(0, MAX_ROW_COUNT).map((expense) => (
          <ExpenseRow key={expense.id} expense={expense} />
        ))}
        {expenses.length > MAX_ROW_COUNT ? (
          <ListRow
            icon="format-list-bulleted"
            tone="neutral"
            title={`See all ${expenses.length} expenses`}
            onPress={() => navigation.navigate('Expenses', { tournamentId })}
          />
        ) : null}
        <ListRow
          icon="plus"
          title="Add expense"
          aria-label="Add expense"
          titleColor="accentText"
          subtitle={hasExpenses ? null : 'Entry fee, hotel, lunch at the courts'}
          hasChevron={false}
          onPress={() => navigation.navigate('ExpenseForm', { tournamentId })}
        />
      </RowGroup>
    </Section>
  );
}
