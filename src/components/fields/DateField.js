import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useServices } from '../../services/ServicesContext';
import { useToday } from '../../utils/clock';
import { formatClockTime, formatWeekdayDate } from '../../utils/dates';
import { useTimeFormat } from '../../utils/useTimeFormat';
import { PickerField } from './PickerField';

/** While the field is empty, the picker opens on `pickerProps.value`. */
function DatePickerField({ name, formatValue, pickerProps, ...fieldProps }) {
  const { DatePicker } = useServices();
  const controller = useController({ name });
  const { value, onChange } = controller.field;
  const [isOpen, setIsOpen] = useState(false);

  function handleConfirm(pickedValue) {
    setIsOpen(false);
    onChange(pickedValue);
  }

  return (
    <PickerField
      controller={controller}
      text={value ? formatValue(value) : null}
      onOpen={() => setIsOpen(true)}
      {...fieldProps}
    >
      {isOpen ? (
        <DatePicker
          {...pickerProps}
          title={fieldProps.label}
          value={value || pickerProps.value}
          onConfirm={handleConfirm}
          onDismiss={() => setIsOpen(false)}
        />
      ) : null}
    </PickerField>
  );
}

/** Holds `YYYY-MM-DD` or null. While it is empty, the picker opens on `initialDate` or today. */
export function DateField({ initialDate, maximumDate, ...fieldProps }) {
  const today = useToday();
  return (
    <DatePickerField
      icon="calendar-blank-outline"
      placeholder="Add date"
      formatValue={formatWeekdayDate}
      pickerProps={{ mode: 'date', value: initialDate || today, maximumDate }}
      {...fieldProps}
    />
  );
}

/** Holds `HH:mm` or null. */
export function TimeField(fieldProps) {
  const { is24Hour } = useTimeFormat();
  return (
    <DatePickerField
      icon="clock-outline"
      isClearable
      formatValue={(time) => formatClockTime(time, is24Hour)}
      pickerProps={{ mode: 'time', value: '12:00' }}
      {...fieldProps}
    />
  );
}
