import { useMemo, useState } from 'react';
import { FlatList } from 'react-native';
import {
  AddButton,
  LIST_WINDOW_SIZE,
  Stack,
  useAddButtonSlide,
  useListContentStyle,
} from '../../../components';
import { useFamilyToday } from '../../../hooks/useFamilyToday';
import { groupByPeriod, searchTournaments } from '../../tournaments/tournamentList';
import { buildListItems } from '../listItems';
import { EmptyPeriod } from './EmptyPeriod';
import { ListFilters } from './ListFilters';
import { TournamentRow } from './TournamentRow';

const ROWS_PER_SCREEN = 5;

// Rows have no state, so a change of period or query reuses their views.
const getRowKey = (_item, index) => String(index);

const renderRow = ({ item: { tournament, heading, isLast } }) => (
  <TournamentRow tournament={tournament} heading={heading} isLast={isLast} />
);

/** `summary` leads the list, except during a search. */
export function TournamentList({ tournaments, summary, refreshControl, onAdd }) {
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
        keyExtractor={getRowKey}
        renderItem={renderRow}
        initialNumToRender={ROWS_PER_SCREEN}
        windowSize={LIST_WINDOW_SIZE}
        refreshControl={refreshControl}
        {...scrollProps}
        contentContainerStyle={contentStyle}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={
          <Stack gap="md">
            {query === null ? summary : null}
            <ListFilters {...filterProps} onQueryChange={setQuery} />
          </Stack>
        }
        ListEmptyComponent={<EmptyPeriod {...filterProps} />}
      />
      <AddButton label="Add tournament" slideOffset={slideOffset} onPress={onAdd} />
    </>
  );
}
