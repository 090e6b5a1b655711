import { useDeferredValue, useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useListContentStyle } from '../../../components';
import { useFamilyToday } from '../../../hooks/useFamilyToday';
import { spacing } from '../../../theme';
import { groupByPeriod, searchTournaments } from '../../tournaments/tournamentList';
import { EmptyPeriod } from './EmptyPeriod';
import { ListFilters } from './ListFilters';
import { NextDeadlineCard } from './NextDeadlineCard';
import { TournamentRow } from './TournamentRow';

const ROWS_PER_SCREEN = 5;
// FlatList's default of 21 would keep several seasons mounted, and a search would replace them all.
const LIST_WINDOW_SIZE = 5;

const renderRow = ({ item }) => <TournamentRow tournament={item} />;

export function TournamentList({ tournaments, refreshControl }) {
  const today = useFamilyToday();
  const contentStyle = useListContentStyle({ hasAddButton: true });
  const [period, setPeriod] = useState('upcoming');
  const [query, setQuery] = useState(null);
  // A typed letter shows at once, and the results follow.
  const searchText = useDeferredValue(query ?? '');
  const groups = useMemo(
    () => groupByPeriod(searchTournaments(tournaments, searchText), today),
    [searchText, today, tournaments],
  );
  const filterProps = { groups, period, query, onPeriodChange: setPeriod };

  return (
    <FlatList
      data={groups[period]}
      renderItem={renderRow}
      initialNumToRender={ROWS_PER_SCREEN}
      windowSize={LIST_WINDOW_SIZE}
      refreshControl={refreshControl}
      contentContainerStyle={contentStyle}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={
        <View style={styles.header}>
          {query === null ? <NextDeadlineCard tournaments={tournaments} /> : null}
          <ListFilters {...filterProps} onQueryChange={setQuery} />
        </View>
      }
      ListEmptyComponent={<EmptyPeriod {...filterProps} />}
    />
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.md } });
