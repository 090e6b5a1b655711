import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Card, ListRow, Section } from '../../../components';
import { spacing } from '../../../theme';
import { EntryOffer } from '../../entry/components/EntryOffer';
import { isEntryItem } from '../../entry/entryRules';
import { countDone } from '../checklistRules';
import { selectChecklistItems } from '../selectors';
import { ChecklistProgress } from './ChecklistProgress';
import { NextItemCheckbox } from './NextItemCheckbox';

function describeNextStep(items, nextItem) {
  if (nextItem) {
    return { title: nextItem.label, subtitle: 'Up next' };
  }
  return items.length > 0
    ? { icon: 'check-all', tone: 'success', title: 'All set', subtitle: 'Everything is checked' }
    : { icon: 'playlist-plus', title: 'Nothing on the list', subtitle: 'Add your own items' };
}

/** The checklist's summary on Tournament Detail. */
export function ChecklistSection({ tournament: { id: tournamentId } }) {
  const navigation = useNavigation();
  const items = useSelector((state) => selectChecklistItems(state, tournamentId));
  const nextItem = items.find((item) => !item.done);
  const nextStep = describeNextStep(items, nextItem);
  return (
    <Section title="Checklist" detail={`${countDone(items)} of ${items.length}`}>
      <Card style={styles.card}>
        <ChecklistProgress items={items} style={styles.progress} />
        <View style={styles.row}>
          {nextItem ? <NextItemCheckbox item={nextItem} /> : null}
          <View style={styles.link}>
            <ListRow
              {...nextStep}
              aria-label={`Open checklist, ${nextStep.title}, ${nextStep.subtitle}`}
              onPress={() => navigation.navigate('Checklist', { tournamentId })}
              style={nextItem ? styles.afterCheckbox : null}
            />
          </View>
        </View>
      </Card>
      {items.some((item) => item.done && isEntryItem(item)) ? (
        <EntryOffer tournamentId={tournamentId} />
      ) : null}
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, paddingBottom: spacing.xs },
  row: { flexDirection: 'row' },
  link: { flex: 1 },
  afterCheckbox: { paddingLeft: 0 },
  progress: { marginTop: spacing.lg, marginHorizontal: spacing.lg },
});
