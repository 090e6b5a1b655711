import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Button, EmptyState, GroupedList, SectionHeader, Stack } from '../../../components';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import { spacing } from '../../../theme';
import { listMatches } from '../seasonResults';
import { selectSeasonResults } from '../selectors';
import { SeasonRatingRow } from './SeasonRatingRow';
import { TournamentResultRow } from './TournamentResultRow';
import { WinLossCard } from './WinLossCard';

// As many one-line rows as the tallest phone shows below the record.
const INITIAL_ROW_COUNT = 8;

/** The Results view of the Season tab. */
export function SeasonResults({ player, season }) {
  const navigation = useNavigation();
  const results = useSelector((state) => selectSeasonResults(state, season));
  const refreshControl = useRefreshControl();
  const hasResults = results.length > 0;
  return (
    <GroupedList
      data={results}
      initialNumToRender={INITIAL_ROW_COUNT}
      keyExtractor={({ tournament }) => tournament.id}
      renderRow={(result) => <TournamentResultRow result={result} />}
      refreshControl={refreshControl}
      ListHeaderComponent={
        <Stack gap="md">
          {hasResults ? <WinLossCard matches={listMatches(results)} /> : null}
          <SeasonRatingRow player={player} season={season} />
          {hasResults ? <SectionHeader title="By tournament" style={styles.listTitle} /> : null}
        </Stack>
      }
      ListEmptyComponent={
        <EmptyState
          title={`No results in ${season}`}
          message={`Add a match and its score to a tournament, and ${player.name}’s record starts here.`}
        >
          <Button label="Open tournaments" onPress={() => navigation.navigate('Tournaments')} />
        </EmptyState>
      }
    />
  );
}

const styles = StyleSheet.create({ listTitle: { marginTop: -spacing.sm } });
