import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

/** Calls `onEscape` while the calling screen is in front. An open sheet takes the key instead. */
export function useEscapeKey(onEscape: () => void): void {
  const isFocused = useIsFocused();
  const handleKeyDown = useEffectEvent(({ key, repeat, isComposing }: KeyboardEvent) => {
    if (key !== 'Escape' || repeat || isComposing) return;
    if (document.querySelector('[aria-modal="true"]') === null) onEscape();
  });
  useEffect(() => {
    if (!isFocused) return;
    const listener = (event: KeyboardEvent): void => handleKeyDown(event);
    // In the capture phase, because text inputs stop key events from bubbling.
    document.addEventListener('keydown', listener, true);
    return () => document.removeEventListener('keydown', listener, true);
  }, [isFocused]);
}
