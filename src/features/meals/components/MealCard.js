import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import {
  Badge,
  BadgeRow,
  Card,
  IconButton,
  IconSquare,
  Text,
  useConfirm,
} from '../../../components';
import { useSaveWrites } from '../../../hooks/useSaveWrites';
import { buildDelete, selectPlayers } from '../../../store';
import { spacing } from '../../../theme';
import { formatAvoidance, formatIngredients } from '../mealRules';

const TIMING_DISPLAYS = {
  pre_match: { label: 'Before the match', icon: 'rice' },
  between_matches: { label: 'Between matches', icon: 'food-apple-outline' },
  post_match: { label: 'After the match', icon: 'silverware-fork-knife' },
};

export const MealCard = memo(function MealCard({ meal }) {
  const confirm = useConfirm();
  const saveWrites = useSaveWrites();
  const siblings = useSelector(selectPlayers).filter(({ id }) =>
    meal.unsafeSiblingIds.includes(id),
  );
  const { label, icon } = TIMING_DISPLAYS[meal.timing];

  async function deleteMeal() {
    const isConfirmed = await confirm({
      title: 'Delete this meal?',
      message: `“${meal.title}” will be removed for the whole family.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await saveWrites([buildDelete('mealSuggestions', meal.id)]);
    }
  }

  return (
    <Card style={styles.card}>
      <View style={styles.content}>
        <Text variant="overline" color="textMuted">
          {label}
        </Text>
        <Text role="heading" variant="subheading">
          {meal.title}
        </Text>
        <Text variant="secondary" color="textMuted">
          {formatIngredients(meal.ingredients)}
        </Text>
        <BadgeRow style={styles.badges}>
          {meal.avoidedAllergens.map((allergy) => (
            <Badge key={allergy} label={formatAvoidance(allergy)} tone="success" icon="check" />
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
      </View>
      <View style={styles.side}>
        <IconSquare icon={icon} />
        <IconButton
          icon="trash-can-outline"
          label={`Delete ${meal.title}`}
          variant="plain"
          color="textMuted"
          onPress={deleteMeal}
          style={styles.deleteButton}
        />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.md, paddingRight: spacing.md },
  content: { flex: 1, gap: spacing.xs / 2 },
  badges: { marginTop: spacing.sm },
  side: { alignItems: 'center', justifyContent: 'space-between' },
  deleteButton: { marginBottom: -spacing.sm },
});
