import { useDispatch, useSelector } from 'react-redux';
import { selectFamilyValue, setFamilyValue } from '../../../store';

const VALUE_NAME = 'dismissedConflictKeys';
const MAX_KEY_COUNT = 500;

/** Dismissals are stored on this phone only, so each parent sees a warning for themselves. */
export function useConflictDismissals() {
  const dispatch = useDispatch();
  const keys = useSelector((state) => selectFamilyValue(state, VALUE_NAME)) ?? [];
  return {
    isDismissed: ({ key }) => keys.includes(key),
    dismissConflict: ({ key }) =>
      dispatch(setFamilyValue(VALUE_NAME, [...keys, key].slice(-MAX_KEY_COUNT))),
  };
}
