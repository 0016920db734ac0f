import type * as z from 'zod';
import type { KeyValueStorage } from './device-services';

interface DeviceValue<Value> {
  /** Returns the default when the key is absent or invalid. */
  read(): Value;
  /** Ignores a storage failure. The store reports full storage at the user's next change. */
  write(value: Value): void;
}

/** A typed key for state that is safe to lose, such as a dismissed notice. Not for user data. */
export function createDeviceValue<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<Value>,
  defaultValue: Value,
): DeviceValue<Value> {
  return {
    read() {
      try {
        return schema.parse(JSON.parse(storage.getString(key) ?? ''));
      } catch {
        return defaultValue;
      }
    },
    write(value) {
      try {
        storage.set(key, JSON.stringify(value));
      } catch {
        // The previous value stays, and a full phone can still chat and back up.
      }
    },
  };
}
