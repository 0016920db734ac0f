import type { KeyValueStorage, SecureStorage } from '@habit/mobile/src/services';

/** Stands in for the keychain. It protects nothing. */
export function createPlainSecureStorage(storage: KeyValueStorage): SecureStorage {
  return {
    getSecret: async (name) => storage.getString(name) ?? null,
    setSecret: async (name, value) => storage.set(name, value),
    removeSecret: async (name) => storage.remove(name),
  };
}
