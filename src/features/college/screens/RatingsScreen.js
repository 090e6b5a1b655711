import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import {
  EmptyState,
  GroupedList,
  IconButton,
  ListRow,
  Screen,
  ScreenHeader,
  SectionHeader,
  WaitingToSync,
} from '../../../components';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import { spacing } from '../../../theme';
import { formatDate } from '../../../utils/dates';
import { formatCount } from '../../../utils/formatCount';
import { CollegeGate } from '../components/CollegeGate';
import { RatingCard } from '../components/RatingCard';
import { formatRatingValue } from '../ratingLabels';
import { selectRatingHistory } from '../selectors';

const RatingRow = memo(function RatingRow({ rating }) {
  const navigation = useNavigation();
  return (
    <ListRow
      title={formatDate(rating.recordedOn)}
      value={formatRatingValue(rating)}
      hasChevron
      onPress={() => navigation.navigate('RatingForm', { ratingId: rating.id })}
    >
      <WaitingToSync id={rating.id} />
    </ListRow>
  );
});

export function RatingsScreen({ navigation }) {
  const history = useSelector(selectRatingHistory);
  const refreshControl = useRefreshControl();
  const ratings = [...history.ratings].reverse();
  const addButton = (
    <IconButton
      icon="plus"
      label="Add rating"
      variant="accent"
      onPress={() => navigation.navigate('RatingForm')}
    />
  );
  return (
    <CollegeGate>
      <Screen header={<ScreenHeader title="Ratings" right={addButton} />}>
        <GroupedList
          data={ratings}
          renderRow={(rating) => <RatingRow rating={rating} />}
          refreshControl={refreshControl}
          ListHeaderComponent={
            ratings.length > 0 ? (
              <>
                <RatingCard history={history} />
                <SectionHeader
                  title="History"
                  detail={formatCount(ratings.length, 'ratings')}
                  style={styles.historyHeader}
                />
              </>
            ) : null
          }
          ListEmptyComponent={
            <EmptyState title="No ratings yet" message="Add one to start the trend." />
          }
        />
      </Screen>
    </CollegeGate>
  );
}

const styles = StyleSheet.create({ historyHeader: { marginTop: spacing.xs } });
