import { serializeBackup } from '@habit/core';
import { act, screen } from '@testing-library/react-native';
import { buildRecord, buildUserData } from '../../../../../test/support/builders';
import { createFakeServices } from '../../../test/fake-services';
import { advanceTime, press, renderApp, resumeApp, typeText } from '../../../test/render-app';

const TOKENS = { accessToken: 'access', refreshToken: null };
const HABITS_REPOSITORY = { owner: 'you', name: 'habits' };
const LOCATION = { provider: 'github', repository: HABITS_REPOSITORY, directory: 'habit-board' };
const WALK_DATA = buildUserData([buildRecord({ createdAt: '2027-01-13' })]);
const SWIM_BACKUP = serializeBackup(
  buildUserData([buildRecord({ name: 'Swim', createdAt: '2027-01-12', days: 'd' })]),
);

function buildRepositoryPage(repositories, nextPage = null) {
  return { repositories, nextPage, installationUrl: 'https://github.test/install' };
}

function buildRemoteBackup(content) {
  return {
    '/files/version': { version: 'theirs' },
    '/files/read': { file: { content, version: 'theirs' } },
  };
}

/** `responses` holds the body for each path. One with `errorCode` is sent as a failure. */
async function openBackups({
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

async function approveGithub() {
  await press(/^GitHub/);
  await advanceTime(5000);
  await advanceTime(1);
}

describe('linking', () => {
  test('shows a provider that the server lacks as unavailable', async () => {
    await openBackups({ isLinked: false, responses: { '/providers': { providers: ['github'] } } });

    expect(screen.getByText('Unavailable')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Google Drive/ })).toBeNull();
  });

  test('copies the code and opens GitHub', async () => {
    const { services } = await openBackups({ isLinked: false });
    await press(/^GitHub/);

    await press('Copy code and open GitHub');

    expect(services.system.copyText).toHaveBeenCalledWith('WDJB-MJHT');
    expect(services.system.openUrl).toHaveBeenCalledWith('https://github.test/login/device');
  });

  test('opens GitHub even when the code cannot be copied', async () => {
    const { services } = await openBackups({ isLinked: false });
    await press(/^GitHub/);
    services.system.copyText.mockRejectedValueOnce(new Error('clipboard unavailable'));

    await press('Copy code and open GitHub');

    expect(services.system.openUrl).toHaveBeenCalledWith('https://github.test/login/device');
  });

  test('offers a new code after the first expires', async () => {
    const responses = { '/github/tokens': { errorCode: 'authorization_expired' } };
    await openBackups({ isLinked: false, responses });
    await approveGithub();

    await press('Try again');

    expect(screen.getByText('WDJB-MJHT')).toBeOnTheScreen();
  });

  test('shows the next page of repositories on request', async () => {
    const responses = {
      '/github/repositories?page=1': buildRepositoryPage([HABITS_REPOSITORY], 2),
      '/github/repositories?page=2': buildRepositoryPage([{ owner: 'you', name: 'notes' }]),
    };
    await openBackups({ isLinked: false, responses });
    await approveGithub();

    await press('Show more');

    expect(await screen.findByText('you/notes')).toBeOnTheScreen();
  });

  test('lists a repository that was added in the browser', async () => {
    const responses = { '/github/repositories?page=1': buildRepositoryPage([]) };
    const { services, bodiesByPath } = await openBackups({ isLinked: false, responses });
    await approveGithub();
    bodiesByPath['/github/repositories?page=1'] = buildRepositoryPage([HABITS_REPOSITORY]);

    await resumeApp(services);

    expect(await screen.findByText('you/habits')).toBeOnTheScreen();
  });

  test('backs up to the chosen folder at once', async () => {
    const { writes } = await openBackups({ isLinked: false });
    await approveGithub();
    await press('you/habits');
    await typeText('Folder name', ' backups/habits ');

    await press('Use this folder');

    expect(writes).toMatchObject([{ location: { ...LOCATION, directory: 'backups/habits' } }]);
  });

  test('refuses a folder outside the repository', async () => {
    await openBackups();
    await press(/^Folder/);
    await typeText('Folder name', '../other');

    await press('Use this folder');

    expect(screen.getByText(/^Use a name like/)).toBeOnTheScreen();
  });

  test('removes the tokens of an abandoned link at the next launch', async () => {
    const app = await openBackups({ isLinked: false });
    await approveGithub();

    await app.restart();

    expect(await app.services.secureStorage.getSecret('github-tokens')).toBeNull();
  });

  test('returns to the provider list after unlinking', async () => {
    await openBackups();

    await press('Unlink GitHub');
    await press('Unlink');

    expect(screen.getByText('Keep your record safe')).toBeOnTheScreen();
  });
});

