import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Badge, BadgeRow, IconButton, ListRow, WaitingToSync } from '../../../components';
import { useConfirmedSave } from '../../../hooks/useConfirmedSave';
import { buildUpdate } from '../../../store';
import { spacing } from '../../../theme';
import { formatDate, formatTime, formatWeekdayDate } from '../../../utils/dates';
import { getDateInZone } from '../../../utils/timezones';
import { useTimeFormat } from '../../../utils/useTimeFormat';

const ICON_BY_KIND = {
  entry_deadline: 'timer-outline',
  withdrawal_deadline: 'timer-outline',
  cancellation_deadline: 'calendar-remove-outline',
  custom: 'bell-outline',
  match: 'tennis',
  tournament_change: 'calendar-edit-outline',
};

function CancelButton({ reminderId, title }) {
  const confirmAndSave = useConfirmedSave();

  const dialog = {
    title: 'Cancel this reminder?',
    message: `Nobody in your family will be reminded of “${title}”.`,
    confirmLabel: 'Cancel reminder',
    cancelLabel: 'Keep it',
  };
  const cancelReminder = () =>
    confirmAndSave(dialog, [buildUpdate('reminders', reminderId, { status: 'cancelled' })]);

  return (
    <IconButton icon="close" variant="plain" label={`Cancel ${title}`} onPress={cancelReminder} />
  );
}

function TimeBadge({ instant, state }) {
  const timeFormat = useTimeFormat();
  const date = getDateInZone(instant, timeFormat.timezone);
  const time = formatTime(instant, timeFormat);
  if (state === 'sent') {
    return <Badge label={`Sent ${formatDate(date)} · ${time}`} icon="check" tone="neutral" />;
  }
  return (
    <Badge
      label={state === 'due' ? 'Due now' : `${formatWeekdayDate(date)} · ${time}`}
      tone="accent"
    />
  );
}

/** Takes the fields of a `ReminderRow`. Without `tournamentId`, a deadline's row opens nothing. */
export const ReminderRow = memo(function ReminderRowContent(props) {
  const { kind, title, subtitle, instant, state, sourceId, tournamentId } = props;
  const navigation = useNavigation();
  const isEditable = kind === 'custom' && state !== 'sent';
  const openForm = () => navigation.navigate('ReminderForm', { reminderId: sourceId });
  const openTournament = tournamentId
    ? () => navigation.navigate('TournamentDetail', { tournamentId })
    : undefined;

  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      icon={ICON_BY_KIND[kind]}
      tone={state === 'sent' ? 'neutral' : 'accent'}
      onPress={isEditable ? openForm : openTournament}
      hasChevron={!isEditable ? Boolean(tournamentId) : null}
      action={isEditable ? <CancelButton reminderId={sourceId} title={title} /> : null}
    >
      <BadgeRow style={styles.badges}>
        <TimeBadge instant={instant} state={state} />
        {state === 'sent' ? null : <WaitingToSync id={sourceId} />}
      </BadgeRow>
    </ListRow>
  );
});

const styles = StyleSheet.create({
  badges: { marginTop: spacing.xs },
});
