import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button, RowCard } from '../../../components';
import { spacing } from '../../../theme';
import { selectRatingHistory } from '../selectors';
import { RatingCard } from './RatingCard';

export function RatingsOverview({ player }) {
  const navigation = useNavigation();
  const history = useSelector(selectRatingHistory);
  const openForm = () => navigation.navigate('RatingForm');

  if (history.ratings.length === 0) {
    return (
      <RowCard
        icon="trending-up"
        title="No ratings yet"
        subtitle={`Add ${player.name}’s UTR, WTN or ranking and watch the trend.`}
        action={
          <Button label="Add" aria-label="Add rating" variant="text" isCompact onPress={openForm} />
        }
      />
    );
  }

  return (
    <RatingCard history={history}>
      <View style={styles.actions}>
        <Button label="Add rating" variant="text" icon="plus" isCompact onPress={openForm} />
        <Button
          label="History"
          aria-label="Rating history"
          variant="text"
          trailingIcon="chevron-right"
          isCompact
          onPress={() => navigation.navigate('Ratings')}
        />
      </View>
    </RatingCard>
  );
}

const styles = StyleSheet.create({
  // The buttons' touch targets already provide the space around them.
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginTop: -spacing.xs,
    marginBottom: -spacing.md,
  },
});
