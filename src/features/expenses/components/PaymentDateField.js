import { DateField } from '../../../components';
import { useToday } from '../../../utils/clock';
import { formatWeekdayDate } from '../../../utils/dates';

export function PaymentDateField({ control }) {
  const today = useToday();
  return (
    <DateField
      control={control}
      name="date"
      label="Date"
      formatValue={(date) => (date === today ? 'Today' : formatWeekdayDate(date))}
    />
  );
}
