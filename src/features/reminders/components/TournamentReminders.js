import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { ListRow, RowGroup, Section } from '../../../components';
import { selectAccess } from '../../../store';
import { useNow } from '../../../utils/clock';
import { listScheduledRows } from '../reminderRows';
import { selectTournamentReminderRecords } from '../selectors';
import { ReminderRow } from './ReminderRow';

function ScheduledRows({ tournamentId }) {
  const records = useSelector((state) => selectTournamentReminderRecords(state, tournamentId));
  const rows = listScheduledRows(records, useNow());
  return (
    <RowGroup>
      {rows.length === 0 ? (
        <ListRow icon="bell-outline" tone="neutral" title="No reminders coming up" />
      ) : (
        rows.map(({ key, ...row }) => (
          <ReminderRow key={key} {...row} subtitle={row.bookingName} tournamentId={null} />
        ))
      )}
    </RowGroup>
  );
}

/** The scheduled reminders of one tournament, for Tournament Detail. */
export function TournamentReminders({ tournament: { id: tournamentId } }) {
  const navigation = useNavigation();
  const hasFullAccess = useSelector(selectAccess) === 'full';
  const addAction = {
    label: 'Add',
    'aria-label': 'Add reminder',
    onPress: () => navigation.navigate('ReminderForm', { tournamentId }),
  };

  return (
    <Section title="Reminders" action={hasFullAccess ? addAction : undefined}>
      <ScheduledRows tournamentId={tournamentId} />
    </Section>
  );
}
