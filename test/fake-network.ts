import type { Network } from '@/lib/network';

export interface FakeNetwork extends Network {
  emitChange(isOnline: boolean): void;
}

export function createFakeNetwork(): FakeNetwork {
  const listeners = new Set<(isOnline: boolean) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitChange: (isOnline) => listeners.forEach((listener) => listener(isOnline)),
  };
}
