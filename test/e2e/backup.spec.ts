import { BACKUP_PROVIDERS, parseBackup, serializeBackup, toIsoDate } from '@habit/core';
import type { Page } from '@playwright/test';
import { createDemoData } from '../../dev/demo-data';
import { buildRecord, buildUserData } from '../support/builders';
import { sendMessage } from './assistant-steps';
import {
  answerOnGithub,
  answerOnGoogle,
  createRemote,
  linkLocation,
  openPopup,
} from './backup-steps';
import { openApp, TODAY } from './fixtures';
import { getExactButton } from './page-steps';
import { readStoredData } from './read-stored-data';
import { expect, openSignedInApp, test } from './server-fixtures';

const FILE_NAME = 'backup.json';
const TEN_YEARS_IN_DAYS = 3653;
const WALK_DATA = buildUserData([buildRecord({ createdAt: toIsoDate(TODAY - 2), days: 'dd' })]);
const SWIM_BACKUP = serializeBackup(
  buildUserData([buildRecord({ name: 'Swim', createdAt: toIsoDate(TODAY) })]),
);

const DATA_SETS = {
  'the demo data': () => createDemoData(TODAY),
  '20 habits of 10 years': () =>
    buildUserData(
      Array.from({ length: 20 }, (_, index) =>
        buildRecord({
          name: `Habit ${index}`,
          createdAt: toIsoDate(TODAY - TEN_YEARS_IN_DAYS),
          days: 'd'.repeat(TEN_YEARS_IN_DAYS),
        }),
      ),
    ),
};

async function linkAndBackUp(page: Page, server, remote, data = WALK_DATA) {
  await openApp(page, { serverUrl: server.url, path: '/backups', data });
  await linkLocation(page, remote.location);
  await expect(page.getByText('Backed up just now')).toBeVisible();
}

for (const provider of BACKUP_PROVIDERS) {
  for (const [description, createData] of Object.entries(DATA_SETS)) {
    test(`${provider}: a wiped phone restores ${description}`, async ({
      page,
      browser,
      server,
    }) => {
      const remote = createRemote(server, provider);
      await linkAndBackUp(page, server, remote, createData());
      const expectedBackup = serializeBackup(await readStoredData(page));

      // A new browser context has empty storage.
      const wipedPage = await browser.newPage();
      await openApp(wipedPage, { serverUrl: server.url, path: '/backups' });
      await linkLocation(wipedPage, remote.location);
      await getExactButton(wipedPage, /^Restore it/).click();
      await expect(wipedPage.getByRole('heading', { name: 'Today' })).toBeVisible();

      const restoredBackup = serializeBackup(await readStoredData(wipedPage));
      await wipedPage.close();
      // A boolean, since a diff of several megabytes would stall the reporter.
      expect(restoredBackup === expectedBackup).toBe(true);
    });
  }

  test(`${provider}: an empty phone does not overwrite a backup`, async ({ page, server }) => {
    const remote = createRemote(server, provider);
    remote.setFile(FILE_NAME, SWIM_BACKUP);
    await openApp(page, { serverUrl: server.url, path: '/backups' });

    await linkLocation(page, remote.location);
    await getExactButton(page, 'Not now').click();
    await getExactButton(page, 'Back up now').click();

    await expect(page.getByText('There’s already a backup here')).toBeVisible();
    expect(remote.getFile(FILE_NAME)).toBe(SWIM_BACKUP);
  });

  test(`${provider}: a second phone keeps both backups`, async ({ page, server }) => {
    const remote = createRemote(server, provider);
    remote.setFile(FILE_NAME, SWIM_BACKUP);
    await openApp(page, { serverUrl: server.url, path: '/backups', data: WALK_DATA });

    await linkLocation(page, remote.location);
    await getExactButton(page, /^Keep both/).click();

    await expect(page.getByText('Backed up just now')).toBeVisible();
    expect(remote.getFile('backup-2027-01-13.json')).toBe(SWIM_BACKUP);
    expect(parseBackup(remote.getFile(FILE_NAME), TODAY).records).toEqual(WALK_DATA.records);
  });

  test(`${provider}: revoked access is linked again`, async ({ page, server }) => {
    const remote = createRemote(server, provider);
    await linkAndBackUp(page, server, remote);
    remote.standIn.account.revokeTokens();
    await getExactButton(page, 'Back up now').click();

    if (provider === 'github') {
      await getExactButton(page, 'Link again').click();
      await answerOnGithub(page);
    } else {
      await answerOnGoogle(page, 'Link again');
    }
    await expect(page.getByText(/is linked again/)).toBeVisible();
    await getExactButton(page, 'Restore').click();

    await expect(page.getByText('Replace everything with this backup?')).toBeVisible();
  });
}

test('a repository that has become public gets no write', async ({ page, server }) => {
  const remote = createRemote(server, 'github');
  await linkAndBackUp(page, server, remote);
  remote.repository.isPrivate = false;
  remote.standIn.requests.length = 0;

  await getExactButton(page, 'Back up now').click();

  await expect(page.getByText('This repository is public')).toBeVisible();
  expect(remote.standIn.requests.filter(({ method }) => method === 'PUT')).toEqual([]);
});

test('a denial on GitHub is explained', async ({ page, server }) => {
  createRemote(server, 'github');
  await openApp(page, { serverUrl: server.url, path: '/backups' });

  await getExactButton(page, /^GitHub/).click();
  await answerOnGithub(page, 'Deny');

  await expect(page.getByText('Access wasn’t granted')).toBeVisible();
});

test('a backup requested offline runs on reconnecting', async ({ page, context, server }) => {
  const remote = createRemote(server, 'github');
  await linkAndBackUp(page, server, remote);
  remote.repository.files.clear();
  await context.setOffline(true);
  await getExactButton(page, 'Back up now').click();
  await expect(page.getByText('Will retry when online')).toBeVisible();

  await context.setOffline(false);

  await expect.poll(remote.listFileNames).toEqual([FILE_NAME]);
});

test('a change is backed up automatically the next day', async ({ page, server }) => {
  const remote = createRemote(server, 'drive');
  await linkAndBackUp(page, server, remote);
  await page.goto('/');
  await getExactButton(page, /^Walk, Wednesday 13 January/).click();

  await page.clock.setFixedTime('2027-01-14T10:00:00Z');
  await page.reload();

  await expect.poll(() => remote.getFile(FILE_NAME)).toContain('"date":"2027-01-13"');
});

test('the assistant writes a report, and its chip opens it', async ({ page, server }) => {
  const remote = createRemote(server, 'github');
  await openSignedInApp(page, server, { path: '/backups', data: WALK_DATA });
  await linkLocation(page, remote.location);
  await expect(page.getByText('Backed up just now')).toBeVisible();
  await page.goto('/assistant');

  await sendMessage(page, 'Write a summary to GitHub');
  const reportPage = await openPopup(page, /^Open/);

  await expect(reportPage.getByText('# Habit report, 13 January 2027')).toBeVisible();
});
