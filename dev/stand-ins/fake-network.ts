import type { Network } from '@/api/device/network';
import { createOption, describeFault, type Option } from './option';

export interface FakeNetwork extends Network {
  options: { connection: Option<'online' | 'offline'> };
  isOnline(): boolean;
  /** Throws as `fetch` does without a connection. */
  assertOnline(): void;
}

/** The catalog, download and video stand-ins all follow its `connection` option. */
export function createFakeNetwork(): FakeNetwork {
  const connection = createOption('Connection', ['online', 'offline']);
  const isOnline = (): boolean => connection.get() === 'online';
  return {
    options: { connection },
    isOnline,
    assertOnline() {
      if (!isOnline()) throw new TypeError(describeFault(connection));
    },
    subscribe: (listener) => connection.store.subscribe(() => listener(isOnline())),
  };
}
