import { BACKUP_PROVIDERS, parseBackup } from '@habit/core';
import { beforeEach, describe, expect, test } from 'vitest';
import { CREATE_REMOTE_DIRECTORY } from '../support/remote-directory';
import { setUpServer } from './backup-fixtures';
import { FILE_NAME, markToday, SWIM_BACKUP, TODAY, WALK_DATA } from './phone-data';
import { createLinkedPhone, NOW } from './test-phone';

const getServer = setUpServer();

describe.each(BACKUP_PROVIDERS)('backups in %s', (provider) => {
  let remote;
  let phone;
  const createPhone = (data?) => createLinkedPhone(getServer(), remote, data);
  const getRemoteRecords = () => parseBackup(remote.getFile(FILE_NAME), TODAY).records;

  beforeEach(async () => {
    remote = CREATE_REMOTE_DIRECTORY[provider](getServer().standIns);
    phone = await createPhone(WALK_DATA);
  });

  describe('backing up', () => {
    test('lets a new phone restore identical data', async () => {
      await phone.controller.backUp();
      const newPhone = await createPhone();

      await newPhone.restoreBackup();

      expect(newPhone.getData()).toEqual(phone.getData());
    });

    test('replaces its own backup unasked, also after a restart', async () => {
      await phone.controller.backUp();
      markToday(phone);

      await phone.restart().controller.backUp();

      expect(getRemoteRecords()).toEqual(phone.getData().records);
    });

    test('is dropped when it waits behind an unlink', async () => {
      void phone.controller.unlink();

      expect(await phone.controller.backUp()).toBe('notLinked');
    });

    test('recognises its own backup after a lost response', async () => {
      phone.services.sendRequest = async (url, init) => {
        const response = await fetch(url, init);
        return url.endsWith('/write') ? Promise.reject(new TypeError('lost')) : response;
      };
      await phone.controller.backUp();
      phone.services.sendRequest = fetch;

      expect(await phone.controller.backUp()).toBe('saved');
    });

    test('writes nothing from a phone without habits', async () => {
      const outcome = await (await createPhone()).controller.backUp();

      expect([outcome, remote.listFileNames()]).toEqual(['empty', []]);
    });

    test('runs two simultaneous requests one after the other', async () => {
      const outcomes = await Promise.all([phone.controller.backUp(), phone.controller.backUp()]);

      expect([outcomes, remote.listFileNames()]).toEqual([['saved', 'saved'], [FILE_NAME]]);
    });

    test('records the link and the time in the settings', async () => {
      await phone.controller.backUp();

      expect(phone.getData().settings).toMatchObject({
        backupTarget: provider,
        backupPath: expect.stringContaining(remote.location.directory),
        lastBackupAt: NOW,
      });
    });

    test('does not count that record as a change', async () => {
      await phone.controller.backUp();

      expect(phone.restart().getState().hasChanges).toBe(false);
    });

    test('counts a mark made during the upload as a change', async () => {
      await phone.controller.backUp();
      remote.standIn.interceptRequests({
        ...remote.writeRequest,
        onRequest: () => markToday(phone),
      });

      await phone.controller.backUp();

      expect(phone.getState().hasChanges).toBe(true);
    });

    test('still works when the phone cannot store its state', async () => {
      phone.services.deviceStorage.remainingWriteCount = 0;

      expect(await phone.controller.backUp()).toBe('saved');
    });
  });

  describe('failures', () => {
    test.each([
      [{ status: 500 }, /isn’t responding/],
      ['disconnect', /isn’t responding/],
      [{ status: 429 }, /is limiting requests/],
      [{ status: 403 }, /refused access/],
    ])('names the cause of %j and keeps both sides intact', async (response, expectedTitle) => {
      await phone.controller.backUp();
      markToday(phone);
      const [data, content] = [phone.getData(), remote.getFile(FILE_NAME)];
      remote.standIn.interceptRequests({ ...remote.writeRequest, response });

      await phone.controller.backUp();

      expect(phone.getState().failure.title).toMatch(expectedTitle);
      expect([phone.getData(), remote.getFile(FILE_NAME)]).toEqual([data, content]);
    });

    test('asks for a relink after the tokens are revoked', async () => {
      remote.standIn.account.revokeTokens();

      await phone.controller.backUp();

      expect(phone.getState().failure.remedy).toBe('relink');
    });

    test('asks for a relink when the keychain has no tokens', async () => {
      phone.services.keychain.values.clear();

      await phone.controller.backUp();

      expect(phone.getState().failure.remedy).toBe('relink');
    });

    test('stops saying that the phone is offline on reconnecting', async () => {
      phone.controller.setOnline(false);
      phone.services.sendRequest = () => Promise.reject(new TypeError('Network request failed'));
      await phone.controller.downloadBackup();
      const offlineTitle = phone.getState().failure.title;

      phone.controller.setOnline(true);

      expect([offlineTitle, phone.getState().failure]).toEqual(['You’re offline', null]);
    });

    test('says that no backup was found', async () => {
      await phone.controller.downloadBackup();

      expect(phone.getState().failure.title).toBe('No backup found');
    });

    test('says that a damaged backup is unreadable', async () => {
      remote.setFile(FILE_NAME, SWIM_BACKUP.slice(0, 50));

      await phone.controller.downloadBackup();

      expect(phone.getState().failure.title).toBe('Backup file unreadable');
    });
  });

  describe('tokens', () => {
    test('are in neither the backup nor the plain storage', async () => {
      await phone.controller.backUp();
      const { keychain, deviceStorage, dataStorage } = phone.services;
      const { accessToken, refreshToken } = JSON.parse(keychain.getString(`${provider}-tokens`));

      const text = [
        remote.getFile(FILE_NAME),
        ...deviceStorage.values,
        ...dataStorage.values,
      ].join();

      expect([accessToken, refreshToken].filter((token) => text.includes(token))).toEqual([]);
    });

    test('leave the keychain on unlink', async () => {
      await phone.controller.unlink();

      expect(phone.services.keychain.getAllKeys()).toEqual([]);
    });
  });
});
