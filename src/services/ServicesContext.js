import { createContext, useContext } from 'react';

export const ServicesContext = createContext(null);

/** @returns {import('./types').Services} */
export function useServices() {
  return useContext(ServicesContext);
}
