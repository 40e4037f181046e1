import type { SecureStorage } from '@/api/device/secure-storage';
import { createOption, describeFault, type Option } from './option';

type KeyValueStorage = Pick<Storage, 'getItem' | 'setItem' | 'removeItem'>;

export interface FakeSecureStorage extends SecureStorage {
  options: { access: Option<'working' | 'throws'> };
}

function createMemoryStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getItem: (key) => values.get(key) ?? null,
    setItem: (key, value) => values.set(key, value),
    removeItem: (key) => values.delete(key),
  };
}

export function createFakeSecureStorage(storage = createMemoryStorage()): FakeSecureStorage {
  const access = createOption('Secure storage', ['working', 'throws']);

  function getStorage(): KeyValueStorage {
    if (access.get() === 'throws') throw new Error(describeFault(access));
    return storage;
  }

  return {
    options: { access },
    getItem: async (key) => getStorage().getItem(key),
    setItem: async (key, value) => getStorage().setItem(key, value),
    deleteItem: async (key) => getStorage().removeItem(key),
  };
}
