import { StyleSheet, View } from 'react-native';
import { closeSwipedRow, GroupedSectionList, SectionHeader, Text } from '../../../components';
import { useRefresh } from '../../../hooks/useRefresh';
import { spacing } from '../../../theme';
import { TIMING_DISPLAYS } from '../mealRules';
import { MealRow } from './MealRow';

const renderTimingHeader = ({ section }) => (
  <View style={styles.timingHeader}>
    <SectionHeader title={TIMING_DISPLAYS[section.key].title} style={styles.timingTitle} />
    <Text variant="secondary">{TIMING_DISPLAYS[section.key].advice}</Text>
  </View>
);

function SwipeHint() {
  return (
    <Text variant="secondary" align="center" style={styles.hint}>
      Swipe a meal to the left to delete it.
    </Text>
  );
}

export function MealList({ listRef, sections, header, footer, emptyState }) {
  const { isRefreshing, refresh } = useRefresh();
  return (
    <GroupedSectionList
      ref={listRef}
      sections={sections}
      renderRow={(meal) => <MealRow meal={meal} />}
      renderSectionHeader={renderTimingHeader}
      refreshing={isRefreshing}
      onRefresh={refresh}
      onScrollBeginDrag={closeSwipedRow}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      ListFooterComponent={
        <>
          {sections.length > 0 ? <SwipeHint /> : null}
          {footer}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  timingHeader: { marginTop: spacing.lg, marginBottom: spacing.sm },
  timingTitle: { minHeight: 0 },
  hint: { marginTop: spacing.md },
});
