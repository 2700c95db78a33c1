import {createContext, useContext} from 'react';

/** The platform adapters that the entry point passes to App. */
export const ServicesContext = createContext(null);

export function useServices() {
  return useContext(ServicesContext);
}
