import { expect, test } from 'vitest';
import { createApi, setUpServer } from './backup-fixtures';

const getServer = setUpServer({
  environment: { GOOGLE_CLIENT_ID: '', BACKUP_CLIENT_LIMIT: '3', BACKUP_LINK_CLIENT_LIMIT: '1' },
});

test('lists only the configured providers', async () => {
  expect(await createApi(getServer()).listProviders()).toEqual({ providers: ['github'] });
});

test('refuses a provider that is not configured', async () => {
  await expect(createApi(getServer()).listDriveDirectories('token')).rejects.toMatchObject({
    errorCode: 'provider_not_configured',
  });
});

test('limits the device codes of one client', async () => {
  const api = createApi(getServer());
  await api.requestDeviceCode();

  await expect(api.requestDeviceCode()).rejects.toMatchObject({ errorCode: 'rate_limited' });
});

test('limits the file requests of one client, invalid ones included', async () => {
  const sendWrite = () => getServer().sendRequest('POST', '/v1/backup/files/write', { body: {} });
  for (let index = 0; index < 3; index += 1) await sendWrite();

  expect((await sendWrite()).status).toBe(429);
});
