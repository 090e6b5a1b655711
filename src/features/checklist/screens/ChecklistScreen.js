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

function ChecklistSummary({ tournament: { id, name } }) {
  const items = useSelector((state) => selectChecklistItems(state, id));
  return (
    <View style={styles.summary}>
      <View style={styles.titleRow}>
        <Text variant="bodyStrong" style={styles.name}>
          {name}
        </Text>
        <Text variant="secondary" color="textMuted" isTabular>
          {countDone(items)} of {items.length} done
        </Text>
      </View>
      <ChecklistProgress items={items} />
      <TripPills tournamentId={id} />
    </View>
  );
}

export function ChecklistScreen({ route }) {
  const { tournamentId } = route.params;
  const tournament = useSelector((state) => selectRecord(state, 'tournaments', tournamentId));
  if (!tournament) {
    return <MissingTournament />;
  }

  return (
    <Screen header={<ScreenHeader title="Checklist" />}>
      <ChecklistList
        tournamentId={tournamentId}
        header={<ChecklistSummary tournament={tournament} />}
      />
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
