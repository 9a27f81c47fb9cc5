import { useIsFocused } from 'expo-router';
import { useEffect, useRef, type ReactNode } from 'react';

const CONTAINER_STYLE = { display: 'contents' } as const;

/** After going back, returns the keyboard's focus to the control that last had it in this screen. */
export function StackScene({ children }: { children: ReactNode }): ReactNode {
  const isFocused = useIsFocused();
  const lastFocusedElement = useRef<HTMLElement | null>(null);
  useEffect(() => {
    if (isFocused) lastFocusedElement.current?.focus({ preventScroll: true });
  }, [isFocused]);
  return (
    <div style={CONTAINER_STYLE} onFocus={({ target }) => (lastFocusedElement.current = target)}>
      {children}
    </div>
  );
}
