import { beforeEach, expect, test } from 'vitest';
import { createGithubDirectory } from '../support/remote-directory';
import { createTarget, setUpServer } from './backup-fixtures';
import { FILE_NAME } from './phone-data';

const getServer = setUpServer();
let remote;
let target;

beforeEach(async () => {
  remote = createGithubDirectory(getServer().standIns);
  target = await createTarget(getServer(), remote);
  remote.standIn.requests.length = 0;
});

function countWriteRequests() {
  return remote.standIn.requests.filter(({ method }) => method === 'PUT').length;
}

function getWriteError() {
  return target.write(FILE_NAME, 'content').catch((error) => error);
}

test.each([
  ['public', { isPrivate: false }, 'repository_public'],
  ['archived', { isArchived: true }, 'repository_read_only'],
  ['read-only', { canPush: false }, 'repository_read_only'],
])('sends no write to a repository that has become %s', async (_state, fields, errorCode) => {
  Object.assign(remote.repository, fields);

  expect([(await getWriteError()).errorCode, countWriteRequests()]).toEqual([errorCode, 0]);
});

test('checks again that the repository is private before a retry', async () => {
  remote.standIn.interceptRequests({
    ...remote.writeRequest,
    onRequest: () => (remote.repository.isPrivate = false),
    response: { status: 409 },
  });

  expect([(await getWriteError()).errorCode, countWriteRequests()]).toEqual([
    'repository_public',
    1,
  ]);
});

test.each([409, 422])('retries once after status %i', async (status) => {
  remote.standIn.interceptRequests({ ...remote.writeRequest, response: { status } });

  await target.write(FILE_NAME, 'content');

  expect([remote.getFile(FILE_NAME), countWriteRequests()]).toEqual(['content', 2]);
});

test('stops after the retry is also refused', async () => {
  const response = { status: 409, body: { message: 'Repository rule violations found' } };
  remote.standIn.interceptRequests({ ...remote.writeRequest, requestCount: 5, response });

  expect([(await getWriteError()).errorCode, countWriteRequests()]).toEqual(['write_rejected', 2]);
});

test('reports lost access, not a missing file', async () => {
  remote.standIn.account.repositories.delete(`you/${remote.repository.name}`);

  await expect(target.read(FILE_NAME)).rejects.toMatchObject({ errorCode: 'repository_not_found' });
});

test('reports a renamed repository as not found', async () => {
  const urlPattern = new RegExp(remote.repository.name);
  remote.standIn.interceptRequests({ method: 'GET', urlPattern, response: { status: 301 } });

  expect((await getWriteError()).errorCode).toBe('repository_not_found');
});

test('reports a directory that has the name of the file', async () => {
  remote.setFile(`${FILE_NAME}/other.txt`, '');

  await expect(target.read(FILE_NAME)).rejects.toMatchObject({ errorCode: 'path_conflict' });
});

test('waits until the reset time of an exhausted primary rate limit', async () => {
  const resetTime = String(Math.floor(Date.now() / 1000) + 1800);
  const headers = { 'x-ratelimit-remaining': '0', 'x-ratelimit-reset': resetTime };
  remote.standIn.interceptRequests({ ...remote.writeRequest, response: { status: 403, headers } });

  expect((await getWriteError()).retryAfterSeconds).toBeCloseTo(1800, -3);
});

test('waits a minute after a secondary rate limit without headers', async () => {
  const body = { message: 'You have exceeded a secondary rate limit.' };
  remote.standIn.interceptRequests({ ...remote.writeRequest, response: { status: 403, body } });

  expect((await getWriteError()).retryAfterSeconds).toBe(60);
});

test('reports any other status 403 as denied access', async () => {
  remote.standIn.interceptRequests({ ...remote.writeRequest, response: { status: 403 } });

  expect((await getWriteError()).errorCode).toBe('access_denied');
});
