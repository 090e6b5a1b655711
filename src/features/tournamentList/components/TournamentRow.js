import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSelector } from 'react-redux';
import { formatLevel } from '../../../../server/src/domain/circuits.js';
import { Badge, BadgeRow, GroupedRow, Text, Touchable, WaitingToSync } from '../../../components';
import { layout, spacing } from '../../../theme';
import { useNow, useToday } from '../../../utils/clock';
import { formatDateRange, getDateParts, getWeekdayName } from '../../../utils/dates';
import { joinDetails } from '../../../utils/joinDetails';
import { FinishBadge } from '../../matches/components/FinishBadge';
import { getFinish } from '../../matches/finish';
import { OverlapBadge } from '../../tournaments/components/OverlapBadge';
import { StatusBadge } from '../../tournaments/components/StatusBadge';
import { getDeadlineBadge } from '../../tournaments/deadlines';
import { selectTournamentMatches } from '../../tournaments/matchSelectors';
import { formatTournamentDay, getPhase } from '../../tournaments/phase';

// On a narrower screen the badges need the card's full width.
const MIN_INDENTED_WIDTH = 360;

function DateTile({ date }) {
  return (
    <View aria-hidden style={styles.tile}>
      <Text variant="overline">{getWeekdayName(date)}</Text>
      <Text variant="headline" isTabular>
        {getDateParts(date).day}
      </Text>
    </View>
  );
}

function DeadlineBadge({ tournament }) {
  const badge = getDeadlineBadge(tournament, useNow());
  return badge ? <Badge icon="timer-outline" {...badge} /> : null;
}

function SinglesFinishBadge({ tournament }) {
  const finish = useSelector(
    (state) => getFinish(selectTournamentMatches(state, tournament.id), 'singles')?.label,
  );
  return finish ? <FinishBadge label={finish} /> : null;
}

function DayBadge({ tournament }) {
  return <Badge icon="tennis" tone="accent" label={formatTournamentDay(tournament, useToday())} />;
}

const BADGES_BY_PHASE = { before: DeadlineBadge, during: DayBadge, after: SinglesFinishBadge };

function Badges({ tournament }) {
  const PhaseBadge = BADGES_BY_PHASE[getPhase(tournament, useToday())];
  return (
    <BadgeRow style={styles.badges}>
      <StatusBadge tournament={tournament} />
      <OverlapBadge tournament={tournament} />
      <PhaseBadge tournament={tournament} />
      <WaitingToSync id={tournament.id} />
    </BadgeRow>
  );
}

/** Takes an item of `buildListItems`. */
export const TournamentRow = memo(function TournamentRowContent({ tournament, heading, isLast }) {
  const navigation = useNavigation();
  const { id, name, startDate, endDate, city } = tournament;
  const { width, fontScale } = useWindowDimensions();
  const isIndented = width >= MIN_INDENTED_WIDTH * fontScale;
  return (
    <>
      {heading ? (
        <Text role="heading" variant="overline" style={styles.heading}>
          {heading}
        </Text>
      ) : null}
      <GroupedRow isFirst={Boolean(heading)} isLast={isLast}>
        <Touchable
          style={styles.row}
          onPress={() => navigation.navigate('TournamentDetail', { tournamentId: id })}
        >
          <View style={styles.summary}>
            <DateTile date={startDate} />
            <View style={styles.details}>
              <Text variant="subheading">{name}</Text>
              <Text variant="secondary">
                {joinDetails([formatDateRange(startDate, endDate), formatLevel(tournament), city])}
              </Text>
              {isIndented ? <Badges tournament={tournament} /> : null}
            </View>
          </View>
          {isIndented ? null : <Badges tournament={tournament} />}
        </Touchable>
      </GroupedRow>
    </>
  );
});

const styles = StyleSheet.create({
  heading: { marginTop: spacing.lg, marginBottom: spacing.sm },
  row: { gap: spacing.xs, padding: spacing.md + 2 },
  summary: { ...layout.row, gap: spacing.md },
  tile: { alignItems: 'center', minWidth: 38 },
  details: { flex: 1, gap: spacing.xs / 2 },
  badges: { marginTop: spacing.xs },
});