describe('backing up', () => {
  test('shows the time of the last backup in Settings', async () => {
    const app = await openBackups();
    await press('Back up now');
    app.services.clock.setTime('2027-01-13T11:50:00Z');

    await app.restart('/settings');

    expect(screen.getByText('GitHub · 2 h ago')).toBeOnTheScreen();
  });

  test('queues a backup while offline', async () => {
    const { services } = await openBackups();
    act(() => services.network.emit(false));

    await press('Back up now');

    expect(screen.getByText('Will retry when online')).toBeOnTheScreen();
  });

  test('offers to link again after the token is rejected', async () => {
    const responses = { '/files/version': { errorCode: 'token_rejected' } };
    const app = await openBackups({ responses });
    await press('Back up now');

    await press('Link again');

    expect(app.getPathname()).toBe('/backups/github');
  });

  test('says when an automatic backup needs the user', async () => {
    const app = await openBackups({ responses: buildRemoteBackup(SWIM_BACKUP), url: '/' });
    app.services.deviceStorage.set('backup', JSON.stringify({ location: LOCATION }));

    await app.restart();
    await advanceTime(5000);

    expect(screen.getByText('Your backup needs attention')).toBeOnTheScreen();
  });
});

describe('restoring', () => {
  /** Opens Backups from Settings and presses Restore. `finishDownload` delivers the backup. */
  async function startDownload() {
    const app = await openBackups({ url: '/settings', responses: buildRemoteBackup(SWIM_BACKUP) });
    const { fetch } = app.services.server;
    const respond = fetch.getMockImplementation();
    let resumeRequest;
    await press(/^Backups/);
    fetch.mockImplementationOnce(async (...request) => {
      await new Promise((resolve) => (resumeRequest = resolve));
      return respond(...request);
    });
    await press('Restore');

    async function finishDownload() {
      resumeRequest();
      await advanceTime(1);
    }
    return { ...app, finishDownload };
  }

  test('opens the preview when the download finishes', async () => {
    const { getPathname, finishDownload } = await startDownload();

    await finishDownload();

    expect(getPathname()).toBe('/sheets/restore');
  });

  test('opens no preview after the user has left the screen', async () => {
    const { getPathname, finishDownload } = await startDownload();
    await press('Back');

    await finishDownload();

    expect(getPathname()).toBe('/settings');
  });
});

describe('a backup from another phone', () => {
  async function openConflict(content = SWIM_BACKUP) {
    const app = await openBackups({ responses: buildRemoteBackup(content) });
    await press('Back up now');
    return app;
  }

  test('stays untouched after Not now', async () => {
    const { writes } = await openConflict();

    await press('Not now');

    expect(screen.getByText('Backups are paused')).toBeOnTheScreen();
    expect(writes).toEqual([]);
  });

  test('is replaced after a confirmation', async () => {
    const { writes } = await openConflict();

    await press(/^Replace it/);
    await press('Replace backup');

    expect(writes).toMatchObject([{ fileName: 'backup.json', expectedVersion: 'theirs' }]);
  });

  test('is restored through the preview', async () => {
    const { readStoredData } = await openConflict();

    await press(/^Restore it/);
    await press('Replace');

    expect(readStoredData().records.map(({ habit }) => habit.name)).toEqual(['Swim']);
  });

  test('no longer pauses backups once restored', async () => {
    const app = await openConflict();
    await press(/^Restore it/);
    await press('Replace');

    await app.restart('/backups');
    await press('Back up now');

    expect(app.writes).toMatchObject([{ expectedVersion: 'theirs' }]);
  });

  test('cannot be restored when it is unreadable', async () => {
    await openConflict('not JSON');

    expect(screen.getByText('Backup file unreadable')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Restore it/ })).toBeNull();
  });
});
