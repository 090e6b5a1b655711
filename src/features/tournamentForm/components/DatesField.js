import { useState } from 'react';
import { useController } from 'react-hook-form';
import { PickerField } from '../../../components';
import { formatWeekdayDate } from '../../../utils/dates';
import { setFormValues } from '../draftValues';
import { DateRangeSheet } from './DateRangeSheet';

function formatDates({ startDate, endDate }) {
  const dates = new Set([startDate, endDate].filter(Boolean));
  return [...dates].map(formatWeekdayDate).join(' – ') || null;
}

/** Holds the form's `startDate` and `endDate`. */
export function DatesField({ form }) {
  const start = useController({ name: 'startDate' });
  const end = useController({ name: 'endDate' });
  const [isOpen, setIsOpen] = useState(false);
  const range = { startDate: start.field.value, endDate: end.field.value };
  return (
    <PickerField
      controller={start.fieldState.invalid ? start : end}
      label="Dates"
      icon="calendar-month-outline"
      text={formatDates(range)}
      placeholder="Add the first and last day"
      onOpen={() => setIsOpen(true)}
    >
      {isOpen ? (
        <DateRangeSheet
          range={range}
          onChange={(newRange) => setFormValues(form, newRange)}
          onClose={() => setIsOpen(false)}
        />
      ) : null}
    </PickerField>
  );
}
