import { writeStoredAccount } from '../src/features/account/stored-account';
import { createFakeServices } from './fake-services';

export const SESSION = {
  sessionToken: 'session-token',
  user: { id: 'user-id', email: 'you@example.com' },
};

/** Returns fake services whose keychain holds `SESSION`. Pass them to `renderApp`. */
export async function createSignedInServices(options?: Parameters<typeof createFakeServices>[0]) {
  const services = createFakeServices(options);
  await writeStoredAccount(services.secureStorage, SESSION);
  return services;
}
