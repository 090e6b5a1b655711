import { yupResolver } from '@hookform/resolvers/yup';
import { useSelector } from 'react-redux';
import { showToast, useConfirm } from '../../../components';
import { useRecordForm } from '../../../forms/useRecordForm';
import { useSaveWrites } from '../../../hooks/useSaveWrites';
import { buildDelete, selectAccount } from '../../../store';
import { getBookingTitle } from '../bookingText';
import {
  describeTravelError,
  getDefaultTimezones,
  toTravelFields,
  toTravelValues,
  travelSchema,
} from '../travelForm';
import { useItinerary } from './useItinerary';

/** `useRecordForm` for a booking of `tournament`, plus `deleteBooking`, which asks first. */
export function useTravelForm({ tournament, travelItemId, rejectedWriteKey }) {
  const confirm = useConfirm();
  const saveWrites = useSaveWrites();
  const itinerary = useItinerary(tournament);
  const familyTimezone = useSelector((state) => selectAccount(state).family.timezone);
  const defaultTimezones = getDefaultTimezones({ tournament, itinerary, familyTimezone });

  const recordForm = useRecordForm({
    collection: 'travelItems',
    recordId: travelItemId,
    rejectedWriteKey,
    resolver: yupResolver(travelSchema),
    toValues: (item) => toTravelValues(item, defaultTimezones),
    toFields: toTravelFields,
    buildCreateFields: () => ({ tournamentId: tournament.id }),
    describeFieldError: describeTravelError,
  });

  async function deleteBooking() {
    const isConfirmed = await confirm({
      title: `Delete ${getBookingTitle(recordForm.record)}?`,
      message: 'This removes it for the whole family. It doesn’t cancel the booking itself.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed && (await saveWrites([buildDelete('travelItems', recordForm.id)]))) {
      showToast('Booking deleted');
      recordForm.close();
    }
  }

  return { ...recordForm, deleteBooking };
}
