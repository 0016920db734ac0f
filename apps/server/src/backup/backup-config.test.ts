import { expect, test } from 'vitest';
import { readBackupConfig } from './backup-config';

test('disables a provider that has no client ID', () => {
  const config = readBackupConfig({ GITHUB_API_URL: 'http://127.0.0.1:1' });

  expect(config).toMatchObject({ github: null, drive: null });
});

test('names the settings that a provider with a client ID lacks', () => {
  expect(() => readBackupConfig({ GOOGLE_CLIENT_ID: 'client' })).toThrow(
    /GOOGLE_CLIENT_SECRET: is required[^]*GOOGLE_API_URL: is required/,
  );
});

test('removes the trailing slash of a base URL', () => {
  const config = readBackupConfig({
    GITHUB_CLIENT_ID: 'client',
    GITHUB_APP_SLUG: 'app',
    GITHUB_WEB_URL: 'http://127.0.0.1:1/',
    GITHUB_API_URL: 'http://127.0.0.1:1/api/v3/',
  });

  expect(config.github?.apiUrl).toBe('http://127.0.0.1:1/api/v3');
});
