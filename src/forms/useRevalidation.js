import { useEffect } from 'react';

/**
 * Validates the field `name` again when `dependency` changes after a failed save. By itself,
 * react-hook-form updates only the error of the field that was edited.
 */
export function useRevalidation({ trigger, formState: { isSubmitted } }, { name, dependency }) {
  useEffect(() => {
    if (isSubmitted) {
      trigger(name);
    }
  }, [dependency, isSubmitted, name, trigger]);
}
