import { useSelector } from 'react-redux';
import { IconButton, useShareText } from '../../../components';
import { useToday } from '../../../utils/clock';
import { formatSeasonText } from '../seasonResults';
import { selectSeasonResults } from '../selectors';

export function ShareResultsButton({ player, season }) {
  const shareText = useShareText();
  const today = useToday();
  const results = useSelector((state) => selectSeasonResults(state, season));
  return (
    <IconButton
      icon="share-variant-outline"
      label="Share results"
      isDisabled={results.length === 0}
      onPress={() =>
        shareText({
          message: formatSeasonText(results, { playerName: player.name, season, today }),
        })
      }
    />
  );
}
