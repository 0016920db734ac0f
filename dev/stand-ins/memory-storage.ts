import type { KeyValueStorage } from '@habit/mobile/src/services';

export interface MemoryStorage extends KeyValueStorage {
  values: Map<string, string>;
  /** The keys of every successful `set` and `remove`, in order. */
  writtenKeys: string[];
  /** How many more writes succeed before each one throws. */
  remainingWriteCount: number;
}

export function createMemoryStorage(): MemoryStorage {
  function recordWrite(key: string) {
    if (storage.remainingWriteCount <= 0) throw new Error(`injected write failure at key "${key}"`);
    storage.remainingWriteCount -= 1;
    storage.writtenKeys.push(key);
  }
  const storage: MemoryStorage = {
    values: new Map(),
    writtenKeys: [],
    remainingWriteCount: Infinity,
    getString: (key) => storage.values.get(key),
    getAllKeys: () => [...storage.values.keys()],
    set(key, value) {
      recordWrite(key);
      storage.values.set(key, value);
    },
    remove(key) {
      recordWrite(key);
      storage.values.delete(key);
    },
  };
  return storage;
}
