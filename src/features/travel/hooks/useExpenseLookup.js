import { useSelector } from 'react-redux';
import { selectCollection } from '../../../store';
import { findBookingExpense } from '../bookingExpense';

/** Returns `findBookingExpense` for the family's records. */
export function useExpenseLookup() {
  const travelItems = useSelector((state) => selectCollection(state, 'travelItems'));
  const expenses = useSelector((state) => selectCollection(state, 'expenses'));
  return (booking) => findBookingExpense(booking, { travelItems, expenses });
}
