import { AppState, type AppStateStatus } from 'react-native';

export interface AppLifecycle {
  /** Returns the function that unsubscribes. */
  subscribe(listener: (state: AppStateStatus) => void): () => void;
}

export const deviceAppLifecycle: AppLifecycle = {
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
  },
};
