import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Badge, BadgeRow, ListRow, SwipeToDelete } from '../../../components';
import { useSaveWrites } from '../../../hooks/useSaveWrites';
import { buildDelete, selectPlayers } from '../../../store';
import { spacing } from '../../../theme';
import { formatIngredients, listAvoidanceLabels, TIMING_DISPLAYS } from '../mealRules';

export const MealRow = memo(function MealRow({ meal }) {
  const saveWrites = useSaveWrites();
  const siblings = useSelector(selectPlayers).filter(({ id }) =>
    meal.unsafeSiblingIds.includes(id),
  );

  const deleteMeal = () =>
    saveWrites([buildDelete('mealSuggestions', meal.id)], { toast: `${meal.title} deleted` });

  return (
    <SwipeToDelete label={`Delete ${meal.title}`} onDelete={deleteMeal}>
      <ListRow
        accessible
        icon={TIMING_DISPLAYS[meal.timing].icon}
        title={meal.title}
        subtitle={formatIngredients(meal.ingredients)}
        style={styles.row}
      >
        {meal.avoidedAllergens.length + siblings.length > 0 ? (
          <BadgeRow style={styles.badges}>
            {listAvoidanceLabels(meal.avoidedAllergens).map((label) => (
              <Badge key={label} label={label} tone="success" icon="check" />
            ))}
            {siblings.map(({ id, name }) => (
              <Badge
                key={id}
                label={`May not be safe for ${name}`}
                tone="warning"
                icon="alert-outline"
              />
            ))}
          </BadgeRow>
        ) : null}
      </ListRow>
    </SwipeToDelete>
  );
});

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  badges: { marginTop: spacing.sm },
});
