import { serializeBackup } from '@habit/core';
import { buildRecord, buildUserData } from '../../../test/support/builders';
import { createFakeServices } from './fake-services';
import { advanceTime, renderApp } from './render-app';

const TOKENS = { accessToken: 'access', refreshToken: null };
export const HABITS_REPOSITORY = { owner: 'you', name: 'habits' };
export const LOCATION = {
  provider: 'github',
  repository: HABITS_REPOSITORY,
  directory: 'habit-board',
};
const WALK_DATA = buildUserData([buildRecord({ createdAt: '2027-01-13' })]);
export const SWIM_BACKUP = serializeBackup(
  buildUserData([buildRecord({ name: 'Swim', createdAt: '2027-01-12', days: 'd' })]),
);

export function buildRepositoryPage(repositories, nextPage = null) {
  return { repositories, nextPage, installationUrl: 'https://github.test/install' };
}

export function buildRemoteBackup(content) {
  return {
    '/files/version': { version: 'theirs' },
    '/files/read': { file: { content, version: 'theirs' } },
  };
}

/** `responses` holds the body for each path. One with `errorCode` is sent as a failure. */
export async function openBackups({
  isLinked = true,
  data = WALK_DATA,
  responses = {},
  url = '/backups',
} = {}) {
  const bodiesByPath = {
    '/providers': { providers: ['github', 'drive'] },
    '/github/device-codes': {
      deviceCode: 'device',
      userCode: 'WDJB-MJHT',
      verificationUrl: 'https://github.test/login/device',
      expiresInSeconds: 900,
      intervalSeconds: 5,
    },
    '/github/tokens': { status: 'authorized', tokens: TOKENS },
    '/github/repositories?page=1': buildRepositoryPage([HABITS_REPOSITORY]),
    '/files/version': { version: null },
    '/files/read': { file: null },
    '/files/write': { version: 'ours', url: 'https://github.test/file' },
    ...responses,
  };
  const writes = [];
  const services = createFakeServices();
  services.server.fetch.mockImplementation(async (requestUrl, init) => {
    const path = requestUrl.split('/v1/backup')[1];
    if (path === '/files/write') writes.push(JSON.parse(init.body));
    const body = bodiesByPath[path];
    const ok = body.errorCode === undefined;
    const text = async () => JSON.stringify({ message: '', ...body });
    return { ok, status: ok ? 200 : 400, headers: new Map(), text };
  });
  if (isLinked) {
    services.deviceStorage.set(
      'backup',
      JSON.stringify({ location: LOCATION, isAutomatic: false }),
    );
    await services.secureStorage.setSecret('github-tokens', JSON.stringify(TOKENS));
  }
  const app = await renderApp({ url, data, services });
  await advanceTime(1);
  return { ...app, writes, bodiesByPath };
}
