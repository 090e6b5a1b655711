import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Screen, ScreenHeader, SummaryCard, Text } from '../../../components';
import { selectRecord } from '../../../store';
import { spacing } from '../../../theme';
import { MissingTournament } from '../../tournaments/components/MissingTournament';
import { countDone } from '../checklistRules';
import { ChecklistList } from '../components/ChecklistList';
import { ChecklistProgress } from '../components/ChecklistProgress';
import { selectChecklistItems } from '../selectors';

function DoneCount({ tournamentId }) {
  const items = useSelector((state) => selectChecklistItems(state, tournamentId));
  return (
    <>
      <Text variant="hero" color="accentText" isTabular>
        {countDone(items)} of {items.length} done
      </Text>
      <ChecklistProgress items={items} style={styles.progress} />
    </>
  );
}

export function ChecklistScreen({ route }) {
  const { tournamentId } = route.params;
  const tournament = useSelector((state) => selectRecord(state, 'tournaments', tournamentId));
  if (!tournament) {
    return <MissingTournament />;
  }

  const summary = (
    <SummaryCard>
      <Text variant="bodyStrong">{tournament.name}</Text>
      <DoneCount tournamentId={tournamentId} />
    </SummaryCard>
  );
  return (
    <Screen header={<ScreenHeader title="Checklist" />}>
      <ChecklistList tournamentId={tournamentId} header={summary} />
    </Screen>
  );
}

const styles = StyleSheet.create({ progress: { marginTop: spacing.sm } });
