import { StyleSheet, View } from 'react-native';
import { EmptyState, ListRow, RowGroup, Section, Text } from '../../../components';
import { spacing } from '../../../theme';
import { TIMING_DISPLAYS } from '../mealRules';

// These name no food, so they hold for any allergy without the server's filter.
const GAP_ADVICE_ROWS = [
  { title: 'Under an hour', subtitle: 'Drinks only, mainly water.', icon: 'cup-water' },
  { title: '1 to 2 hours', subtitle: 'Water and a small snack.', icon: 'food-apple-outline' },
  { title: 'Over 2 hours', subtitle: 'Water and a larger snack.', icon: 'silverware-fork-knife' },
];

function GapAdvice({ player }) {
  return (
    <View style={styles.advice}>
      <Section title={TIMING_DISPLAYS.between_matches.title}>
        <RowGroup>
          {GAP_ADVICE_ROWS.map((row) => (
            <ListRow key={row.title} {...row} />
          ))}
        </RowGroup>
        <Text variant="secondary">
          Count from the end of the last match, and keep to foods that {player.name} has eaten
          safely before. Meals that you get with a connection stay here for the courts.
        </Text>
      </Section>
    </View>
  );
}

/** Between matches there is often no signal to request meals, so that timing gets advice instead. */
export function NoMeals({ player, timing, hasHiddenMeals }) {
  if (hasHiddenMeals) {
    return (
      <EmptyState
        icon="shield-search"
        title="Saved meals are hidden"
        message={`The safe ones come back once they’re checked against ${player.name}’s new allergies.`}
      />
    );
  }
  return timing === 'between_matches' ? (
    <GapAdvice player={player} />
  ) : (
    <EmptyState
      title="No meals yet"
      message={`Get ideas for before, between and after ${player.name}’s matches.`}
    />
  );
}

const styles = StyleSheet.create({ advice: { marginTop: spacing.lg } });
