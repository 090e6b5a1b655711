import { useHasPainted } from './useHasPainted';

/** Mounts `children` after the rest of their screen is painted. */
export function Deferred({ children }) {
  return useHasPainted() ? children : null;
}
