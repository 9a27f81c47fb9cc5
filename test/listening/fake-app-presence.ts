import type { AppPresence } from '@/features/listening/devices/app-presence';

export interface FakeAppPresence extends AppPresence {
  isKeptAwake(): boolean;
  setInForeground(isInForeground: boolean): void;
}

export function createFakeAppPresence(): FakeAppPresence {
  const listeners = new Set<() => void>();
  let isInForeground = true;
  let isKeptAwake = false;

  return {
    isInForeground: () => isInForeground,
    isKeptAwake: () => isKeptAwake,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async setKeepAwake(isEnabled) {
      isKeptAwake = isEnabled;
    },
    setInForeground(value) {
      isInForeground = value;
      listeners.forEach((listener) => listener());
    },
  };
}
