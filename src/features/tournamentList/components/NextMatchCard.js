import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { getMatchInstant } from '../../../../server/src/domain/match.js';
import { formatCourt, formatRound } from '../../../../server/src/domain/matchText.js';
import { getVenueTimezone } from '../../../../server/src/domain/tournament.js';
import { Text } from '../../../components';
import { typography } from '../../../theme';
import { useNow, useToday } from '../../../utils/clock';
import { getCountdown } from '../../../utils/countdown';
import { formatClockTime, formatTime } from '../../../utils/dates';
import { joinDetails } from '../../../utils/joinDetails';
import { useTimeFormat } from '../../../utils/useTimeFormat';
import { RescheduleSheet } from '../../matches/components/RescheduleSheet';
import { getMatchLocation } from '../../matches/matchLabels';
import { formatTournamentDay } from '../../tournaments/phase';
import { getMatchZoneLabel } from '../../tournaments/scheduleText';
import { useCardActions } from '../hooks/useCardActions';
import { MomentCard } from './MomentCard';

// Events differ, so the card words this as a suggestion.
const CHECK_IN_LEAD_MS = 15 * 60_000;
// At this scale "10:00 AM" still fits one line of a 320 pt screen.
const MAX_TIME_FONT_SCALE = 1.2;

function describeWait(instant, { now, ...timeFormat }) {
  if (!instant) {
    return 'Waiting for a time';
  }
  const checkInAt = new Date(Date.parse(instant) - CHECK_IN_LEAD_MS).toISOString();
  const checkIn = getCountdown(checkInAt, now);
  if (!checkIn.isClosed) {
    return `Aim to check in by ${formatTime(checkInAt, timeFormat)}, in ${checkIn.text}`;
  }
  const start = getCountdown(instant, now);
  return start.isClosed ? 'No score yet' : `Starts in ${start.text}`;
}

/** The time at the venue, with its zone when the phone's clock reads differently. */
function StartTime({ match, tournament }) {
  const { is24Hour, timezone } = useTimeFormat();
  const zoneLabel = getMatchZoneLabel(match, tournament, timezone);
  return (
    <>
      {match.isNotBefore ? <Text variant="label">Not before</Text> : null}
      <Text variant="display" color="accentText" maxFontSizeMultiplier={MAX_TIME_FONT_SCALE}>
        {formatClockTime(match.time, is24Hour)}
        {zoneLabel ? (
          <Text variant="heading" color="textMuted" style={styles.zone}>
            {` ${zoneLabel}`}
          </Text>
        ) : null}
      </Text>
    </>
  );
}

export function NextMatchCard({ match, tournament }) {
  const navigation = useNavigation();
  const now = useNow();
  const today = useToday();
  const { is24Hour } = useTimeFormat();
  const timezone = getVenueTimezone(tournament);
  const instant = getMatchInstant(match, tournament);
  const { directions, expense } = useCardActions(tournament, getMatchLocation(match, tournament));
  const { id: matchId, court, opponentName, siteName } = match;
  const score = { label: 'Score', onPress: () => navigation.navigate('MatchScore', { matchId }) };
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const setTime = !match.time && { label: 'Set time', onPress: () => setIsSheetOpen(true) };
  const isOneDay = tournament.startDate === tournament.endDate;
  return (
    <>
      <MomentCard
        tournament={tournament}
        overline={joinDetails(['Today', tournament.name])}
        tag={isOneDay ? null : formatTournamentDay(tournament, today)}
        actions={[directions, setTime, score, expense]}
      >
        {instant ? (
          <StartTime match={match} tournament={tournament} />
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
        <Text variant="secondary">
          {joinDetails([
            describeWait(instant, { now, timezone, is24Hour }),
            siteName && `at ${siteName}`,
            tournament.chaperoneName && `with ${tournament.chaperoneName}`,
          ])}
        </Text>
      </MomentCard>
      <RescheduleSheet
        match={match}
        tournament={tournament}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

// Nested text would inherit the display size's tight spacing, and impose its own line height.
const styles = StyleSheet.create({
  zone: { letterSpacing: 0, lineHeight: typography.display.lineHeight },
});
