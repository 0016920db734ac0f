import { beforeEach, expect, test, vi } from 'vitest';
import { createMemoryStorage } from '../../../../dev/stand-ins/memory-storage';
import { createSecureStorage } from './secure-storage';

const keychainItems = vi.hoisted(() => new Map());

vi.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly' },
  getGenericPassword: async ({ service }) => keychainItems.get(service) ?? false,
  setGenericPassword: async (_name, password, { service, accessible }) =>
    keychainItems.set(service, { password, accessible }),
  resetGenericPassword: async ({ service }) => keychainItems.delete(service),
}));

beforeEach(() => keychainItems.clear());

test('keeps secrets with different names apart', async () => {
  const secureStorage = createSecureStorage(createMemoryStorage());

  await secureStorage.setSecret('session', 'first');
  await secureStorage.setSecret('github', 'second');

  expect(await secureStorage.getSecret('session')).toBe('first');
});

test('restricts a secret to this device', async () => {
  await createSecureStorage(createMemoryStorage()).setSecret('session', 'token');

  expect([...keychainItems.values()]).toMatchObject([{ accessible: 'thisDeviceOnly' }]);
});

test('erases a secret that outlived an uninstall', async () => {
  await createSecureStorage(createMemoryStorage()).setSecret('session', 'token');

  const secret = await createSecureStorage(createMemoryStorage()).getSecret('session');

  expect(secret).toBeNull();
  expect(keychainItems.size).toBe(0);
});
