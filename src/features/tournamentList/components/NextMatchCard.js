import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { getMatchInstant } from '../../../../server/src/domain/match.js';
import { formatCourt, formatRound } from '../../../../server/src/domain/matchText.js';
import { getVenueTimezone } from '../../../../server/src/domain/tournament.js';
import { Text } from '../../../components';
import { typography } from '../../../theme';
import { useNow, useToday } from '../../../utils/clock';
import { getCountdown } from '../../../utils/countdown';
import { formatTime } from '../../../utils/dates';
import { joinDetails } from '../../../utils/joinDetails';
import { convertToWallClock, getZoneAbbreviation } from '../../../utils/timezones';
import { useTimeFormat } from '../../../utils/useTimeFormat';
import { getMatchLocation } from '../../matches/matchLabels';
import { formatTournamentDay } from '../../tournaments/phase';
import { useCardActions } from '../hooks/useCardActions';
import { MomentCard } from './MomentCard';

function describeWait(instant, now) {
  if (!instant) {
    return 'Waiting for a time';
  }
  const { isClosed, text } = getCountdown(instant, now);
  return isClosed ? 'No score yet' : `In ${text}`;
}

/** The time at the venue, with its zone when the phone's clock reads differently. */
function StartTime({ instant, isNotBefore, timezone }) {
  const { is24Hour, timezone: phoneTimezone } = useTimeFormat();
  const isPhoneTime =
    convertToWallClock(instant, timezone) === convertToWallClock(instant, phoneTimezone);
  return (
    <>
      {isNotBefore ? <Text variant="label">Not before</Text> : null}
      <Text variant="display" color="accentText">
        {formatTime(instant, { timezone, is24Hour })}
        {isPhoneTime ? null : (
          <Text variant="heading" color="textMuted" style={styles.zone}>
            {` ${getZoneAbbreviation(timezone, instant)}`}
          </Text>
        )}
      </Text>
    </>
  );
}

export function NextMatchCard({ match, tournament }) {
  const navigation = useNavigation();
  const now = useNow();
  const today = useToday();
  const instant = getMatchInstant(match, tournament);
  const { directions, expense } = useCardActions(tournament, getMatchLocation(match, tournament));
  const { id: matchId, isNotBefore, court, opponentName, siteName } = match;
  const score = { label: 'Score', onPress: () => navigation.navigate('MatchScore', { matchId }) };
  const isOneDay = tournament.startDate === tournament.endDate;
  return (
    <MomentCard
      tournament={tournament}
      overline={joinDetails(['Today', tournament.name])}
      tag={isOneDay ? null : formatTournamentDay(tournament, today)}
      actions={[directions, score, expense]}
    >
      {instant ? (
        <StartTime
          instant={instant}
          isNotBefore={isNotBefore}
          timezone={getVenueTimezone(tournament)}
        />
      ) : (
        <Text variant="title" color="accentText">
          To be announced
        </Text>
      )}
      <Text variant="bodyStrong">
        {joinDetails([
          formatRound(match),
          formatCourt(court),
          opponentName && `vs. ${opponentName}`,
        ])}
      </Text>
      <Text variant="secondary" color="textMuted">
        {joinDetails([
          describeWait(instant, now),
          siteName && `at ${siteName}`,
          tournament.chaperoneName && `with ${tournament.chaperoneName}`,
        ])}
      </Text>
    </MomentCard>
  );
}

// Nested text would inherit the display size's tight spacing, and impose its own line height.
const styles = StyleSheet.create({
  zone: { letterSpacing: 0, lineHeight: typography.display.lineHeight },
});
