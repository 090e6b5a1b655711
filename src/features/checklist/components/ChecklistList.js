import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { closeSwipedRow, GroupedSectionList, SectionHeader, Text } from '../../../components';
import { spacing } from '../../../theme';
import { CATEGORIES, CATEGORY_LABELS } from '../checklistRules';
import { selectChecklistItems } from '../selectors';
import { ChecklistRow } from './ChecklistRow';
import { TemplatesSection } from './TemplatesSection';

// The default checklist: 11 rows, and a header and a footer for each of 4 categories.
const INITIAL_CELL_COUNT = 19;

// IDs, so that checking an item renders only its own row.
const selectSections = (state, tournamentId) =>
  CATEGORIES.map((category) => ({
    key: category,
    data: selectChecklistItems(state, tournamentId)
      .filter((item) => item.category === category)
      .map(({ id }) => id),
  }));

const hasSameIds = (firstSections, secondSections) =>
  firstSections.every(({ data }, index) => shallowEqual(data, secondSections[index].data));

const renderEmptyNote = ({ section }) =>
  section.data.length === 0 ? (
    <Text variant="secondary">Nothing here. Add what you need.</Text>
  ) : null;

function CategoryHeader({ tournamentId, category }) {
  const navigation = useNavigation();
  const title = CATEGORY_LABELS[category];

  function openItemForm() {
    closeSwipedRow();
    navigation.navigate('ChecklistItemForm', { tournamentId, category });
  }

  return (
    <SectionHeader
      title={title}
      action={{ label: 'Add', 'aria-label': `Add to ${title}`, onPress: openItemForm }}
      style={styles.categoryHeader}
    />
  );
}

function Footer() {
  return (
    <View style={styles.footer}>
      <Text variant="secondary" align="center">
        Swipe an item to the left to delete it.
      </Text>
      <TemplatesSection />
    </View>
  );
}

export function ChecklistList({ tournamentId, header }) {
  const sections = useSelector((state) => selectSections(state, tournamentId), hasSameIds);
  return (
    <GroupedSectionList
      sections={sections}
      initialNumToRender={INITIAL_CELL_COUNT}
      keyExtractor={(id) => id}
      renderRow={(id) => <ChecklistRow id={id} />}
      renderSectionHeader={({ section }) => (
        <CategoryHeader tournamentId={tournamentId} category={section.key} />
      )}
      renderSectionFooter={renderEmptyNote}
      ListHeaderComponent={header}
      ListFooterComponent={Footer}
      onScrollBeginDrag={closeSwipedRow}
    />
  );
}

const styles = StyleSheet.create({
  categoryHeader: { marginTop: spacing.xs },
  footer: { gap: spacing.md, marginTop: spacing.md },
});
