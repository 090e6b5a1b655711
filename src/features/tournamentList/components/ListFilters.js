import { StyleSheet, View } from 'react-native';
import { IconButton, PillGroup, SearchField } from '../../../components';
import { layout, spacing } from '../../../theme';

/** `query` is null while the search field is closed. */
export function ListFilters({ groups, period, onPeriodChange, query, onQueryChange }) {
  const isSearching = query !== null;
  const options = [
    { value: 'upcoming', label: `Upcoming ${groups.upcoming.length}` },
    { value: 'past', label: `Past ${groups.past.length}` },
  ];
  return (
    <>
      <View style={styles.row}>
        <PillGroup
          label="Tournaments to show"
          options={options}
          value={period}
          onChange={onPeriodChange}
          style={styles.pills}
        />
        <IconButton
          variant="round"
          icon={isSearching ? 'close' : 'magnify'}
          label={isSearching ? 'Close search' : 'Search'}
          onPress={() => onQueryChange(isSearching ? null : '')}
        />
      </View>
      {isSearching ? (
        <SearchField
          autoFocus
          label="Search by name, city or venue"
          value={query}
          onChangeText={onQueryChange}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  row: { ...layout.row, gap: spacing.sm },
  pills: { flex: 1 },
});
