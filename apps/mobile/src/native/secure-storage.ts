import * as Keychain from 'react-native-keychain';
import type { KeyValueStorage, SecureStorage } from '../services';

const getService = (name: string) => `habit-board.${name}`;
const getMarkerKey = (name: string) => `hasSecret/${name}`;

/**
 * Keeps each secret in its own keychain service. iOS keeps keychain items after an uninstall, so a
 * secret counts only while its marker is in `deviceStorage`, which an uninstall removes.
 */
export function createSecureStorage(deviceStorage: KeyValueStorage): SecureStorage {
  async function removeSecret(name: string): Promise<void> {
    deviceStorage.remove(getMarkerKey(name));
    await Keychain.resetGenericPassword({ service: getService(name) });
  }

  return {
    removeSecret,
    async getSecret(name) {
      if (deviceStorage.getString(getMarkerKey(name)) === undefined) {
        await removeSecret(name);
        return null;
      }
      const credentials = await Keychain.getGenericPassword({ service: getService(name) });
      return credentials === false ? null : credentials.password;
    },
    async setSecret(name, value) {
      const result = await Keychain.setGenericPassword(name, value, {
        service: getService(name),
        accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      });
      if (result === false) throw new Error(`the keychain refused to store secret "${name}"`);
      deviceStorage.set(getMarkerKey(name), 'true');
    },
  };
}
