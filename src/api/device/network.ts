import { addNetworkStateListener } from 'expo-network';

export interface Network {
  /** Calls `listener` when the phone gains or loses its connection. Returns the function that unsubscribes. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

export const expoNetwork: Network = {
  subscribe(listener) {
    let wasConnected: boolean | undefined;
    const subscription = addNetworkStateListener((state) => {
      const isConnected = state.isConnected !== false;
      // The module also emits when a connection only changes its type or capabilities.
      if (isConnected !== wasConnected) listener(isConnected);
      wasConnected = isConnected;
    });
    return () => subscription.remove();
  },
};
