import { useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { AddButton, useAddButtonSlide, useListContentStyle } from '../../../components';
import { useFamilyToday } from '../../../hooks/useFamilyToday';
import { spacing } from '../../../theme';
import { groupByPeriod, searchTournaments } from '../../tournaments/tournamentList';
import { buildListItems } from '../listItems';
import { EmptyPeriod } from './EmptyPeriod';
import { ListFilters } from './ListFilters';
import { RecentCompletionOffer } from './RecentCompletionOffer';
import { TopCard } from './TopCard';
import { TournamentRow } from './TournamentRow';

const ROWS_PER_SCREEN = 5;
// FlatList's default of 21 would keep several seasons mounted, and a search would replace them all.
const LIST_WINDOW_SIZE = 5;

const renderRow = ({ item: { tournament, heading, isLast } }) => (
  <TournamentRow tournament={tournament} heading={heading} isLast={isLast} />
);

export function TournamentList({ tournaments, refreshControl, onAdd }) {
  const { slideOffset, scrollProps } = useAddButtonSlide();
  const today = useFamilyToday();
  const contentStyle = useListContentStyle({ hasAddButton: true });
  const [period, setPeriod] = useState('upcoming');
  const [query, setQuery] = useState(null);
  const searchText = query ?? '';
  const groups = useMemo(
    () => groupByPeriod(searchTournaments(tournaments, searchText), today),
    [searchText, today, tournaments],
  );
  const items = useMemo(() => buildListItems(groups[period], today), [groups, period, today]);
  const filterProps = { groups, period, query, onPeriodChange: setPeriod };

  return (
    <>
      <FlatList
        data={items}
        renderItem={renderRow}
        initialNumToRender={ROWS_PER_SCREEN}
        windowSize={LIST_WINDOW_SIZE}
        refreshControl={refreshControl}
        {...scrollProps}
        contentContainerStyle={contentStyle}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={
          <View style={styles.header}>
            {query === null ? (
              <>
                <TopCard tournaments={tournaments} />
                <RecentCompletionOffer tournaments={tournaments} />
              </>
            ) : null}
            <ListFilters {...filterProps} onQueryChange={setQuery} />
          </View>
        }
        ListEmptyComponent={<EmptyPeriod {...filterProps} />}
      />
      <AddButton label="Add tournament" slideOffset={slideOffset} onPress={onAdd} />
    </>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.md } });
