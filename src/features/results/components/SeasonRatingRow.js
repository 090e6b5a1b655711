import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { RowCard } from '../../../components';
import { formatDate } from '../../../utils/dates';
import { useIsCollegeLocked } from '../../college/hooks/useIsCollegeLocked';
import { formatRating } from '../../college/ratingLabels';
import { selectRatingHistory } from '../../college/selectors';
import { getSeasonRating } from '../seasonRating';

function describeChange({ rating, change }) {
  if (!change) {
    return { icon: 'trending-neutral', subtitle: `As of ${formatDate(rating.recordedOn)}` };
  }
  // "Better" and not "up", because a WTN or a ranking improves downward.
  return change.isBetter
    ? { icon: 'trending-up', subtitle: `Better by ${change.amount} this season` }
    : { icon: 'trending-down', subtitle: `Worse by ${change.amount} this season` };
}

/** Renders nothing until the player has a rating that College would show. */
export function SeasonRatingRow({ player, season }) {
  const navigation = useNavigation();
  const isLocked = useIsCollegeLocked(player);
  const seasonRating = getSeasonRating(useSelector(selectRatingHistory).ratings, season);
  if (isLocked || !seasonRating) {
    return null;
  }
  return (
    <RowCard
      title={formatRating(seasonRating.rating)}
      {...describeChange(seasonRating)}
      onPress={() => navigation.navigate('Ratings')}
    />
  );
}
