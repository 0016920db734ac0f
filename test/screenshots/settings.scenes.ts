import { serializeBackup } from '@habit/core';
import { VERSION_KEY } from '../../apps/mobile/src/store/persistence/entry-keys';
import { createDemoData } from '../../dev/demo-data';
import { openApp, test, TODAY } from '../e2e/fixtures';
import { pressButton } from '../e2e/page-steps';
import { pickBackupFile } from '../e2e/restore-steps';
import { buildRecord, buildUserData } from '../support/builders';
import { captureScene } from './capture-scene';

const BACKUP_TEXT = serializeBackup(
  buildUserData([buildRecord({ createdAt: '2027-01-02', days: 'ddddd ddddd d' })]),
);

/** Overwrites the stored keys that end with `keySuffix`, then relaunches the app. */
async function overwriteStorage(page, keySuffix, value) {
  await page.getByRole('heading', { name: 'Settings' }).waitFor();
  await page.evaluate(
    ([suffix, text]) => {
      const { dataStorage } = window.previewServices;
      const keys = dataStorage.getAllKeys().filter((key) => key.endsWith(suffix));
      keys.forEach((key) => dataStorage.set(key, text));
    },
    [keySuffix, value],
  );
  await page.reload();
}

test('settings', async ({ page }) => {
  await openApp(page, { data: createDemoData(TODAY), path: '/settings' });
  await page.getByRole('switch', { name: 'Daily reminder' }).click();
  await captureScene(page, 'settings');

  await page.getByRole('radio', { name: 'Dark' }).scrollIntoViewIfNeeded();
  await captureScene(page, 'settings-board');

  await page.getByRole('radio', { name: 'Sun' }).click();
  await captureScene(page, 'settings-week-start');
  await pressButton(page, 'Cancel');

  await pressButton(page, /^New day starts at/);
  await captureScene(page, 'settings-day-start');
});

test('reminder without permission', async ({ page }) => {
  await openApp(page, { path: '/settings', reminderPermission: 'denied' });
  await page.getByRole('switch', { name: 'Daily reminder' }).click();
  await captureScene(page, 'settings-notifications-off');
});

test('reorder', async ({ page }) => {
  await openApp(page, { data: createDemoData(TODAY), path: '/reorder' });
  await page.getByText('Drag a habit').waitFor();
  await captureScene(page, 'reorder');
});

test('reorder without habits', async ({ page }) => {
  await openApp(page, { path: '/reorder' });
  await page.getByText('Nothing to reorder yet').waitFor();
  await captureScene(page, 'reorder-empty');
});

test('privacy', async ({ page }) => {
  await openApp(page, { path: '/privacy' });
  await page.getByText('On this phone', { exact: true }).waitFor();
  await captureScene(page, 'privacy');
});

test('export', async ({ page }) => {
  await openApp(page, { data: createDemoData(TODAY), path: '/settings' });
  await pressButton(page, 'Export JSON or CSV');
  await captureScene(page, 'export');
});

test('restore and undo', async ({ page }) => {
  await openApp(page, { data: createDemoData(TODAY), path: '/settings' });
  await pickBackupFile(page, BACKUP_TEXT.slice(0, 100));
  await page.getByRole('button', { name: 'What is stored where' }).scrollIntoViewIfNeeded();
  await captureScene(page, 'restore-refused');

  await pickBackupFile(page, BACKUP_TEXT);
  await captureScene(page, 'restore-preview');

  await pressButton(page, 'Replace');
  await page.goto('/settings');
  await page.getByRole('button', { name: /^Undo restore/ }).scrollIntoViewIfNeeded();
  await captureScene(page, 'settings-spare-copy');

  await pressButton(page, /^Undo restore/);
  await captureScene(page, 'undo');

  await pressButton(page, 'Discard spare copy');
  await captureScene(page, 'undo-discard');
});

test('bring history', async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'Restore or import');
  await captureScene(page, 'bring-history');
});

test('recovery with a last good copy', async ({ page }) => {
  await openApp(page, { data: createDemoData(TODAY), path: '/settings' });
  await page.getByRole('switch', { name: 'Daily reminder' }).click();
  await overwriteStorage(page, 'pointer', '{');
  await page.getByText('Last good copy').waitFor();
  await captureScene(page, 'recovery');

  await pickBackupFile(page, BACKUP_TEXT);
  await captureScene(page, 'recovery-restore');
});

test('recovery without a copy', async ({ page }) => {
  await openApp(page, { data: createDemoData(TODAY), path: '/settings' });
  await overwriteStorage(page, 'pointer', '{');
  await page.getByRole('button', { name: /^Start afresh/ }).waitFor();
  await captureScene(page, 'recovery-no-copy');

  await pressButton(page, /^Start afresh/);
  await captureScene(page, 'recovery-start-afresh');
});

test('recovery from a newer format', async ({ page }) => {
  await openApp(page, { data: createDemoData(TODAY), path: '/settings' });
  await overwriteStorage(page, VERSION_KEY, '999');
  await page.getByText('Update the app to carry on').waitFor();
  await captureScene(page, 'recovery-newer-format');
});

test('crash', async ({ page }) => {
  await openApp(page, { data: createDemoData(TODAY), path: '/settings' });
  await page.getByRole('heading', { name: 'Settings' }).waitFor();
  await page.evaluate(() => {
    window.previewServices.clock.uses24HourClock = () => {
      throw new Error('injected rendering failure');
    };
  });
  await page.getByRole('switch', { name: 'Daily reminder' }).click();
  await captureScene(page, 'crash');
});
