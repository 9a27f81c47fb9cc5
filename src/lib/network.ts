import { addNetworkStateListener } from 'expo-network';

export interface Network {
  /** Calls `listener` when the device gains or loses its connection. Returns the unsubscriber. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export const deviceNetwork: Network = {
  subscribe(listener) {
    const subscription = addNetworkStateListener((state) => listener(state.isConnected === true));
    return () => subscription.remove();
  },
};
