import { MAX_FILE_BYTES, serializeBackup } from '@habit/core';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { buildRecord, buildUserData } from '../../../../../test/support/builders';
import { getSharedFile, pickBackupFile } from '../../../test/backup-file-steps';
import { advanceTime, press, renderApp } from '../../../test/render-app';

// The fake clock says Wednesday 13 January 2027.
const PHONE_DATA = buildUserData([
  buildRecord({ name: 'Walk', createdAt: '2027-01-11', days: 'ddd' }),
  buildRecord({ name: 'Read', createdAt: '2027-01-12', days: 'r' }),
]);
const BACKUP_DATA = buildUserData([
  buildRecord({ name: 'Swim', createdAt: '2027-01-12', days: 'd' }),
]);
const BACKUP_TEXT = serializeBackup(BACKUP_DATA);

function renderSettings(options = {}) {
  return renderApp({ url: '/settings', data: PHONE_DATA, ...options });
}

async function restoreBackup(app, text = BACKUP_TEXT) {
  await pickBackupFile(app.services, text);
  await press('Replace');
}

describe('export', () => {
  async function exportFile(rowName, options = {}) {
    const { services } = await renderSettings(options);
    await press('Export JSON or CSV');
    await press(new RegExp(`^${rowName},`));
    return getSharedFile(services);
  }

  test('Export JSON shares a file with both habits and their marks', async () => {
    const { habits, marks } = JSON.parse((await exportFile('Export JSON')).content);

    expect(habits).toMatchObject([{ name: 'Walk' }, { name: 'Read' }]);
    expect(marks.map(({ habitId }) => habitId)).toEqual(['walk', 'walk', 'walk', 'read']);
  });

  test.each(['Export JSON', 'Export CSV'])('%s holds old and archived marks', async (rowName) => {
    const data = buildUserData([
      buildRecord({ name: 'Walk', createdAt: '2019-03-01', days: '.d' }),
      buildRecord({ name: 'Read', createdAt: '2026-06-01', days: '.d', archivedAt: '2026-07-01' }),
    ]);

    const { content } = await exportFile(rowName, { data });

    expect(content).toContain('2019-03-02');
    expect(content).toContain('2026-06-02');
  });

  test('the file is dated 1 June at 01:00 on 2 June when the day starts at 03:00', async () => {
    const data = buildUserData([], { dayStartHour: 3 });

    const file = await exportFile('Export CSV', {
      data,
      now: '2026-06-02T01:00:00Z',
      timeZone: 'UTC',
    });

    expect(file.name).toBe('habit-board-2026-06-01.csv');
  });

  test('a failure to share is shown', async () => {
    const { services } = await renderApp({ url: '/sheets/export' });
    services.files.shareFile.mockRejectedValueOnce(new Error('injected failure'));

    await press(/^Export JSON,/);

    expect(screen.getByText('The file couldn’t be shared')).toBeOnTheScreen();
  });
});

