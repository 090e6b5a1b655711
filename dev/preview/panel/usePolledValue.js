import { useEffect, useState } from 'react';

const POLL_INTERVAL_MS = 1000;

/** Returns the latest result of `loadValue`, which must keep its identity between renders. */
export function usePolledValue(loadValue, initialValue) {
  const [value, setValue] = useState(initialValue);

  useEffect(() => {
    const refreshValue = () => loadValue().then(setValue, console.warn);
    const timer = setInterval(refreshValue, POLL_INTERVAL_MS);
    refreshValue();
    return () => clearInterval(timer);
  }, [loadValue]);

  return value;
}
