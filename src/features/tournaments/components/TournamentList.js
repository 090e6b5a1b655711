import { useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useListContentStyle } from '../../../components';
import { spacing } from '../../../theme';
import { useFamilyToday } from '../../players/hooks/useFamilyToday';
import { groupByPeriod, searchTournaments } from '../tournamentList';
import { EmptyPeriod } from './EmptyPeriod';
import { ListFilters } from './ListFilters';
import { NextDeadlineCard } from './NextDeadlineCard';
import { TournamentRow } from './TournamentRow';

const renderRow = ({ item }) => <TournamentRow tournament={item} />;

export function TournamentList({ tournaments, refreshControl }) {
  const today = useFamilyToday();
  const contentStyle = useListContentStyle({ hasAddButton: true });
  const [period, setPeriod] = useState('upcoming');
  const [query, setQuery] = useState(null);
  const groups = useMemo(
    () => groupByPeriod(searchTournaments(tournaments, query ?? ''), today),
    [query, today, tournaments],
  );
  const filterProps = { groups, period, query, onPeriodChange: setPeriod };

  return (
    <FlatList
      data={groups[period]}
      renderItem={renderRow}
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
