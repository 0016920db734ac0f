import type { Page } from '@playwright/test';
import { require as requireWithTsx } from 'tsx/cjs/api';
import { ACCOUNT_SECRET_NAME } from '../../apps/mobile/src/features/account/stored-account';
import type { TestServer } from '../support/test-server';
import { test as base, openApp, type OpenAppOptions } from './fixtures';

interface ServerFixtures {
  /** Overrides server settings: `test.use({ serverEnvironment })` at the top of a file. */
  serverEnvironment: Record<string, string>;
  /** A real server with its own database, shared by the tests of one worker. */
  server: TestServer;
}

export const test = base.extend<object, ServerFixtures>({
  serverEnvironment: [{}, { scope: 'worker', option: true }],
  server: [
    async ({ serverEnvironment }, use) => {
      // Playwright's own CommonJS transform cannot load the server's `import.meta`.
      const { startTestServer } = requireWithTsx('../support/test-server.ts', __filename);
      const server = await startTestServer({
        environment: serverEnvironment,
        previewOrigin: process.env.PREVIEW_URL,
      });
      await use(server);
      await server.close();
    },
    { scope: 'worker' },
  ],
});

/** Signs a user in on `server`, then opens the app with that session in its keychain stand-in. */
export async function openSignedInApp(
  page: Page,
  server: TestServer,
  { email, ...options }: OpenAppOptions & { email?: string } = {},
) {
  const session = await server.signIn(email);
  await page.addInitScript(
    ([secretName, secret]) => {
      // Only the first launch is seeded, so that a sign-out survives a reload.
      if (localStorage.getItem('seededSession') === secret) return;
      localStorage.setItem('seededSession', secret);
      // The preview assigns `previewServices` before it renders the app.
      Object.defineProperty(window, 'previewServices', {
        configurable: true,
        set(services) {
          void services.secureStorage.setSecret(secretName, secret);
          Object.defineProperty(window, 'previewServices', { value: services });
        },
      });
    },
    [ACCOUNT_SECRET_NAME, JSON.stringify(session)],
  );
  await openApp(page, { ...options, serverUrl: server.url });
  return session;
}

export { expect } from './fixtures';
