import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useServices } from '../../services/ServicesContext';
import { useToday } from '../../utils/clock';
import { formatWeekdayDate } from '../../utils/dates';
import { PickerField } from './PickerField';

/** Holds `YYYY-MM-DD` or null. While it is empty, the picker opens on `initialDate` or today. */
export function DateField({
  control,
  name,
  initialDate,
  maximumDate,
  formatValue = formatWeekdayDate,
  ...fieldProps
}) {
  const { DatePicker } = useServices();
  const today = useToday();
  const controller = useController({ control, name });
  const { value, onChange } = controller.field;
  const [isOpen, setIsOpen] = useState(false);

  function handleConfirm(date) {
    setIsOpen(false);
    onChange(date);
  }

  return (
    <PickerField
      controller={controller}
      icon="calendar-blank-outline"
      text={value ? formatValue(value) : null}
      placeholder="Add date"
      onOpen={() => setIsOpen(true)}
      {...fieldProps}
    >
      {isOpen ? (
        <DatePicker
          mode="date"
          title={fieldProps.label}
          value={value || initialDate || today}
          maximumDate={maximumDate}
          onConfirm={handleConfirm}
          onDismiss={() => setIsOpen(false)}
        />
      ) : null}
    </PickerField>
  );
}
