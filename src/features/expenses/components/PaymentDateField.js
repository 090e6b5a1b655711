import { DateField } from '../../../components';
import { useToday } from '../../../utils/clock';
import { formatDate, formatWeekdayDate } from '../../../utils/dates';

export function PaymentDateField() {
  const today = useToday();

  // The field is half a row wide, which fits the weekday or the year but not both.
  function formatValue(date) {
    if (date === today) {
      return 'Today';
    }
    return date.slice(0, 4) === today.slice(0, 4) ? formatWeekdayDate(date) : formatDate(date);
  }

  return <DateField name="date" label="Date" formatValue={formatValue} />;
}