describe('restore', () => {
  test('the preview shows both sides', async () => {
    const { services } = await renderSettings();

    await pickBackupFile(services, BACKUP_TEXT);

    expect(
      screen.getByLabelText('On this phone: 2 habits, 4 marks. Last mark today'),
    ).toBeOnTheScreen();
    expect(
      screen.getByLabelText('In the backup: 1 habit, 1 mark. Last mark yesterday'),
    ).toBeOnTheScreen();
  });

  test('Cancel changes nothing', async () => {
    const app = await renderSettings();
    await pickBackupFile(app.services, BACKUP_TEXT);

    await press('Cancel');

    expect(app.readStoredData()).toEqual(PHONE_DATA);
  });

  test('Replace stores the backup and shows the Board', async () => {
    const app = await renderSettings();

    await restoreBackup(app);

    expect(app.readStoredData()).toEqual(BACKUP_DATA);
    expect(app.getPathname()).toBe('/');
  });

  test('the empty Board leads to a restore', async () => {
    const app = await renderApp();
    await press('Restore or import');

    await pickBackupFile(app.services, BACKUP_TEXT);
    await press('Restore');

    expect(screen.getByLabelText('Swim, Tuesday 12 January, done')).toBeOnTheScreen();
  });

  test('a phone without habits goes from Settings to the restored Board', async () => {
    const app = await renderApp({ url: '/settings' });
    await pickBackupFile(app.services, BACKUP_TEXT);

    await press('Restore');

    expect(app.getPathname()).toBe('/');
  });

  test('a double tap on Replace keeps the earlier data for undo', async () => {
    const app = await renderSettings();
    await pickBackupFile(app.services, BACKUP_TEXT);
    const replaceButton = screen.getByRole('button', { name: 'Replace' });

    act(() => {
      fireEvent.press(replaceButton);
      fireEvent.press(replaceButton);
    });
    await advanceTime();
    await press('Undo');

    expect(app.readStoredData()).toEqual(PHONE_DATA);
  });

  test('a failed write keeps the preview open and reports it', async () => {
    const app = await renderSettings();
    app.services.dataStorage.remainingWriteCount = 0;

    await restoreBackup(app);

    expect(screen.getByText(/That change wasn’t saved/)).toBeOnTheScreen();
    expect(app.getPathname()).toBe('/sheets/restore');
  });

  test('the reminder moves to the time in the backup', async () => {
    const buildData = (reminderTime) =>
      buildUserData(PHONE_DATA.records, { reminderOn: true, reminderTime });
    const app = await renderSettings({ data: buildData('20:00') });

    await restoreBackup(app, serializeBackup(buildData('07:30')));

    expect(app.services.reminders.scheduledTime).toBe('07:30');
  });

  test('a backup with the reminder on requests the missing permission', async () => {
    const app = await renderSettings();

    await restoreBackup(app, serializeBackup(buildUserData([], { reminderOn: true })));

    expect(app.services.reminders.requestCount).toBe(1);
  });

  test('the preview says that an existing spare copy is replaced', async () => {
    const app = await renderSettings();
    await restoreBackup(app);
    await app.restart('/settings');

    await pickBackupFile(app.services, BACKUP_TEXT);

    expect(screen.getByText(/It replaces the spare copy from today/)).toBeOnTheScreen();
  });
});

describe('a bad file', () => {
  test.each([
    ['truncated', BACKUP_TEXT.slice(0, 80), 'Backup file unreadable', /cut short/],
    ['foreign', '{"name":"other"}', 'Backup file unreadable', /isn’t a backup from this app/],
    ['newer', '{"schemaVersion":99}', 'Update the app to open this backup', /newer version/],
  ])(
    'that is %s is refused with the cause, and changes nothing',
    async (_kind, text, title, cause) => {
      const app = await renderSettings();

      await pickBackupFile(app.services, text);

      expect(screen.getByText(title)).toBeOnTheScreen();
      expect(screen.getByText(cause)).toBeOnTheScreen();
      expect(app.readStoredData()).toEqual(PHONE_DATA);
    },
  );

  test('that is oversized is refused without being read', async () => {
    const { services } = await renderSettings();

    const file = await pickBackupFile(services, '', { byteCount: MAX_FILE_BYTES + 1 });

    expect(screen.getByText('File too large')).toBeOnTheScreen();
    expect(file.readBytes).not.toHaveBeenCalled();
  });

  test('that cannot be read says what to do', async () => {
    const { services } = await renderSettings();

    await pickBackupFile(services, '', { readBytes: () => Promise.reject(new Error('offline')) });

    expect(screen.getByText(/download it first/)).toBeOnTheScreen();
  });
});

describe('undo after a restart', () => {
  async function openUndoSheet() {
    const firstLaunch = await renderSettings();
    await restoreBackup(firstLaunch);
    const app = await firstLaunch.restart('/settings');
    await press(/^Undo restore,/);
    return app;
  }

  test('says what it brings back', async () => {
    await openUndoSheet();

    expect(screen.getByLabelText(/^In the spare copy: 2 habits, 4 marks/)).toBeOnTheScreen();
  });

  test('brings back the earlier data', async () => {
    const app = await openUndoSheet();

    await press('Undo restore');

    expect(app.readStoredData()).toEqual(PHONE_DATA);
  });

  test('can itself be reversed', async () => {
    const app = await openUndoSheet();
    await press('Undo restore');

    await press(/^Switch back,/);
    await press('Switch back');

    expect(app.readStoredData()).toEqual(BACKUP_DATA);
  });

  test('discarding the spare copy removes the undo and keeps the restored data', async () => {
    const app = await openUndoSheet();

    await press('Discard spare copy');
    await press('Discard');

    expect(screen.queryByText('Undo restore')).toBeNull();
    expect(app.readStoredData()).toEqual(BACKUP_DATA);
  });
});
