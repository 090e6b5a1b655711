import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useServices } from '../../services/ServicesContext';
import { useToday } from '../../utils/clock';
import { formatInstant, INITIAL_PICKER_TIME } from '../../utils/dates';
import { formatZoneLabel } from '../../utils/timezoneNames';
import { convertToInstant } from '../../utils/timezones';
import { useTimeFormat } from '../../utils/useTimeFormat';
import { PickerField } from './PickerField';

/**
 * Holds the wall clock `YYYY-MM-DDTHH:mm` in `timezone`, or null. Asks for the date, then the time.
 * With `getDateForTime`, an empty field asks only for the time.
 */
export function DateTimeField({
  name,
  timezone,
  initialDate,
  minimumDate,
  getDateForTime,
  ...fieldProps
}) {
  const { DatePicker } = useServices();
  const today = useToday(timezone);
  const { is24Hour } = useTimeFormat();
  const controller = useController({ name });
  const { value, onChange } = controller.field;
  const [savedDate, savedTime = INITIAL_PICKER_TIME] = value ? value.split('T') : [];
  const [isOpen, setIsOpen] = useState(false);
  const [pickedDate, setPickedDate] = useState(null);
  const isTimeOnly = !value && Boolean(getDateForTime);
  const getWallClock = (time) => `${isTimeOnly ? getDateForTime(time) : pickedDate}T${time}`;

  function closePicker() {
    setIsOpen(false);
    setPickedDate(null);
  }

  function getPickerProps() {
    if (!pickedDate && !isTimeOnly) {
      return {
        mode: 'date',
        title: fieldProps.label,
        value: savedDate || initialDate || today,
        minimumDate,
        onConfirm: setPickedDate,
      };
    }
    const instant = convertToInstant(getWallClock(savedTime), timezone);
    return {
      mode: 'time',
      title: `Time in ${formatZoneLabel(timezone, instant)}`,
      value: savedTime,
      onConfirm: (time) => {
        closePicker();
        onChange(getWallClock(time));
      },
    };
  }

  return (
    <PickerField
      controller={controller}
      icon="timer-outline"
      text={value ? formatInstant(convertToInstant(value, timezone), { timezone, is24Hour }) : null}
      placeholder={isTimeOnly ? 'Add time' : 'Add date and time'}
      isClearable
      onOpen={() => setIsOpen(true)}
      {...fieldProps}
    >
      {isOpen ? <DatePicker {...getPickerProps()} onDismiss={closePicker} /> : null}
    </PickerField>
  );
}
