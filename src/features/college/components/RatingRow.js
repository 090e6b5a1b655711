import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { ListRow, WaitingToSync } from '../../../components';
import { formatDate } from '../../../utils/dates';
import { formatRatingValue } from '../ratingLabels';

export const RatingRow = memo(function RatingRow({ rating }) {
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
