import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { createDriveErrorBody } from '../../dev/stand-ins/google/drive-responses';
import { createDriveDirectory } from '../support/remote-directory';
import { createApi, createTarget, setUpServer } from './backup-fixtures';
import { FILE_NAME } from './phone-data';

const getServer = setUpServer();
let remote;
let account;
let target;

beforeEach(async () => {
  remote = createDriveDirectory(getServer().standIns);
  account = remote.standIn.account;
  account.files.clear();
  target = await createTarget(getServer(), remote);
});

test('creates the directory once for several files', async () => {
  await target.write(FILE_NAME, 'backup');
  await target.write('report.md', 'report');

  expect(remote.listFileNames()).toEqual([FILE_NAME, 'report.md']);
});

test('creates no directory for a read', async () => {
  await target.read(FILE_NAME);

  expect(account.files.size).toBe(0);
});

test('ignores a trashed file', async () => {
  remote.setFile(FILE_NAME, 'old');
  remote.findFile(FILE_NAME).isTrashed = true;

  expect(await target.read(FILE_NAME)).toBeNull();
});

test('writes to a new directory when the old one is trashed', async () => {
  remote.setFile(FILE_NAME, 'old');
  remote.findDirectory().isTrashed = true;

  await target.write(FILE_NAME, 'new');

  expect(remote.getFile(FILE_NAME)).toBe('new');
});

test('reads the newest of two files with one name', async () => {
  remote.setFile(FILE_NAME, 'older');
  const parentId = remote.findDirectory().id;
  account.addFile({ name: FILE_NAME, parentId, content: Buffer.from('newer') });

  expect((await target.read(FILE_NAME)).content).toBe('newer');
});

test('finds a directory whose name has a backslash and a quote', async () => {
  remote = createDriveDirectory(getServer().standIns, "a\\' and b");
  remote.setFile(FILE_NAME, 'content');
  target = await createTarget(getServer(), remote);

  expect((await target.read(FILE_NAME)).content).toBe('content');
});

test('lists the directories of every page', async () => {
  account.maxPageSize = 1;
  for (const name of ['One', 'Two', 'Three']) {
    createDriveDirectory(getServer().standIns, name).setFile(FILE_NAME, '');
  }

  const result = await createApi(getServer()).listDriveDirectories(account.issueAccessToken());

  expect(result.directories).toEqual(['One', 'Two', 'Three']);
});

test('keeps the previous content when the storage is full', async () => {
  const { version } = await target.write(FILE_NAME, 'first');
  const { storageLimitBytes } = account;
  onTestFinished(() => Object.assign(account, { storageLimitBytes }));
  account.storageLimitBytes = 5;

  const error = await target.write(FILE_NAME, 'second', version).catch((reason) => reason);

  expect([error.errorCode, remote.getFile(FILE_NAME)]).toEqual(['storage_full', 'first']);
});

test.each([
  ['userRateLimitExceeded', 'provider_rate_limited'],
  ['appNotAuthorizedToFile', 'access_denied'],
  ['accessNotConfigured', 'provider_misconfigured'],
])('reports status 403 with the reason %s as %s', async (reason, errorCode) => {
  const response = { status: 403, body: createDriveErrorBody(403, reason) };
  remote.standIn.interceptRequests({ ...remote.readRequest, response });

  await expect(target.read(FILE_NAME)).rejects.toMatchObject({ errorCode });
});
