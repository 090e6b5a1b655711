import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { ListRow, RowGroup, Section } from '../../../components';
import { selectAccess } from '../../../store';
import { useNow } from '../../../utils/clock';
import { listScheduledRows } from '../reminderRows';
import { selectReminderRecords } from '../selectors';
import { ReminderRow } from './ReminderRow';

/** The scheduled reminders of one tournament, for Tournament Detail. */
export function TournamentReminders({ tournament: { id: tournamentId } }) {
  const navigation = useNavigation();
  const records = useSelector(selectReminderRecords);
  const hasFullAccess = useSelector(selectAccess) === 'full';
  const now = useNow();
  const rows = useMemo(
    () => listScheduledRows(records, now).filter((row) => row.tournamentId === tournamentId),
    [now, records, tournamentId],
  );
  const addAction = {
    label: 'Add',
    'aria-label': 'Add reminder',
    onPress: () => navigation.navigate('ReminderForm', { tournamentId }),
  };

  return (
    <Section title="Reminders" action={hasFullAccess ? addAction : undefined}>
      <RowGroup>
        {rows.length === 0 ? (
          <ListRow icon="bell-outline" tone="neutral" title="No reminders coming up" />
        ) : (
          rows.map(({ key, ...row }) => (
            <ReminderRow key={key} {...row} subtitle={row.bookingName} tournamentId={null} />
          ))
        )}
      </RowGroup>
    </Section>
  );
}
