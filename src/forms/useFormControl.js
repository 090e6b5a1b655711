import { useLayoutEffect, useRef, useState } from 'react';
import { createFormControl } from 'react-hook-form';

/**
 * react-hook-form's `useForm`, with only `isDirty` and `isSubmitted` in `formState`. `useForm`
 * renders its caller, and with it every field, a second time to set `isReady`.
 *
 * @param {{defaultValues: object, resolver: import('react-hook-form').Resolver}} options
 */
export function useFormControl({ defaultValues, resolver }) {
  const resolverRef = useRef(resolver);
  const [{ formControl }] = useState(() =>
    createFormControl({ defaultValues, resolver: (...args) => resolverRef.current(...args) }),
  );
  const [isDirty, setIsDirty] = useState(false);
  const [isSubmitted, setIsSubmitted] = useState(false);

  useLayoutEffect(() => {
    resolverRef.current = resolver;
  });

  useLayoutEffect(
    () =>
      formControl.subscribe({
        formState: { isDirty: true, isSubmitted: true },
        callback(formState) {
          setIsDirty(formState.isDirty);
          setIsSubmitted(formState.isSubmitted);
        },
      }),
    [formControl],
  );

  return { ...formControl, formState: { isDirty, isSubmitted } };
}
