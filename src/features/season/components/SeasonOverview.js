import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { GroupedSectionList, SectionHeader, Stack, useListContentStyle } from '../../../components';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import { spacing } from '../../../theme';
import { ExpenseRow } from '../../expenses/components/ExpenseRow';
import { formatRowTotals, formatTotals } from '../../expenses/expenseLabels';
import { selectCostAgreement, selectFamilyCurrency } from '../../expenses/selectors';
import { SharedCostsRow } from '../../sharedCosts/components/SharedCostsRow';
import { useSeasonSummary } from '../hooks/useSeasonSummary';
import { selectBudget } from '../selectors';
import { AllPlayersRow } from './AllPlayersRow';
import { CategoryChart } from './CategoryChart';
import { EmptySeason } from './EmptySeason';
import { SeasonTotalCard } from './SeasonTotalCard';
import { TournamentTotalRow } from './TournamentTotalRow';

const COLLAPSED_ROW_COUNT = 4;
// The charts fill a phone's screen, so the first section is enough: its rows, header and footer.
const INITIAL_CELL_COUNT = COLLAPSED_ROW_COUNT + 2;

/** The `data` and the header's `action` of a section that starts with the first of its `rows`. */
function useCollapsibleRows(rows) {
  const [isExpanded, setIsExpanded] = useState(false);
  const action = {
    label: isExpanded ? 'Show fewer' : 'See all',
    onPress: () => setIsExpanded(!isExpanded),
  };
  return {
    data: isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT),
    action: rows.length > COLLAPSED_ROW_COUNT ? action : null,
  };
}

export function SeasonOverview({ player, season }) {
  const summary = useSeasonSummary({ playerId: player.id, season });
  const filter = { playerId: player.id, season };
  const budget = useSelector((state) => selectBudget(state, player.id, season));
  const familyCurrency = useSelector(selectFamilyCurrency);
  const isSharing = useSelector((state) => selectCostAgreement(state)?.isEnabled);
  const refreshControl = useRefreshControl();
  const tournamentRows = useCollapsibleRows(summary.tournaments);
  const unassignedRows = useCollapsibleRows(summary.unassigned.expenses);
  const hasExpenses = summary.totals.length > 0;
  const isEmpty = !hasExpenses && !budget;
  const contentStyle = useListContentStyle();

  if (isEmpty) {
    return (
      <ScrollView contentContainerStyle={contentStyle} refreshControl={refreshControl}>
        <EmptySeason player={player} season={season} />
        <Stack gap="md">
          <SharedCostsRow />
          <AllPlayersRow season={season} />
        </Stack>
      </ScrollView>
    );
  }

  const sections = [
    {
      key: 'tournaments',
      title: 'By tournament',
      ...tournamentRows,
      keyExtractor: ({ tournament }) => tournament.id,
      renderRow: ({ tournament, totals }) => (
        <TournamentTotalRow
          tournament={tournament}
          totalText={formatRowTotals(totals, familyCurrency)}
        />
      ),
    },
    {
      key: 'unassigned',
      title: 'No tournament',
      detail: formatTotals(summary.unassigned.totals, familyCurrency),
      ...unassignedRows,
      renderRow: (expense) => <ExpenseRow expense={expense} />,
    },
  ].filter(({ data }) => data.length > 0);

  const header = (
    <Stack gap="md">
      <SeasonTotalCard summary={summary} budget={budget} filter={filter} />
      {isSharing ? <SharedCostsRow /> : null}
      {hasExpenses ? <CategoryChart summary={summary} filter={filter} /> : null}
      <AllPlayersRow season={season} />
      {isSharing ? null : <SharedCostsRow />}
    </Stack>
  );

  return (
    <GroupedSectionList
      sections={sections}
      initialNumToRender={INITIAL_CELL_COUNT}
      refreshControl={refreshControl}
      ListHeaderComponent={header}
      renderSectionHeader={({ section: { title, detail, action } }) => (
        <SectionHeader title={title} detail={detail} action={action} style={styles.sectionHeader} />
      )}
    />
  );
}

const styles = StyleSheet.create({ sectionHeader: { marginTop: spacing.sm } });
