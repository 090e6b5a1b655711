import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { Badge, BadgeRow, Card, Text } from '../../../components';
import { createThemedStyles, radius, spacing } from '../../../theme';
import { useNow } from '../../../utils/clock';
import { formatDateRange, getDateParts } from '../../../utils/dates';
import { WaitingToSync } from '../../sync/components/WaitingToSync';
import { getDeadlineBadge } from '../deadlines';
import { joinDetails } from '../tournamentLabels';
import { StatusBadge } from './StatusBadge';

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

export const TournamentRow = memo(function TournamentRowContent({ tournament }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { id, name, startDate, endDate, city } = tournament;
  return (
    <Card
      style={styles.card}
      onPress={() => navigation.navigate('TournamentDetail', { tournamentId: id })}
    >
      <DateTile date={startDate} />
      <View style={styles.details}>
        <Text variant="subheading">{name}</Text>
        <Text variant="secondary" color="textMuted">
          {joinDetails([formatDateRange(startDate, endDate), city])}
        </Text>
        <BadgeRow style={styles.badges}>
          <DeadlineBadge tournament={tournament} />
          <StatusBadge tournament={tournament} />
          <WaitingToSync id={id} />
        </BadgeRow>
      </View>
    </Card>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    marginTop: spacing.md,
    padding: spacing.md + 2,
  },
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
