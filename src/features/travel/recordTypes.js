import { createInstantFormatter, formatYesNo } from '../../forms/recordType';
import { formatDate } from '../../utils/dates';

/** @type {Record<string, import('../../forms/recordType').RecordType>} */
export const recordTypes = {
  travelItems: {
    noun: 'booking',
    icon: 'bag-suitcase-outline',
    form: { name: 'TravelForm', idParam: 'travelItemId', fieldParams: ['tournamentId'] },
    fields: {
      name: { label: 'Name' },
      address: { label: 'Address' },
      carrier: { label: 'Airline' },
      flightNumber: { label: 'Flight number' },
      departAirport: { label: 'From' },
      departAt: { label: 'Departs', format: createInstantFormatter('departTimezone') },
      arriveAirport: { label: 'To' },
      arriveAt: { label: 'Arrives', format: createInstantFormatter('arriveTimezone') },
      checkIn: { label: 'Check-in', format: formatDate },
      checkOut: { label: 'Check-out', format: formatDate },
      company: { label: 'Company' },
      pickupAt: { label: 'Pick-up', format: createInstantFormatter('pickupTimezone') },
      dropoffAt: { label: 'Drop-off', format: createInstantFormatter('dropoffTimezone') },
      confirmation: { label: 'Confirmation' },
      freeCancelUntil: {
        label: 'Free to cancel until',
        format: createInstantFormatter('freeCancelTimezone'),
      },
      isCancelled: { label: 'Cancelled', format: formatYesNo },
    },
  },
};
