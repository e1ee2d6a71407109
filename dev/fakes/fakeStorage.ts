import type { KeyValueStorage, SecureStorage } from '~/services/storage';

export function createFakeStorage(): KeyValueStorage {
  const valuesByKey = new Map<string, string>();
  return {
    getString: (key) => valuesByKey.get(key),
    set: (key, value) => valuesByKey.set(key, value),
    remove: (key) => valuesByKey.delete(key),
    getAllKeys: () => [...valuesByKey.keys()],
  };
}

export function createFakeSecureStorage(
  storage: KeyValueStorage,
): SecureStorage {
  return {
    getItem: async (key) => storage.getString(key) ?? null,
    setItem: async (key, value) => storage.set(key, value),
    removeItem: async (key) => storage.remove(key),
  };
}

export function clearStorage(storage: KeyValueStorage): void {
  storage.getAllKeys().forEach((key) => storage.remove(key));
}
