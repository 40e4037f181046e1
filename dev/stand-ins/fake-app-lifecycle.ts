import type { AppStateStatus } from 'react-native';
import type { AppLifecycle } from '@/api/device/app-lifecycle';

export interface FakeAppLifecycle extends AppLifecycle {
  emitState(state: AppStateStatus): void;
}

export function createFakeAppLifecycle(): FakeAppLifecycle {
  const listeners = new Set<(state: AppStateStatus) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitState: (state) => listeners.forEach((listener) => listener(state)),
  };
}
