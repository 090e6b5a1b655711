import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card, Text } from '../../../components';
import { spacing } from '../../../theme';
import { useNow } from '../../../utils/clock';
import { getCountdown } from '../../../utils/countdown';
import { formatInstant } from '../../../utils/dates';
import { useTimeFormat } from '../../../utils/useTimeFormat';
import { formatOrganizerTime, isActive } from '../../tournaments/deadlines';
import { useEditAction } from '../hooks/useEditAction';

const MIN_CARD_WIDTH = 136;

function getCountdownColor(countdown, tournament) {
  if (countdown.isClosed || !isActive(tournament)) {
    return 'textMuted';
  }
  return countdown.isUrgent ? 'danger' : 'text';
}

function Countdown({ deadline, tournament }) {
  const timeFormat = useTimeFormat();
  const countdown = getCountdown(deadline, useNow());
  const organizerTime = formatOrganizerTime(deadline, tournament.timezone, timeFormat);
  return (
    <>
      <Text variant="title" color={getCountdownColor(countdown, tournament)} isTabular>
        {countdown.text}
      </Text>
      <Text variant="caption" color="text">
        {formatInstant(deadline, { ...timeFormat, isShort: true })}
      </Text>
      {organizerTime ? <Text variant="caption">{organizerTime}</Text> : null}
    </>
  );
}

function DeadlineCard({ label, deadline, tournament, onEdit }) {
  const flexBasis = MIN_CARD_WIDTH * useWindowDimensions().fontScale;
  return (
    <Card accessible onPress={deadline ? undefined : onEdit} style={[styles.card, { flexBasis }]}>
      <Text variant="overline" style={styles.label}>
        {label}
      </Text>
      {deadline ? (
        <Countdown deadline={deadline} tournament={tournament} />
      ) : (
        <Text variant="bodyStrong" color={onEdit ? 'accentText' : 'textMuted'}>
          {onEdit ? 'Add deadline' : 'Not set'}
        </Text>
      )}
    </Card>
  );
}

export function DeadlineCards({ tournament }) {
  const onEdit = useEditAction(tournament.id);
  const { entryDeadline, withdrawalDeadline } = tournament;
  if (entryDeadline && Date.parse(entryDeadline) === Date.parse(withdrawalDeadline)) {
    return (
      <View style={styles.row}>
        <DeadlineCard
          label="Entry and withdrawal close"
          deadline={entryDeadline}
          tournament={tournament}
        />
      </View>
    );
  }
  return (
    <View style={styles.row}>
      <DeadlineCard
        label="Entry closes"
        deadline={entryDeadline}
        tournament={tournament}
        onEdit={onEdit}
      />
      <DeadlineCard
        label="Withdraw by"
        deadline={withdrawalDeadline}
        tournament={tournament}
        onEdit={onEdit}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  card: { flexGrow: 1, flexShrink: 1, padding: spacing.md + 2 },
  label: { marginBottom: spacing.xs / 2 },
});
