import { useState } from 'react';
import { useSelector } from 'react-redux';
import { ListRow, RowGroup, showToast } from '../../../components';
import { useSaveWrites } from '../../../hooks/useSaveWrites';
import { useServices } from '../../../services/ServicesContext';
import { buildCreate, selectRecord } from '../../../store';
import { useNow, useToday } from '../../../utils/clock';
import { formatTime, formatWeekdayDate, INITIAL_PICKER_TIME } from '../../../utils/dates';
import { convertToInstant, convertToWallClock } from '../../../utils/timezones';
import { useTimeFormat } from '../../../utils/useTimeFormat';
import { ReminderCard } from './ReminderCard';

/** Asks for the date, then the time, starting from the wall clock `initialValue` if there is one. */
function ReminderTimePicker({ initialValue, onConfirm, onDismiss }) {
  const { DatePicker } = useServices();
  const today = useToday();
  const [date, setDate] = useState(null);
  const [initialDate = today, initialTime = INITIAL_PICKER_TIME] = initialValue?.split('T') ?? [];
  const pickerProps = date
    ? { mode: 'time', value: initialTime, onConfirm: (time) => onConfirm(`${date}T${time}`) }
    : { mode: 'date', value: initialDate, minimumDate: today, onConfirm: setDate };
  return <DatePicker title="Remind me" onDismiss={onDismiss} {...pickerProps} />;
}

function ReminderChoices({ question: { id, title, choices }, playerId }) {
  const saveWrites = useSaveWrites();
  const timeFormat = useTimeFormat();
  const now = useNow();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const futureChoices = choices
    .filter((fireAt) => Date.parse(fireAt) > now)
    .map((fireAt) => ({ fireAt, wallClock: convertToWallClock(fireAt, timeFormat.timezone) }));

  const setReminder = (fireAt) =>
    saveWrites([buildCreate('reminders', { id, playerId, title, fireAt })]);

  function confirmWallClock(wallClock) {
    const fireAt = convertToInstant(wallClock, timeFormat.timezone);
    setIsPickerOpen(false);
    if (Date.parse(fireAt) > Date.now()) {
      setReminder(fireAt);
    } else {
      showToast('That time has passed. Choose one that’s still ahead.');
    }
  }

  return (
    <>
      <RowGroup>
        {futureChoices.map(({ fireAt, wallClock }) => (
          <ListRow
            key={fireAt}
            icon="bell-plus-outline"
            title={formatTime(fireAt, timeFormat)}
            subtitle={formatWeekdayDate(wallClock.slice(0, 10))}
            hasChevron={false}
            onPress={() => setReminder(fireAt)}
          />
        ))}
        <ListRow
          icon="calendar-clock-outline"
          tone="neutral"
          title="Pick a time"
          onPress={() => setIsPickerOpen(true)}
        />
      </RowGroup>
      {isPickerOpen ? (
        <ReminderTimePicker
          initialValue={futureChoices[0]?.wallClock}
          onConfirm={confirmWallClock}
          onDismiss={() => setIsPickerOpen(false)}
        />
      ) : null}
    </>
  );
}

/**
 * The choices under the assistant's question about a reminder's time. A choice goes through the
 * write queue, so it works offline, and the question's ID makes it one reminder on every phone.
 *
 * @param {{ question: import('../../../api/types').ReminderQuestion, playerId: string, isLatest: boolean }} props
 */
export function ReminderQuestionCard({ question, playerId, isLatest }) {
  const reminder = useSelector((state) => selectRecord(state, 'reminders', question.id));
  if (reminder) {
    return <ReminderCard reminder={reminder} />;
  }
  return isLatest ? <ReminderChoices question={question} playerId={playerId} /> : null;
}
