import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCourt, formatRound } from '../../../../server/src/domain/matchText.js';
import { ListRow, Pill, PillRow, Text, WaitingToSync } from '../../../components';
import { spacing } from '../../../theme';
import { joinDetails } from '../../../utils/joinDetails';
import { NO_BREAK_SPACE } from '../../../utils/spaces';
import { useDayFormat } from '../../tournaments/hooks/useDayFormat';
import { formatMatchStart } from '../../tournaments/scheduleText';
import { useDirections } from '../../venue/hooks/useDirections';
import { useShareMatch } from '../hooks/useShareMatch';
import { getMatchLocation } from '../matchLabels';
import { listRescheduleDates } from '../matchTimes';
import { RescheduleSheet } from './RescheduleSheet';

/** `isNext` marks the one match whose score is expected first. */
export function UnplayedMatchRow({ match, tournament, isNext, canEdit }) {
  const navigation = useNavigation();
  const dayFormat = useDayFormat();
  const shareMatch = useShareMatch(match, tournament);
  const { openDirections } = useDirections(getMatchLocation(match, tournament));
  const { id: matchId, tournamentId, court, opponentName, partnerName, notes } = match;
  const courtLabel = formatCourt(court).replace(' ', NO_BREAK_SPACE);
  const site = match.siteName || match.siteAddress;
  const openForm = () => navigation.navigate('MatchForm', { tournamentId, matchId });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const canReschedule =
    canEdit && listRescheduleDates(match, tournament, dayFormat.today).length > 0;

  return (
    <View>
      <ListRow
        icon="tennis-ball"
        title={joinDetails([formatMatchStart(match, tournament, dayFormat), courtLabel])}
        subtitle={joinDetails([
          formatRound(match),
          opponentName,
          partnerName && `with ${partnerName}`,
          site && `at ${site}`,
        ])}
        hasChevron={false}
        onPress={canEdit ? openForm : undefined}
      >
        {notes ? (
          <Text variant="secondary" color="text" numberOfLines={2}>
            {notes}
          </Text>
        ) : null}
        <WaitingToSync id={matchId} style={styles.badge} />
      </ListRow>
      <PillRow style={styles.actions}>
        {canReschedule ? (
          <Pill
            icon={match.time ? 'weather-rainy' : 'clock-outline'}
            label={match.time ? 'Delay' : 'Set time'}
            onPress={() => setIsSheetOpen(true)}
          />
        ) : null}
        <Pill icon="share-variant-outline" label="Share" onPress={shareMatch} />
        {site ? <Pill icon="near-me" label="Directions to site" onPress={openDirections} /> : null}
        {canEdit ? (
          <Pill
            label="Enter score"
            isSelected={isNext}
            onPress={() => navigation.navigate('MatchScore', { matchId })}
          />
        ) : null}
      </PillRow>
      <RescheduleSheet
        match={match}
        tournament={tournament}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { marginTop: spacing.xs },
  actions: { marginTop: -spacing.xs, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
