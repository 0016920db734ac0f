import { serializeBackup } from '@habit/core';
import { createDemoData } from '../../dev/demo-data';
import { createDriveErrorBody } from '../../dev/stand-ins/google/drive-responses';
import { answerOnGithub, answerOnGoogle, createRemote, linkLocation } from '../e2e/backup-steps';
import { openApp, TODAY } from '../e2e/fixtures';
import { getExactButton } from '../e2e/page-steps';
import { expect, test } from '../e2e/server-fixtures';
import { captureScene, captureWhenVisible } from './capture-scene';

const DATA = createDemoData(TODAY);

test('linking GitHub', async ({ page, context, server }) => {
  const { account } = server.standIns.github;
  account.pollIntervalSeconds = 1;
  account.repositories.clear();
  await openApp(page, { serverUrl: server.url, path: '/backups', data: DATA });
  await expect(getExactButton(page, /^GitHub/)).toBeEnabled();
  await captureScene(page, 'backups-unlinked');

  await getExactButton(page, /^GitHub/).click();
  await captureWhenVisible(page, 'Enter this code on GitHub', 'backups-github-code');
  await answerOnGithub(page, 'Deny');
  await captureWhenVisible(page, 'Access wasn’t granted', 'backups-github-denied');

  await getExactButton(page, 'Try again').click();
  await answerOnGithub(page);
  await captureWhenVisible(page, 'No private repositories yet', 'backups-repositories-empty');

  const repository = account.addRepository({ name: 'habits' });
  account.addRepository({ name: 'notes' });
  account.addRepository({ name: 'personal-journal-and-other-private-records' });
  await getExactButton(page, 'Check again').click();
  await captureWhenVisible(page, 'you/habits', 'backups-repositories');

  await getExactButton(page, 'you/habits').click();
  await page.getByRole('textbox', { name: 'Folder name' }).fill('../habits');
  await getExactButton(page, 'Use this folder').click();
  await captureWhenVisible(page, /^Use a name like/, 'backups-folder-error');

  let resumeUpload;
  const uploadPause = new Promise((resolve) => (resumeUpload = resolve));
  await page.route('**/files/write', (route) => uploadPause.then(() => route.continue()));
  await page.getByRole('textbox', { name: 'Folder name' }).fill('habit-board');
  await getExactButton(page, 'Use this folder').click();
  await captureWhenVisible(page, 'Sending your record', 'backups-progress');
  resumeUpload();
  await captureWhenVisible(page, 'Backed up just now', 'backups-linked');

  repository.isPrivate = false;
  await getExactButton(page, 'Back up now').click();
  await captureWhenVisible(page, 'This repository is public', 'backups-public-repository');

  await context.setOffline(true);
  await getExactButton(page, 'Back up now').click();
  await captureWhenVisible(page, 'Will retry when online', 'backups-queued');

  await getExactButton(page, 'Unlink GitHub').click();
  await captureWhenVisible(page, 'Unlink GitHub?', 'backups-unlink');
  await getExactButton(page, 'Unlink').click();
  await captureWhenVisible(page, 'You’re offline', 'backups-offline');
});

test('a second phone with Google Drive', async ({ page, server }) => {
  server.standIns.google.account.files.clear();
  const remote = createRemote(server, 'drive', 'Habit Board');
  const settings = { ...DATA.settings, lastBackupAt: '2027-01-02T20:00:00.000Z' };
  remote.setFile('backup.json', serializeBackup({ records: DATA.records.slice(1), settings }));
  await openApp(page, { serverUrl: server.url, path: '/backups', data: DATA });

  await answerOnGoogle(page, /^Google Drive/);
  await captureWhenVisible(page, 'Folders you’ve used before', 'backups-drive-folder');
  await getExactButton(page, 'Use this folder').click();
  await captureWhenVisible(page, 'There’s already a backup here', 'backups-conflict');
  await getExactButton(page, 'Not now').click();
  await captureWhenVisible(page, 'Backups are paused', 'backups-paused');

  await getExactButton(page, 'Decide now').click();
  await getExactButton(page, /^Replace it/).click();
  await captureWhenVisible(page, 'Replace the backup?', 'backups-replace');

  const response = { status: 403, body: createDriveErrorBody(403, 'storageQuotaExceeded') };
  remote.standIn.interceptRequests({ ...remote.writeRequest, response });
  await getExactButton(page, 'Replace backup').click();
  await captureWhenVisible(page, 'Your Google Drive is full', 'backups-drive-full');

  remote.standIn.account.revokeTokens();
  await getExactButton(page, 'Back up now').click();
  await captureWhenVisible(page, 'Google Drive access has ended', 'backups-relink');
});

test('a new phone', async ({ page, server }) => {
  const remote = createRemote(server, 'drive', 'My habits');
  await openApp(page, { serverUrl: server.url, path: '/backups' });
  await linkLocation(page, remote.location);
  await getExactButton(page, 'Restore').click();
  await captureWhenVisible(page, 'No backup found', 'backups-none-found');

  remote.setFile('backup.json', serializeBackup(DATA));
  await getExactButton(page, 'Back up now').click();
  await captureWhenVisible(page, 'There’s already a backup here', 'backups-conflict-new-phone');
});

test('a server without Google Drive', async ({ page, server }) => {
  const headers = { 'access-control-allow-origin': '*' };
  await page.route('**/providers', (route) =>
    route.fulfill({ json: { providers: ['github'] }, headers }),
  );
  await openApp(page, { serverUrl: server.url, path: '/backups' });
  await captureWhenVisible(page, 'Unavailable', 'backups-unavailable');
});
