import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import {
  RowGroup,
  ScreenHeader,
  ScrollScreen,
  Section,
  SummaryCard,
  Text,
} from '../../../components';
import { selectRecord } from '../../../store';
import { spacing } from '../../../theme';
import { MissingTournament } from '../../tournaments/components/MissingTournament';
import { CATEGORIES, CATEGORY_LABELS, countDone } from '../checklistRules';
import { AddItemSheet } from '../components/AddItemSheet';
import { ChecklistProgress } from '../components/ChecklistProgress';
import { ChecklistRow } from '../components/ChecklistRow';
import { KeptItemsSection } from '../components/KeptItemsSection';
import { selectChecklistItems } from '../selectors';

function CategorySection({ category, items, onAdd }) {
  const title = CATEGORY_LABELS[category];
  return (
    <Section
      title={title}
      action={{ label: 'Add', 'aria-label': `Add to ${title}`, onPress: onAdd }}
    >
      {items.length > 0 ? (
        <RowGroup>
          {items.map((item) => (
            <ChecklistRow key={item.id} item={item} />
          ))}
        </RowGroup>
      ) : (
        <Text variant="secondary" color="textMuted">
          Nothing here. Add what you need.
        </Text>
      )}
    </Section>
  );
}

export function ChecklistScreen({ route }) {
  const { tournamentId } = route.params;
  const tournament = useSelector((state) => selectRecord(state, 'tournaments', tournamentId));
  const items = useSelector((state) => selectChecklistItems(state, tournamentId));
  const [newItemCategory, setNewItemCategory] = useState(null);
  if (!tournament) {
    return <MissingTournament />;
  }

  return (
    <ScrollScreen header={<ScreenHeader title="Checklist" />}>
      <SummaryCard>
        <Text variant="bodyStrong">{tournament.name}</Text>
        <Text variant="hero" color="accentText" isTabular>
          {countDone(items)} of {items.length} done
        </Text>
        <ChecklistProgress items={items} style={styles.progress} />
      </SummaryCard>
      {CATEGORIES.map((category) => (
        <CategorySection
          key={category}
          category={category}
          items={items.filter((item) => item.category === category)}
          onAdd={() => setNewItemCategory(category)}
        />
      ))}
      <Text variant="secondary" color="textMuted" align="center">
        Swipe an item to the left to delete it.
      </Text>
      <KeptItemsSection />
      {newItemCategory ? (
        <AddItemSheet
          tournamentId={tournamentId}
          category={newItemCategory}
          items={items}
          onClose={() => setNewItemCategory(null)}
        />
      ) : null}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ progress: { marginTop: spacing.sm } });
