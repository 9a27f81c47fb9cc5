import type { ReactNode } from 'react';

/** Phones return the screen reader's focus by themselves after going back. */
export function StackScene({ children }: { children: ReactNode }): ReactNode {
  return children;
}
