import { useController, useWatch } from 'react-hook-form';
import { addDays } from '../../../../server/src/domain/dates.js';
import { DateField, FieldRow, Pill, PillRow, Stack, TimeField } from '../../../components';
import { useToday } from '../../../utils/clock';
import { formatRelativeDay } from '../../tournaments/scheduleText';

/** The date and the time at the venue. While the tournament is on, a day takes one tap. */
export function StartFields({ tournament: { startDate, endDate } }) {
  const today = useToday();
  const time = useWatch({ name: 'time' });
  const { field: date } = useController({ name: 'date' });
  const { field: notBefore } = useController({ name: 'isNotBefore' });
  const nearDates = [today, addDays(today, 1)].filter((day) => day >= startDate && day <= endDate);
  return (
    <Stack gap="xs">
      <FieldRow>
        <DateField name="date" label="Date" />
        <TimeField name="time" label="Time at the venue" placeholder="Not announced" />
      </FieldRow>
      <PillRow>
        {nearDates.map((nearDate) => (
          <Pill
            key={nearDate}
            role="checkbox"
            label={formatRelativeDay(nearDate, today)}
            isSelected={date.value === nearDate}
            onPress={() => date.onChange(nearDate)}
          />
        ))}
        {time ? (
          <Pill
            role="checkbox"
            icon="clock-start"
            label="Not before"
            isSelected={notBefore.value}
            onPress={() => notBefore.onChange(!notBefore.value)}
          />
        ) : null}
      </PillRow>
    </Stack>
  );
}
