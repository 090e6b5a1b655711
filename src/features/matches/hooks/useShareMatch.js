import { useSelector } from 'react-redux';
import { useShareText } from '../../../components';
import { selectRecord } from '../../../store';
import { useTimeFormat } from '../../../utils/useTimeFormat';
import { formatShareLine } from '../matchLabels';

/** Returns a function that shares one line about `match`. */
export function useShareMatch(match, tournament) {
  const shareText = useShareText();
  const { is24Hour } = useTimeFormat();
  const playerName = useSelector(
    (state) => selectRecord(state, 'players', tournament.playerId)?.name,
  );
  return () =>
    shareText({
      title: tournament.name,
      message: formatShareLine(match, { tournament, playerName, is24Hour }),
    });
}
