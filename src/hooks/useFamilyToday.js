import { useSelector } from 'react-redux';
import { selectAccount } from '../store';
import { useToday } from '../utils/clock';

/** Today's date in the family's zone, on which ages are judged. */
export function useFamilyToday() {
  return useToday(useSelector((state) => selectAccount(state)?.family.timezone));
}
