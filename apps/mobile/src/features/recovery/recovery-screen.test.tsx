import { serializeBackup } from '@habit/core';
import { screen } from 'expo-router/testing-library';
import { buildRecord, buildUserData } from '../../../../../test/support/builders';
import { getSharedFile, pickBackupFile } from '../../../test/backup-file-steps';
import { createFakeServices } from '../../../test/fake-services';
import { press, renderApp } from '../../../test/render-app';
import { DataRepository } from '../../store/persistence/data-repository';
import { VERSION_KEY } from '../../store/persistence/entry-keys';
import { writeLastGoodCopy } from '../../store/persistence/recovery-copies';

// The fake clock says Wednesday 13 January 2027.
const buildData = (name) => buildUserData([buildRecord({ name, createdAt: '2027-01-13' })]);
const PHONE_DATA = buildData('Walk');
const BACKUP_DATA = buildData('Swim');
const DAMAGED_VALUE = 'damaged pointer';

/** Stores `PHONE_DATA`, overwrites `key` with `value`, and launches the app. */
function renderModifiedStorage({ key = 'pointer', value = DAMAGED_VALUE, hasLastGoodCopy = true }) {
  const services = createFakeServices();
  new DataRepository(services).save(PHONE_DATA);
  const savedAt = Date.parse('2027-01-12T12:00:00Z');
  if (hasLastGoodCopy) writeLastGoodCopy(services.recoveryStorage, { savedAt, data: PHONE_DATA });
  services.dataStorage.set(key, value);
  return renderApp({ services });
}

describe('unreadable storage', () => {
  test('does not look like a fresh install', async () => {
    await renderModifiedStorage({ hasLastGoodCopy: false });

    expect(screen.getByText('We couldn’t read your data')).toBeOnTheScreen();
    expect(screen.queryByText('No habits yet')).toBeNull();
  });

  test('the last good copy brings the Board back', async () => {
    await renderModifiedStorage({});

    await press('Use this copy');

    expect(screen.getByLabelText('Walk, Wednesday 13 January, clear')).toBeOnTheScreen();
  });

  test('the raw data can be exported', async () => {
    const { services } = await renderModifiedStorage({});

    await press(/^Export raw data/);

    expect(getSharedFile(services).content).toContain(DAMAGED_VALUE);
  });

  test('a backup file can be restored', async () => {
    const app = await renderModifiedStorage({ hasLastGoodCopy: false });

    await pickBackupFile(app.services, serializeBackup(BACKUP_DATA));
    await press('Restore');

    expect(app.readStoredData()).toEqual(BACKUP_DATA);
  });

  test('restoring a file keeps the last good copy for undo', async () => {
    const { services } = await renderModifiedStorage({});

    await pickBackupFile(services, serializeBackup(BACKUP_DATA));
    await press('Restore');

    expect(new DataRepository(services).readUndoData()).toEqual(PHONE_DATA);
  });

  test('without a copy, starting afresh opens the empty Board', async () => {
    await renderModifiedStorage({ hasLastGoodCopy: false });

    await press(/^Start afresh,/);
    await press('Start empty');

    expect(screen.getByText('No habits yet')).toBeOnTheScreen();
  });

  test('a recovery that cannot be saved is reported', async () => {
    const { services } = await renderModifiedStorage({});
    services.dataStorage.remainingWriteCount = 0;

    await press('Use this copy');

    expect(screen.getByText(/That change wasn’t saved/)).toBeOnTheScreen();
  });
});

test('storage in a newer format offers an export and nothing that overwrites it', async () => {
  await renderModifiedStorage({ key: `g1/${VERSION_KEY}`, value: '999' });

  expect(screen.getByText('Update the app to carry on')).toBeOnTheScreen();
  expect(screen.getByRole('button')).toHaveAccessibleName(/^Export raw data/);
});

describe('a rendering error', () => {
  /** Opens Settings, which throws for as long as the clock does. */
  async function renderCrash() {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const { services } = await renderApp({ data: PHONE_DATA });
    services.clock.uses24HourClock = () => {
      throw new Error('injected rendering failure');
    };
    await press('Settings');
    return services;
  }

  afterEach(() => jest.mocked(console.error).mockRestore());

  test('leaves the data exportable', async () => {
    const services = await renderCrash();

    await press(/^Export JSON/);

    expect(getSharedFile(services).content).toBe(serializeBackup(PHONE_DATA));
  });

  test('a retry opens the Board, not the screen that failed', async () => {
    await renderCrash();

    await press('Try again');

    expect(screen.getByLabelText('Walk, Wednesday 13 January, clear')).toBeOnTheScreen();
  });
});
