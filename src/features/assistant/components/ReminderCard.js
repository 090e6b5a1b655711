import { useSelector } from 'react-redux';
import { Button, RowCard, WaitingToSync } from '../../../components';
import { useSaveWrites } from '../../../hooks/useSaveWrites';
import { buildUpdate, selectRecord } from '../../../store';
import { formatInstant } from '../../../utils/dates';
import { useTimeFormat } from '../../../utils/useTimeFormat';

const APPEARANCE_BY_STATUS = {
  scheduled: { title: 'Reminder set', icon: 'bell-check-outline' },
  sent: { title: 'Reminder sent', icon: 'bell-ring-outline' },
  cancelled: { title: 'Reminder cancelled', icon: 'bell-off-outline', tone: 'neutral' },
};
// The phone has not pulled the reminder yet, or someone deleted it.
const UNKNOWN_APPEARANCE = { title: 'Reminder', icon: 'bell-outline', tone: 'neutral' };

/** Shows the reminder's current state, so that an Undo holds on every phone and after a restart. */
export function ReminderCard({ reminder: createdReminder }) {
  const saveWrites = useSaveWrites();
  const timeFormat = useTimeFormat();
  const stored = useSelector((state) => selectRecord(state, 'reminders', createdReminder.id));
  const { id, title, fireAt, status } = stored ?? createdReminder;

  const undoButton = (
    <Button
      label="Undo"
      aria-label={`Undo reminder: ${title}`}
      variant="text"
      onPress={() => saveWrites([buildUpdate('reminders', id, { status: 'cancelled' })])}
    />
  );

  return (
    <RowCard
      {...(APPEARANCE_BY_STATUS[status] ?? UNKNOWN_APPEARANCE)}
      subtitle={`${title}\n${formatInstant(fireAt, timeFormat)}`}
      action={status === 'scheduled' ? undoButton : null}
    >
      <WaitingToSync id={id} />
    </RowCard>
  );
}
