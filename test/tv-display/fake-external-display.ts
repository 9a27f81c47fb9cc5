import type { ExternalDisplay, ExternalDisplayEvent } from '@/features/tv-display/external-display';

export interface FakeExternalDisplay extends ExternalDisplay {
  isPresenting(): boolean;
  connect(): void;
  disconnect(): void;
}

/** Behaves as the phones' native module does. */
export function createFakeExternalDisplay(): FakeExternalDisplay {
  const listeners = new Set<(event: ExternalDisplayEvent) => void>();
  let isConnected = false;
  let isPresenting = false;
  return {
    subscribe(listener) {
      listeners.add(listener);
      if (isConnected) listener('connected');
      return () => listeners.delete(listener);
    },
    async present() {
      isPresenting = isConnected;
      return isConnected ? 'presented' : 'noScreen';
    },
    async dismiss() {
      isPresenting = false;
    },
    isPresenting: () => isPresenting,
    connect() {
      isConnected = true;
      listeners.forEach((listener) => listener('connected'));
    },
    disconnect() {
      isConnected = false;
      isPresenting = false;
      listeners.forEach((listener) => listener('disconnected'));
    },
  };
}
