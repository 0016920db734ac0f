import { createMMKV } from 'react-native-mmkv';
import type { KeyValueStorage } from '../services';

/** Opens the MMKV file `id`. Without the recovery strategy, a failed checksum discards the file. */
export function openStorage(id: string): KeyValueStorage {
  const mmkv = createMMKV({ id, recoveryStrategy: 'recover-on-error' });
  return {
    getString: (key) => mmkv.getString(key),
    getAllKeys: () => mmkv.getAllKeys(),
    set: (key, value) => mmkv.set(key, value),
    remove(key) {
      // MMKV returns false both for an absent key and for a failure.
      if (!mmkv.remove(key) && mmkv.contains(key)) throw new Error(`failed to remove key "${key}"`);
    },
  };
}
