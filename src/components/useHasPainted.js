import { useDeferredValue } from 'react';

/**
 * False in the caller's first frame and true from then on. What depends on it renders in the
 * background, where a tap can interrupt it.
 */
export const useHasPainted = () => useDeferredValue(true, false);
