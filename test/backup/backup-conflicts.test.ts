import { BACKUP_PROVIDERS, parseBackup } from '@habit/core';
import { beforeEach, describe, expect, test } from 'vitest';
import { HabitStore } from '../../apps/mobile/src/store/habit-store';
import { CREATE_REMOTE_DIRECTORY } from '../support/remote-directory';
import { setUpServer } from './backup-fixtures';
import { FILE_NAME, SWIM_BACKUP, TODAY, WALK_DATA } from './phone-data';
import { createLinkedPhone } from './test-phone';

const getServer = setUpServer();

describe.each(BACKUP_PROVIDERS)('in %s, a backup from another phone', (provider) => {
  let remote;
  let phone;
  const createPhone = (data?) => createLinkedPhone(getServer(), remote, data);
  const getRemoteRecords = () => parseBackup(remote.getFile(FILE_NAME), TODAY).records;

  beforeEach(async () => {
    remote = CREATE_REMOTE_DIRECTORY[provider](getServer().standIns);
    phone = await createPhone(WALK_DATA);
    remote.setFile(FILE_NAME, SWIM_BACKUP);
  });

  async function expectConflict(outcome, expectedContent = SWIM_BACKUP) {
    expect([await outcome, remote.getFile(FILE_NAME)]).toEqual(['conflict', expectedContent]);
  }

  test('is not overwritten by an empty phone', async () => {
    await expectConflict((await createPhone()).controller.backUp());
  });

  test('is not overwritten by a phone with other habits', async () => {
    await expectConflict(phone.controller.backUp());
  });

  test('is not overwritten after a restore was undone', async () => {
    await phone.restoreBackup();
    phone.habitStore.undoReplacement();

    await expectConflict(phone.controller.backUp());
  });

  test('is not overwritten after a restore was backed up and then undone', async () => {
    await phone.restoreBackup();
    await phone.controller.backUp();
    const restoredContent = remote.getFile(FILE_NAME);
    phone.habitStore.undoReplacement();

    await expectConflict(phone.controller.backUp(), restoredContent);
  });

  test('is not overwritten by a phone that restored it and then deleted every habit', async () => {
    await phone.restoreBackup();
    phone.habitStore.deleteHabit('swim');

    await expectConflict(phone.controller.backUp());
  });

  test('is not overwritten after a recovery from unreadable storage', async () => {
    await phone.restoreBackup();
    phone.services.dataStorage.values.clear();
    new HabitStore(phone.services, () => {}).replaceData(WALK_DATA, 'restore');

    await expectConflict(phone.restart().controller.backUp());
  });

  test('is not overwritten when it changes again after the choice', async () => {
    await phone.controller.backUp();
    remote.setFile(FILE_NAME, 'newer');

    await expectConflict(phone.resolveConflict('replace'), 'newer');
  });

  test('is not overwritten when it changes between the check and the write', async () => {
    await phone.restoreBackup();
    phone.services.sendRequest = (url, init) => {
      if (url.endsWith('/write')) remote.setFile(FILE_NAME, 'newer');
      return fetch(url, init);
    };

    await expectConflict(phone.controller.backUp(), 'newer');
  });

  test('is replaced unasked once restored', async () => {
    await phone.restoreBackup();

    expect(await phone.controller.backUp()).toBe('saved');
  });

  test('is replaced unasked once restored, also after an import was undone', async () => {
    await phone.restoreBackup();
    phone.habitStore.replaceData(WALK_DATA, 'import');
    phone.habitStore.undoReplacement();

    expect(await phone.controller.backUp()).toBe('saved');
  });

  test('is replaced by Replace', async () => {
    await phone.controller.backUp();

    await phone.resolveConflict('replace');

    expect([remote.listFileNames(), getRemoteRecords()]).toEqual([[FILE_NAME], WALK_DATA.records]);
  });

  test('is copied to a dated name by Keep both', async () => {
    await phone.controller.backUp();

    await phone.resolveConflict('keepBoth');

    expect(remote.getFile('backup-2026-06-10.json')).toBe(SWIM_BACKUP);
    expect(getRemoteRecords()).toEqual(WALK_DATA.records);
  });

  test('gets a numbered name when the dated one is taken', async () => {
    remote.setFile('backup-2026-06-10.json', 'earlier copy');
    await phone.controller.backUp();

    await phone.resolveConflict('keepBoth');

    expect(remote.getFile('backup-2026-06-10-2.json')).toBe(SWIM_BACKUP);
  });
});
