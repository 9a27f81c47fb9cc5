import { useEffect } from 'react';

function isTextInput(target: EventTarget | null): boolean {
  return target instanceof HTMLInputElement || target instanceof HTMLTextAreaElement;
}

function isTvShortcut(event: KeyboardEvent): boolean {
  // Autofill dispatches keydown events that have no `key`.
  if (event.key?.toLowerCase() !== 't' || event.altKey || event.shiftKey) return false;
  return event.ctrlKey || event.metaKey || !isTextInput(event.target);
}

/** Binds Cmd/Ctrl+T, which only an installed app receives, and plain T outside text fields. */
export function useTvShortcut(onPress: () => void): void {
  useEffect(() => {
    function handleKeyDown(event: KeyboardEvent): void {
      if (!isTvShortcut(event)) return;
      event.preventDefault();
      if (!event.repeat) onPress();
    }
    // The capture phase, because TextInput stops the propagation of key events.
    window.addEventListener('keydown', handleKeyDown, { capture: true });
    return () => window.removeEventListener('keydown', handleKeyDown, { capture: true });
  }, [onPress]);
}
