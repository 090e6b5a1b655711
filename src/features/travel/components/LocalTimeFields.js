import { DateTimeField, TimezoneField } from '../../../components';

/**
 * The wall-clock field `name` with the picker for its zone, the field `timezoneName`.
 * `timezone` is the zone in effect, which is a default while that field is null.
 */
export function LocalTimeFields({ timezoneName, timezoneLabel, wallClock, ...dateTimeProps }) {
  const { timezone, initialDate } = dateTimeProps;
  return (
    <>
      <DateTimeField {...dateTimeProps} />
      <TimezoneField
        name={timezoneName}
        label={timezoneLabel}
        defaultTimezone={timezone}
        date={wallClock?.split('T')[0] ?? initialDate}
      />
    </>
  );
}
