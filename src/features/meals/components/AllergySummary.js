import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { getAge } from '../../../../server/src/domain/age';
import { Avatar, Banner, Button, Card, RowCard, Text, WaitingToSync } from '../../../components';
import { useFamilyToday } from '../../../hooks/useFamilyToday';
import { useSaveWrites } from '../../../hooks/useSaveWrites';
import { buildUpdate } from '../../../store';
import { spacing } from '../../../theme';
import { formatAllergy, isMarkedNonFood } from '../mealRules';

function UnresolvedAllergyCard({ allergy, onReword, onMarkNonFood }) {
  return (
    <Card gap="xs">
      <Text role="alert" variant="subheading" color="danger">
        We don’t recognize “{allergy}”
      </Text>
      <Text variant="secondary">
        Meals are on hold, because we can’t check them against it. Reword it as a food, such as
        “kiwi”, or tell us that it isn’t one.
      </Text>
      <View style={styles.actions}>
        <Button
          label="Reword"
          aria-label={`Reword ${allergy}`}
          variant="secondary"
          isCompact
          onPress={onReword}
        />
        <Button
          label="Not a food"
          aria-label={`Not a food: ${allergy}`}
          variant="secondary"
          isCompact
          onPress={onMarkNonFood}
        />
      </View>
    </Card>
  );
}

/** The player's allergies, and each one that meals are not checked against. */
export function AllergySummary({ player, unresolvedAllergies }) {
  const navigation = useNavigation();
  const saveWrites = useSaveWrites();
  const age = getAge(player.birthDate, useFamilyToday());
  const allergyList = player.allergies.map(formatAllergy).join(', ');
  const markedAllergies = player.allergies.filter((allergy) => isMarkedNonFood(player, allergy));

  const editPlayer = () => navigation.navigate('PlayerForm', { playerId: player.id });
  const saveMarks = (nonFoodAllergies) =>
    saveWrites([buildUpdate('players', player.id, { nonFoodAllergies })]);

  return (
    <>
      <RowCard
        leading={<Avatar name={player.name} colorIndex={player.colorIndex} />}
        title={`${player.name}, ${age}`}
        subtitle={allergyList ? `Allergies: ${allergyList}` : 'No allergies recorded'}
        action={
          <Button
            label="Edit"
            aria-label={`Edit ${player.name}’s allergies`}
            variant="text"
            onPress={editPlayer}
          />
        }
      >
        <WaitingToSync id={player.id} style={styles.syncBadge} />
      </RowCard>
      {unresolvedAllergies.map((allergy) => (
        <UnresolvedAllergyCard
          key={allergy}
          allergy={allergy}
          onReword={editPlayer}
          onMarkNonFood={() => saveMarks([...markedAllergies, allergy])}
        />
      ))}
      {markedAllergies.map((allergy) => (
        <Banner
          key={allergy}
          tone="neutral"
          message={`“${allergy}” is marked as not a food.`}
          action={{
            label: 'Undo',
            onPress: () => saveMarks(markedAllergies.filter((other) => other !== allergy)),
          }}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  syncBadge: { marginTop: spacing.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.sm },
});
