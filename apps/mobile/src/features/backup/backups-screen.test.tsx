import { act, screen } from '@testing-library/react-native';
import {
  buildRemoteBackup,
  LOCATION,
  openBackups,
  SWIM_BACKUP,
} from '../../../test/backup-screen-steps';
import { advanceTime, press } from '../../../test/render-app';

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
