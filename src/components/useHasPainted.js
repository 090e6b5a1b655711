import { startTransition, useEffect, useState } from 'react';

/**
 * False in the caller's first render and true from then on. What depends on it renders in the
 * background, where a tap can interrupt it. A caller inside such content follows one step later.
 */
export function useHasPainted() {
  const [hasPainted, setHasPainted] = useState(false);
  useEffect(() => {
    startTransition(() => setHasPainted(true));
  }, []);
  return hasPainted;
}
