import type { DeviceValue } from '../../services/device-value';

/** Writes `value`, ignoring a storage failure. For writes that the user did not ask for. */
export function writeIfPossible<Value>(deviceValue: DeviceValue<Value>, value: Value): void {
  try {
    deviceValue.write(value);
  } catch {
    // The store reports full storage at the user's next change.
  }
}
