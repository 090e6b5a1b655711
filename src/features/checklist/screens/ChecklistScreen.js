import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Screen, ScreenHeader, Text } from '../../../components';
import { selectRecord } from '../../../store';
import { spacing } from '../../../theme';
import { MissingTournament } from '../../tournaments/components/MissingTournament';
import { countDone } from '../checklistRules';
import { ChecklistList } from '../components/ChecklistList';
import { ChecklistProgress } from '../components/ChecklistProgress';
import { TripPills } from '../components/TripPills';
import { selectChecklistItems } from '../selectors';

function ChecklistTotals({ tournamentId, children }) {
  const items = useSelector((state) => selectChecklistItems(state, tournamentId));
  return (
    <>
      <View style={styles.titleRow}>
        {children}
        <Text variant="secondary" isTabular>
          {countDone(items)} of {items.length} done
        </Text>
      </View>
      <ChecklistProgress items={items} />
    </>
  );
}

export function ChecklistScreen({ route }) {
  const { tournamentId } = route.params;
  const tournament = useSelector((state) => selectRecord(state, 'tournaments', tournamentId));
  if (!tournament) {
    return <MissingTournament />;
  }

  const header = (
    <View style={styles.summary}>
      <ChecklistTotals tournamentId={tournamentId}>
        <Text variant="bodyStrong" style={styles.name}>
          {tournament.name}
        </Text>
      </ChecklistTotals>
      <TripPills tournamentId={tournamentId} />
    </View>
  );

  return (
    <Screen header={<ScreenHeader title="Checklist" />}>
      <ChecklistList tournamentId={tournamentId} header={header} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm + 2 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.md,
  },
  name: { flexGrow: 1, flexShrink: 1 },
});
