import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Card, ListRow, Section } from '../../../components';
import { spacing } from '../../../theme';
import { countDone } from '../checklistRules';
import { selectChecklistItems } from '../selectors';
import { ChecklistProgress } from './ChecklistProgress';

function describeNextStep(items) {
  const nextItem = items.find((item) => !item.done);
  if (nextItem) {
    return { icon: 'circle-outline', tone: 'neutral', title: nextItem.label, subtitle: 'Up next' };
  }
  return items.length > 0
    ? { icon: 'check-all', tone: 'success', title: 'All set', subtitle: 'Everything is checked' }
    : { icon: 'playlist-plus', title: 'Nothing on the list', subtitle: 'Add your own items' };
}

/** The checklist's summary on Tournament Detail. */
export function ChecklistSection({ tournament: { id: tournamentId } }) {
  const navigation = useNavigation();
  const items = useSelector((state) => selectChecklistItems(state, tournamentId));
  const nextStep = describeNextStep(items);
  return (
    <Section title="Checklist" detail={`${countDone(items)} of ${items.length}`}>
      <Card style={styles.card}>
        <ChecklistProgress items={items} style={styles.progress} />
        <ListRow
          {...nextStep}
          aria-label={`Open checklist, ${nextStep.title}, ${nextStep.subtitle}`}
          onPress={() => navigation.navigate('Checklist', { tournamentId })}
        />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, paddingBottom: spacing.xs },
  progress: { marginTop: spacing.lg, marginHorizontal: spacing.lg },
});
