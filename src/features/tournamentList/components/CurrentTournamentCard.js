import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { formatRound } from '../../../../server/src/domain/matchText.js';
import { Text } from '../../../components';
import { joinDetails } from '../../../utils/joinDetails';
import { formatResult, getMatchLocation } from '../../matches/matchLabels';
import { useDayFormat } from '../../tournaments/hooks/useDayFormat';
import { selectTournamentMatches } from '../../tournaments/matchSelectors';
import { formatTournamentDay } from '../../tournaments/phase';
import { formatMatchStart } from '../../tournaments/scheduleText';
import { useCardActions } from '../hooks/useCardActions';
import { MomentCard } from './MomentCard';

/** The first match of a later day, or else the last match while it has no score. */
function findOpenMatch(matches, today) {
  const lastMatch = matches.at(-1);
  const laterMatch = matches.find(({ date, result }) => !result && date > today);
  return laterMatch ?? (lastMatch?.result ? undefined : lastMatch);
}

function describeProgress({ tournament, openMatch, lastResult }, dayFormat) {
  if (openMatch) {
    return joinDetails([
      formatRound(openMatch),
      formatMatchStart(openMatch, tournament, dayFormat),
    ]);
  }
  return lastResult
    ? joinDetails([formatRound(lastResult), formatResult(lastResult.result)])
    : 'No match times yet';
}

/** The tournament being played, when no match of today is left. */
export function CurrentTournamentCard({ tournament }) {
  const navigation = useNavigation();
  const dayFormat = useDayFormat();
  const { id: tournamentId, name, venueName, city, chaperoneName } = tournament;
  const matches = useSelector((state) => selectTournamentMatches(state, tournamentId));
  const openMatch = findOpenMatch(matches, dayFormat.today);
  const lastResult = matches.findLast(({ result }) => result);
  const location = openMatch ? getMatchLocation(openMatch, tournament) : tournament;
  const { directions, addMatch, expense } = useCardActions(tournament, location);
  const score = openMatch &&
    openMatch.date < dayFormat.today && {
      label: 'Score',
      onPress: () => navigation.navigate('MatchScore', { matchId: openMatch.id }),
    };
  const details = joinDetails([
    openMatch?.siteName || venueName || city,
    chaperoneName && `with ${chaperoneName}`,
  ]);
  return (
    <MomentCard
      tournament={tournament}
      overline={joinDetails(['Now playing', name])}
      actions={[directions, score || addMatch, expense]}
    >
      <Text variant="display" color="accentText">
        {formatTournamentDay(tournament, dayFormat.today)}
      </Text>
      <Text variant="bodyStrong">
        {describeProgress({ tournament, openMatch, lastResult }, dayFormat)}
      </Text>
      {details ? <Text variant="secondary">{details}</Text> : null}
    </MomentCard>
  );
}
