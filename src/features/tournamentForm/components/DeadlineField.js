import { useState } from 'react';
import { useController } from 'react-hook-form';
import { PickerField, Pill, PillRow } from '../../../components';
import { useServices } from '../../../services/ServicesContext';
import { formatClockTime, formatWeekdayDate, INITIAL_PICKER_TIME } from '../../../utils/dates';
import { formatZoneLabel, getZoneName } from '../../../utils/timezoneNames';
import { convertToInstant } from '../../../utils/timezones';
import { useTimeFormat } from '../../../utils/useTimeFormat';
import { setFormValues } from '../draftValues';

function TimePills({ label, current, offers, onSelect, onOpenPicker }) {
  const { is24Hour } = useTimeFormat();
  const isCurrent = ({ time, timezone }) => time === current.time && timezone === current.timezone;
  const choices = current.time && !offers.some(isCurrent) ? [...offers, current] : offers;

  function formatChoice({ time, timezone }) {
    const timeText = formatClockTime(time, is24Hour);
    return timezone === current.timezone ? timeText : `${timeText} ${getZoneName(timezone)}`;
  }

  return (
    <PillRow role="group" aria-label={`${label} at`}>
      {choices.map((choice) => (
        <Pill
          key={`${choice.time} ${choice.timezone}`}
          role="radio"
          label={formatChoice(choice)}
          isSelected={isCurrent(choice)}
          onPress={() => onSelect(choice)}
        />
      ))}
      <Pill label={choices.length > 0 ? 'Another time' : 'Add the time'} onPress={onOpenPicker} />
    </PillRow>
  );
}

/**
 * Holds null, the date `YYYY-MM-DD` while the time is missing, or the wall clock
 * `YYYY-MM-DDTHH:mm` in `timezone`. Choosing one of `offers` also sets the form's zone.
 *
 * @param {{offers: {time: string, timezone: string}[], initialDate: string}} props
 */
export function DeadlineField({ form, name, label, timezone, offers, initialDate, children }) {
  const { DatePicker } = useServices();
  const controller = useController({ name });
  const [date, time] = controller.field.value?.split('T') ?? [];
  const [pickerMode, setPickerMode] = useState(null);

  function selectDate(newDate) {
    setFormValues(form, { [name]: time ? `${newDate}T${time}` : newDate });
    setPickerMode(time || offers.length > 0 ? null : 'time');
  }

  function selectTime(choice) {
    setFormValues(form, { [name]: `${date}T${choice.time}`, timezone: choice.timezone });
    setPickerMode(null);
  }

  function getPickerProps() {
    if (pickerMode === 'date') {
      return { title: label, value: date ?? initialDate, onConfirm: selectDate };
    }
    const value = time ?? INITIAL_PICKER_TIME;
    return {
      title: `Time in ${formatZoneLabel(timezone, convertToInstant(`${date}T${value}`, timezone))}`,
      value,
      onConfirm: (newTime) => selectTime({ time: newTime, timezone }),
    };
  }

  return (
    <PickerField
      controller={controller}
      label={label}
      icon="timer-outline"
      text={date ? formatWeekdayDate(date) : null}
      placeholder="Add date and time"
      isClearable
      onOpen={() => setPickerMode('date')}
    >
      {date ? (
        <TimePills
          label={label}
          current={{ time, timezone }}
          offers={offers}
          onSelect={selectTime}
          onOpenPicker={() => setPickerMode('time')}
        />
      ) : null}
      {children}
      {pickerMode ? (
        <DatePicker mode={pickerMode} {...getPickerProps()} onDismiss={() => setPickerMode(null)} />
      ) : null}
    </PickerField>
  );
}
