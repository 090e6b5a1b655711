import { useEffect, useRef, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { TimezoneField } from '../../../components';
import { guessCityTimezone } from '../cityTimezone';

/**
 * Corrects the tournament form's `venueTimezone`, and renders nothing until a booking or a match
 * has set it. The zone follows a change of `city` to one in another zone.
 */
export function SavedTimezoneField() {
  const [city, startDate] = useWatch({ name: ['city', 'startDate'] });
  const { value, onChange } = useController({ name: 'venueTimezone' }).field;
  const cityZone = guessCityTimezone(city);
  const [initial] = useState({ cityZone, value });
  const newZone = cityZone === initial.cityZone ? undefined : cityZone;
  const lastNewZoneRef = useRef(newZone);

  useEffect(() => {
    if (value && newZone !== lastNewZoneRef.current) {
      // A half-typed city can name a zone ("Central" of "Central Islip"), so the saved one returns.
      onChange(newZone ?? initial.value ?? value);
    }
    lastNewZoneRef.current = newZone;
  }, [initial, newZone, onChange, value]);

  return value ? (
    <TimezoneField name="venueTimezone" label="The venue is in" date={startDate} />
  ) : null;
}
