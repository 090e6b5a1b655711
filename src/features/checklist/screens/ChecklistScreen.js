import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import {
  closeSwipedRow,
  RowGroup,
  ScreenHeader,
  ScrollScreen,
  Section,
  SummaryCard,
  Text,
  useHasPainted,
} from '../../../components';
import { selectRecord } from '../../../store';
import { spacing } from '../../../theme';
import { MissingTournament } from '../../tournaments/components/MissingTournament';
import { CATEGORIES, CATEGORY_LABELS, countDone } from '../checklistRules';
import { ChecklistProgress } from '../components/ChecklistProgress';
import { ChecklistRow } from '../components/ChecklistRow';
import { KeptItemsSection } from '../components/KeptItemsSection';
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

function CategorySection({ tournamentId, category, onAdd }) {
  // IDs, so that checking an item renders only its own row.
  const itemIds = useSelector(
    (state) =>
      selectChecklistItems(state, tournamentId)
        .filter((item) => item.category === category)
        .map(({ id }) => id),
    shallowEqual,
  );
  const title = CATEGORY_LABELS[category];
  return (
    <Section
      title={title}
      action={{ label: 'Add', 'aria-label': `Add to ${title}`, onPress: onAdd }}
    >
      {itemIds.length > 0 ? (
        <RowGroup>
          {itemIds.map((id) => (
            <ChecklistRow key={id} id={id} />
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

/** Mounted after the first frame, so that the screen starts to slide in at once. */
function Sections({ tournamentId }) {
  const navigation = useNavigation();
  const hasPainted = useHasPainted();
  if (!hasPainted) {
    return null;
  }

  function openItemForm(category) {
    closeSwipedRow();
    navigation.navigate('ChecklistItemForm', { tournamentId, category });
  }

  return (
    <>
      {CATEGORIES.map((category) => (
        <CategorySection
          key={category}
          category={category}
          tournamentId={tournamentId}
          onAdd={() => openItemForm(category)}
        />
      ))}
      <Text variant="secondary" color="textMuted" align="center">
        Swipe an item to the left to delete it.
      </Text>
      <KeptItemsSection />
    </>
  );
}

export function ChecklistScreen({ route }) {
  const { tournamentId } = route.params;
  const tournament = useSelector((state) => selectRecord(state, 'tournaments', tournamentId));
  if (!tournament) {
    return <MissingTournament />;
  }

  return (
    <ScrollScreen header={<ScreenHeader title="Checklist" />} onScrollBeginDrag={closeSwipedRow}>
      <SummaryCard>
        <Text variant="bodyStrong">{tournament.name}</Text>
        <DoneCount tournamentId={tournamentId} />
      </SummaryCard>
      <Sections tournamentId={tournamentId} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ progress: { marginTop: spacing.sm } });
