import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useServices } from '../../services/ServicesContext';
import { formatClockTime } from '../../utils/dates';
import { useTimeFormat } from '../../utils/useTimeFormat';
import { PickerField } from './PickerField';

// Only where the picker opens. The field stays unchanged until the user confirms a time.
const INITIAL_PICKER_TIME = '12:00';

/** Holds `HH:mm` or null. */
export function TimeField({ control, name, ...fieldProps }) {
  const { DatePicker } = useServices();
  const { is24Hour } = useTimeFormat();
  const controller = useController({ control, name });
  const { value, onChange } = controller.field;
  const [isOpen, setIsOpen] = useState(false);

  function handleConfirm(time) {
    setIsOpen(false);
    onChange(time);
  }

  return (
    <PickerField
      controller={controller}
      icon="clock-outline"
      text={value ? formatClockTime(value, is24Hour) : null}
      isClearable
      onOpen={() => setIsOpen(true)}
      {...fieldProps}
    >
      {isOpen ? (
        <DatePicker
          mode="time"
          title={fieldProps.label}
          value={value ?? INITIAL_PICKER_TIME}
          onConfirm={handleConfirm}
          onDismiss={() => setIsOpen(false)}
        />
      ) : null}
    </PickerField>
  );
}
