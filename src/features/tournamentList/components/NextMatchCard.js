import { useNavigation } from '@react-navigation/native';
import { getMatchInstant } from '../../../../server/src/domain/match.js';
import { formatCourt, formatRound } from '../../../../server/src/domain/matchText.js';
import { getVenueTimezone } from '../../../../server/src/domain/tournament.js';
import { Text } from '../../../components';
import { useNow } from '../../../utils/clock';
import { getCountdown } from '../../../utils/countdown';
import { formatClockTime } from '../../../utils/dates';
import { joinDetails } from '../../../utils/joinDetails';
import { useTimeFormat } from '../../../utils/useTimeFormat';
import { getMatchLocation } from '../../matches/matchLabels';
import { formatOrganizerTime } from '../../tournaments/deadlines';
import { useDayFormat } from '../../tournaments/hooks/useDayFormat';
import { formatTournamentDay } from '../../tournaments/phase';
import { useCardActions } from '../hooks/useCardActions';
import { MomentCard } from './MomentCard';

/** The countdown, and the time with its zone for a phone that is in another one. */
function describeStart(match, { tournament, now, timeFormat }) {
  const instant = getMatchInstant(match, tournament);
  if (!instant) {
    return 'Waiting for a time';
  }
  const countdown = getCountdown(instant, now);
  const venueTime = formatOrganizerTime(instant, getVenueTimezone(tournament), timeFormat);
  return joinDetails([
    countdown.isClosed ? 'No score yet' : `In ${countdown.text}`,
    venueTime && `${venueTime} at the venue`,
  ]);
}

export function NextMatchCard({ match, tournament }) {
  const navigation = useNavigation();
  const now = useNow();
  const timeFormat = useTimeFormat();
  const { today, is24Hour } = useDayFormat();
  const { directions, expense } = useCardActions(tournament, getMatchLocation(match, tournament));
  const { id: matchId, time, isNotBefore, court, opponentName, siteName } = match;
  const score = { label: 'Score', onPress: () => navigation.navigate('MatchScore', { matchId }) };
  const isOneDay = tournament.startDate === tournament.endDate;
  return (
    <MomentCard
      tournament={tournament}
      overline={joinDetails(['Today', tournament.name])}
      tag={isOneDay ? null : formatTournamentDay(tournament, today)}
      actions={[directions, score, expense]}
    >
      {time && isNotBefore ? <Text variant="label">Not before</Text> : null}
      <Text variant={time ? 'display' : 'title'} color="accentText">
        {time ? formatClockTime(time, is24Hour) : 'To be announced'}
      </Text>
      <Text variant="bodyStrong">
        {joinDetails([
          formatRound(match),
          formatCourt(court),
          opponentName && `vs. ${opponentName}`,
        ])}
      </Text>
      <Text variant="secondary" color="textMuted">
        {joinDetails([
          describeStart(match, { tournament, now, timeFormat }),
          siteName && `at ${siteName}`,
          tournament.chaperoneName && `with ${tournament.chaperoneName}`,
        ])}
      </Text>
    </MomentCard>
  );
}
