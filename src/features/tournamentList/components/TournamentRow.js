import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Badge, BadgeRow, Card, Text, WaitingToSync } from '../../../components';
import { createThemedStyles, radius, spacing } from '../../../theme';
import { useNow } from '../../../utils/clock';
import { formatDateRange, getDateParts } from '../../../utils/dates';
import { joinDetails } from '../../../utils/joinDetails';
import { StatusBadge } from '../../tournaments/components/StatusBadge';
import { getDeadlineBadge } from '../../tournaments/deadlines';

// On a narrower screen the badges need the card's full width.
const MIN_INDENTED_WIDTH = 360;

function DateTile({ date }) {
  const styles = useStyles();
  const { monthName, day } = getDateParts(date);
  return (
    <View aria-hidden style={styles.tile}>
      <Text variant="overline" color="textMuted">
        {monthName}
      </Text>
      <Text variant="headline" isTabular>
        {day}
      </Text>
    </View>
  );
}

function DeadlineBadge({ tournament }) {
  const badge = getDeadlineBadge(tournament, useNow());
  return badge ? <Badge icon="timer-outline" {...badge} /> : null;
}

function Badges({ tournament }) {
  const styles = useStyles();
  return (
    <BadgeRow style={styles.badges}>
      <DeadlineBadge tournament={tournament} />
      <StatusBadge tournament={tournament} />
      <WaitingToSync id={tournament.id} />
    </BadgeRow>
  );
}

export const TournamentRow = memo(function TournamentRowContent({ tournament }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { id, name, startDate, endDate, city } = tournament;
  const { width, fontScale } = useWindowDimensions();
  const isIndented = width >= MIN_INDENTED_WIDTH * fontScale;
  return (
    <Card
      style={styles.card}
      onPress={() => navigation.navigate('TournamentDetail', { tournamentId: id })}
    >
      <View style={styles.summary}>
        <DateTile date={startDate} />
        <View style={styles.details}>
          <Text variant="subheading">{name}</Text>
          <Text variant="secondary" color="textMuted">
            {joinDetails([formatDateRange(startDate, endDate), city])}
          </Text>
          {isIndented ? <Badges tournament={tournament} /> : null}
        </View>
      </View>
      {isIndented ? null : <Badges tournament={tournament} />}
    </Card>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: spacing.xs, marginTop: spacing.md, padding: spacing.md + 2 },
  summary: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  tile: {
    alignItems: 'center',
    minWidth: 52,
    paddingHorizontal: spacing.xs + 2,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
    borderRadius: radius.input,
    backgroundColor: colors.surfaceMuted,
  },
  details: { flex: 1, gap: spacing.xs / 2 },
  badges: { marginTop: spacing.xs + 2 },
}));
