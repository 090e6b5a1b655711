import { useFieldArray, useWatch } from 'react-hook-form';
import { Button, Section } from '../../../components';
import {
  buildReturnLeg,
  canAddReturn,
  getLegFieldName,
  getVenueAirport,
  isReturnLeg,
  listLegs,
} from '../flightLegs';
import { useAirportZoneOffer } from '../hooks/useAirportZoneOffer';
import { FlightLegCard } from './FlightLegCard';

/** A flight and the later legs of its confirmation. `hasOtherFlight` means one saved on this trip. */
export function FlightFields({ form, tournament, hasOtherFlight }) {
  const { startDate, endDate } = tournament;
  const { fields, append, remove } = useFieldArray({ name: 'laterLegs' });
  // Subscribes to every value. They are read from the form, which is never behind `fields`.
  useWatch();
  const values = form.getValues();
  const legs = listLegs(values);
  useAirportZoneOffer(form, { tournament, airport: getVenueAirport(values, startDate) });

  const addReturn = () =>
    append(buildReturnLeg(values), { focusName: getLegFieldName(legs.length, 'flightNumber') });

  function renderLaterLeg(leg, laterIndex) {
    const index = laterIndex + 1;
    const title = isReturnLeg(legs, index) ? 'Return flight' : `Flight ${index + 1}`;
    const removeAction = {
      label: 'Remove',
      'aria-label': `Remove ${title.toLowerCase()}`,
      onPress: () => remove(laterIndex),
    };
    return (
      <Section key={fields[laterIndex]?.id ?? index} title={title} action={removeAction}>
        <FlightLegCard form={form} leg={leg} index={index} initialDate={endDate} />
      </Section>
    );
  }

  return (
    <>
      <FlightLegCard
        form={form}
        leg={legs[0]}
        index={0}
        initialDate={values.isReturn ? endDate : startDate}
      />
      {legs.slice(1).map(renderLaterLeg)}
      {!hasOtherFlight && canAddReturn(legs) ? (
        <Button
          isCompact
          variant="secondary"
          icon="swap-horizontal"
          label="Add return"
          onPress={addReturn}
        />
      ) : null}
    </>
  );
}
