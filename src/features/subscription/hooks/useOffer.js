import { useCallback, useEffect, useState } from 'react';
import { useServices } from '../../../services/ServicesContext';

/** @returns {{status: 'loading' | 'available' | 'unavailable' | 'failed', offer?: object, reload: Function}} */
export function useOffer() {
  const { billing, reportError } = useServices();
  const [result, setResult] = useState({ status: 'loading' });

  const reload = useCallback(async () => {
    setResult({ status: 'loading' });
    try {
      const offer = await billing.getOffer();
      setResult(offer ? { status: 'available', offer } : { status: 'unavailable' });
    } catch (error) {
      reportError(error);
      setResult({ status: 'failed' });
    }
  }, [billing, reportError]);

  useEffect(() => {
    reload();
  }, [reload]);

  return { ...result, reload };
}
