import { BACKUP_PROVIDERS, MAX_FILE_BYTES } from '@habit/core';
import { beforeEach, describe, expect, test } from 'vitest';
import { CREATE_REMOTE_DIRECTORY } from '../support/remote-directory';
import { createTarget, setUpServer } from './backup-fixtures';
import { FILE_NAME } from './phone-data';

const getServer = setUpServer();

describe.each(BACKUP_PROVIDERS)('the %s target', (provider) => {
  let remote;
  let target;

  beforeEach(async () => {
    remote = CREATE_REMOTE_DIRECTORY[provider](getServer().standIns);
    target = await createTarget(getServer(), remote);
  });

  test('reads null for a missing file', async () => {
    expect(await target.read(FILE_NAME)).toBeNull();
  });

  test.each([
    ['an empty file', ''],
    ['Unicode and line breaks', '\uFEFF散歩 🚶\r\n--\r\n\r\n"é"\n'],
    ['a file over 1 MB', 'é'.repeat(600_000)],
    ['a file over 5 MB', 'é'.repeat(3_000_000)],
  ])('reads back %s', async (_description, content) => {
    const { version } = await target.write(FILE_NAME, content);

    const file = await target.read(FILE_NAME);

    expect([file.version, file.content === content]).toEqual([version, true]);
  });

  test('reads the version of the last write', async () => {
    const { version } = await target.write(FILE_NAME, 'first');

    expect(await target.readVersion(FILE_NAME)).toBe(version);
  });

  test.each([
    ['small', 6],
    ['large', 6_000_000],
  ])('updates a %s file without duplicating it', async (_description, length) => {
    const { version } = await target.write(FILE_NAME, 'first');

    await target.write(FILE_NAME, 'x'.repeat(length), version);

    expect([remote.listFileNames(), remote.getFile(FILE_NAME).length]).toEqual([
      [FILE_NAME],
      length,
    ]);
  });

  test('returns a URL that shows the file', async () => {
    const { url } = await target.write('report.md', '# Report');

    expect(await (await fetch(url)).text()).toBe('# Report');
  });

  test('treats the directory name as text', async () => {
    remote = CREATE_REMOTE_DIRECTORY[provider](getServer().standIns, "Été's #1? 100% & more");
    target = await createTarget(getServer(), remote);

    await target.write(FILE_NAME, 'first');

    expect((await target.read(FILE_NAME)).content).toBe(remote.getFile(FILE_NAME));
  });

  test('refuses to create over an existing file', async () => {
    remote.setFile(FILE_NAME, 'theirs');

    const error = await target.write(FILE_NAME, 'ours').catch((reason) => reason);

    expect([error.errorCode, remote.getFile(FILE_NAME)]).toEqual(['version_conflict', 'theirs']);
  });

  test('refuses to replace a version other than the expected one', async () => {
    const { version } = await target.write(FILE_NAME, 'first');
    remote.setFile(FILE_NAME, 'theirs');

    const error = await target.write(FILE_NAME, 'ours', version).catch((reason) => reason);

    expect([error.errorCode, remote.getFile(FILE_NAME)]).toEqual(['version_conflict', 'theirs']);
  });

  test('refuses to write a file over the size limit', async () => {
    await expect(target.write(FILE_NAME, 'x'.repeat(MAX_FILE_BYTES + 1))).rejects.toMatchObject({
      errorCode: 'file_too_large',
    });
  });

  test('refuses to read a file over the size limit', async () => {
    remote.setFile(FILE_NAME, 'x'.repeat(MAX_FILE_BYTES + 1));

    const error = await target.read(FILE_NAME).catch((reason) => reason);
    remote.setFile(FILE_NAME, '');

    expect(error.errorCode).toBe('file_too_large');
  });

  test('refuses a path outside the directory', async () => {
    await expect(target.write('../backup.json', 'x')).rejects.toMatchObject({ statusCode: 400 });
  });

  test('refreshes an expired token, each time it expires', async () => {
    remote.standIn.account.expireAccessTokens();
    const { version } = await target.write(FILE_NAME, 'first');
    remote.standIn.account.expireAccessTokens();

    expect(await target.readVersion(FILE_NAME)).toBe(version);
  });

  test('shares one refresh between concurrent calls', async () => {
    remote.standIn.account.expireAccessTokens();
    remote.standIn.requests.length = 0;

    await Promise.all([target.read('a.json'), target.read('b.json'), target.read('c.json')]);

    expect(remote.standIn.requests.filter(({ url }) => /token$/.test(url))).toHaveLength(1);
  });

  test('rejects the token when a refresh does not cure it', async () => {
    remote.standIn.account.revokeTokens();

    await expect(target.read(FILE_NAME)).rejects.toMatchObject({ errorCode: 'token_rejected' });
  });

  test.each([
    ['status 503', { status: 503 }],
    ['a dropped connection', 'disconnect'],
    ['an unexpected body', { status: 200, body: '<html>' }],
  ])('reports %s as unreachable, not as a missing file', async (_description, response) => {
    remote.standIn.interceptRequests({ ...remote.readRequest, response });

    await expect(target.read(FILE_NAME)).rejects.toMatchObject({
      errorCode: 'provider_unreachable',
    });
  });

  test('passes on the wait of a rate limit', async () => {
    const response = { status: 429, headers: { 'retry-after': '120' } };
    remote.standIn.interceptRequests({ ...remote.readRequest, response });

    await expect(target.read(FILE_NAME)).rejects.toMatchObject({
      errorCode: 'provider_rate_limited',
      retryAfterSeconds: 120,
    });
  });

  test('follows no redirect', async () => {
    const response = { status: 302, headers: { location: `${remote.standIn.url}/redirected` } };
    remote.standIn.interceptRequests({ ...remote.readRequest, response });

    await target.read(FILE_NAME).catch(() => null);

    expect(remote.standIn.requests.map(({ url }) => url)).not.toContain('/redirected');
  });

  test('leaves no token, path or content in the database or the logs', async () => {
    const { account } = remote.standIn;
    const { version } = await target.write(FILE_NAME, 'private-content');
    account.expireAccessTokens();
    await target.read(FILE_NAME);
    remote.standIn.interceptRequests({ ...remote.writeRequest, response: 'disconnect' });
    await target.write(FILE_NAME, 'private-content', version).catch(() => null);

    const serverText = getServer().getLogText() + (await getServer().dumpDatabase());

    const secrets = [
      ...account.accessTokens,
      ...account.refreshTokens.keys(),
      remote.location.directory,
      'private-content',
      btoa('private-content'),
    ];
    expect(serverText).toContain('provider_unreachable');
    expect(secrets.filter((secret) => serverText.includes(secret))).toEqual([]);
  });
});
