import { useSelector } from 'react-redux';
import { buildRecordSchema } from '../../../forms/buildRecordSchema';
import { useRecordForm } from '../../../forms/useRecordForm';
import { buildCreate, generateId, selectAccount } from '../../../store';
import { useToday } from '../../../utils/clock';
import { selectChecklistItems } from '../../checklist/selectors';
import { buildBookedWrites } from '../../checklist/tripRules';
import { selectDefaultSharing } from '../../expenses/selectors';
import { buildVenueTimezoneWrites, selectVenueTimezone } from '../../venue/venueTimezone';
import { buildExpenseWrites, deriveExpenseId, linkExpense } from '../bookingExpense';
import { getBookingTitle } from '../bookingText';
import { omitCancelled } from '../itinerary';
import {
  describeTravelError,
  listTravelErrors,
  listTravelFields,
  toTravelFields,
  toTravelValues,
} from '../travelForm';
import { useExpenseLookup } from './useExpenseLookup';
import { useItinerary } from './useItinerary';

/** `useRecordForm` for a booking of `tournament`, plus `deleteBooking`, which asks first. */
export function useTravelForm({ tournament, travelItemId, rejectedWriteKey }) {
  const tournamentId = tournament.id;
  const today = useToday();
  const findExpense = useExpenseLookup();
  const family = useSelector((state) => selectAccount(state).family);
  const sharing = useSelector(selectDefaultSharing);
  const venue = useSelector((state) => selectVenueTimezone(state, tournament));
  const checklistItems = useSelector((state) => selectChecklistItems(state, tournamentId));
  const hasOtherFlight = omitCancelled(useItinerary(tournament)).some(
    ({ id, type }) => type === 'flight' && id !== travelItemId,
  );
  const trip = {
    homeTimezone: family.timezone,
    venueTimezone: venue.timezone,
    isReturn: hasOtherFlight,
    currency: family.currency,
  };

  function applyPrice(values) {
    const newExpenseId = deriveExpenseId({ ...values, id: recordForm.id }, family.id);
    return linkExpense(values, { expense: findExpense(values), newExpenseId });
  }

  function addRelatedWrites(bookingWrites, formValues) {
    const values = applyPrice(formValues);
    const laterLegWrites = listTravelFields(values)
      .slice(1)
      .map((fields) => buildCreate('travelItems', { ...fields, id: generateId(), tournamentId }));
    return [
      ...buildVenueTimezoneWrites(tournament, values.venueTimezone),
      ...bookingWrites,
      ...laterLegWrites,
      ...buildExpenseWrites(values, { tournament, today, sharing }),
      ...(recordForm.isNew ? buildBookedWrites(checklistItems, values.type) : []),
    ];
  }

  const recordForm = useRecordForm({
    collection: 'travelItems',
    recordId: travelItemId,
    rejectedWriteKey,
    draftScope: tournamentId,
    schema: buildRecordSchema((values) => listTravelErrors(applyPrice(values))),
    toValues: (item) => toTravelValues(item, trip),
    toFields: (values) => toTravelFields(applyPrice(values)),
    toWrites: addRelatedWrites,
    buildCreateFields: () => ({ tournamentId }),
    describeFieldError: describeTravelError,
  });

  function deleteBooking() {
    const expenseNote = findExpense(recordForm.record) ? ' Its expense stays.' : '';
    recordForm.deleteRecord({
      title: `Delete ${getBookingTitle(recordForm.record)}?`,
      message: `This removes it for the whole family. It doesn’t cancel the booking itself.${expenseNote}`,
      toast: 'Booking deleted',
    });
  }

  return { ...recordForm, hasOtherFlight, deleteBooking };
}
