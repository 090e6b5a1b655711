import { useState } from 'react';
import { ActionSheet } from '../../../components';
import { useSaveWrites } from '../../../hooks/useSaveWrites';
import { useServices } from '../../../services/ServicesContext';
import { buildUpdate } from '../../../store';
import { useNow } from '../../../utils/clock';
import { useDayFormat } from '../../tournaments/hooks/useDayFormat';
import { formatMatchStart, formatRelativeDay } from '../../tournaments/scheduleText';
import { listDelays, listRescheduleDates } from '../matchTimes';

/** @import { Match, Tournament } from '../../../api/types' */

/**
 * Delays a match, or sets its time. It asks for the day, because rain moves matches overnight.
 *
 * @param {{match: Match, tournament: Tournament, isOpen: boolean, onClose: () => void}} props
 */
export function RescheduleSheet({ match, tournament, isOpen, onClose }) {
  const { DatePicker } = useServices();
  const saveWrites = useSaveWrites();
  const now = useNow();
  const dayFormat = useDayFormat();
  const [pickerDate, setPickerDate] = useState(null);

  function saveStart(patch, toast) {
    const undoPatch = Object.fromEntries(Object.keys(patch).map((name) => [name, match[name]]));
    const onUndo = () => saveWrites([buildUpdate('matches', match.id, undoPatch)]);
    saveWrites([buildUpdate('matches', match.id, patch)], { toast, onUndo });
  }

  function savePickedTime(time) {
    setPickerDate(null);
    saveStart({ date: pickerDate, time, isNotBefore: false }, 'Match time saved');
  }

  const listDelayActions = () => [
    ...listDelays(match, { tournament, now }).map(({ minuteCount, isFromNow, patch }) => ({
      label: `${minuteCount} minutes${isFromNow ? ' from now' : ''}`,
      icon: 'clock-plus-outline',
      description: formatMatchStart({ ...match, ...patch }, tournament, dayFormat),
      onPress: () => saveStart(patch, 'Match delayed'),
    })),
    {
      label: 'To be announced',
      icon: 'timer-sand',
      description: 'No new time yet',
      onPress: () => saveStart({ time: null }, 'Match delayed'),
    },
  ];
  const dateActions = listRescheduleDates(match, tournament, dayFormat.today).map((date) => ({
    label: formatRelativeDay(date, dayFormat.today),
    icon: 'calendar-clock-outline',
    description: 'Pick the time',
    onPress: () => setPickerDate(date),
  }));

  return (
    <>
      <ActionSheet
        title={match.time ? 'Delay the match' : 'When is the match?'}
        isOpen={isOpen}
        actions={match.time ? [...listDelayActions(), ...dateActions] : dateActions}
        onClose={onClose}
      />
      {pickerDate ? (
        <DatePicker
          mode="time"
          title="Time at the venue"
          value={match.time ?? '12:00'}
          onConfirm={savePickedTime}
          onDismiss={() => setPickerDate(null)}
        />
      ) : null}
    </>
  );
}
