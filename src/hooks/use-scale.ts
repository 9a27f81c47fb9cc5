import { createContext, use } from 'react';

/** Enlarges text and shared content on the TV display. It is 1 everywhere else. */
export const ScaleContext = createContext(1);

export function useScale(): number {
  return use(ScaleContext);
}
