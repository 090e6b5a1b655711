import { useSelector } from 'react-redux';
import { selectAccount, selectCollection } from '../../../store';
import { findBookingExpense } from '../bookingExpense';

/** Returns `findBookingExpense` for the family's records. */
export function useExpenseLookup() {
  const travelItems = useSelector((state) => selectCollection(state, 'travelItems'));
  const expenses = useSelector((state) => selectCollection(state, 'expenses'));
  const familyId = useSelector((state) => selectAccount(state).family.id);
  return (booking) => findBookingExpense(booking, { travelItems, expenses, familyId });
}
