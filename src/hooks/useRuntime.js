import { createContext, use } from 'react';

export const RuntimeContext = createContext(null);

/** Returns the object that createRuntime built. */
export function useRuntime() {
  return use(RuntimeContext);
}

/** Returns the device services that were passed to <App>. */
export function useServices() {
  return useRuntime().services;
}
