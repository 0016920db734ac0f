import { serializeBackup, toIsoDate } from '@habit/core';
import { createDemoData } from '../../dev/demo-data';
import { expect, openApp, test, TODAY } from '../e2e/fixtures';
import { chooseFile, LOOP_ZIP } from '../e2e/import-steps';
import { buildTextFile } from '../support/import-files';
import { captureScene } from './capture-scene';

test('import from Loop', async ({ page }) => {
  await openApp(page, { path: '/import' });
  await expect(page.getByText('Bring your history')).toBeVisible();
  await captureScene(page, 'import');

  await page.getByRole('button', { name: 'Loop Habit Tracker' }).click();
  await captureScene(page, 'import-guide');

  await chooseFile(page, 'Loop Habits CSV 2027-01-13.zip', LOOP_ZIP);
  await expect(page.getByText('3 habits from Loop')).toBeVisible();
  await captureScene(page, 'import-preview');

  await page.getByRole('button', { name: 'Import 3 habits' }).click();
  await captureScene(page, 'import-done');

  await page.getByRole('button', { name: 'Undo import' }).click();
  await captureScene(page, 'import-undo');
});

test('import into existing habits', async ({ page }) => {
  const data = createDemoData(TODAY);
  await openApp(page, { path: '/import', data });
  const file = buildTextFile(
    'Date,Walk,Practise the piano for twenty minutes before breakfast,Sugar,Notes',
    '2025-03-01,x,20,,A good start',
    `${toIsoDate(TODAY)},rest,35,x,`,
  );
  await chooseFile(page, 'Habits.csv', file);
  await page.getByRole('checkbox', { name: 'Sugar 2' }).click();
  await captureScene(page, 'import-preview-merge');

  await chooseFile(page, 'backup.json', buildTextFile(serializeBackup(data)));
  await expect(page.getByText('Nothing new to add')).toBeVisible();
  await captureScene(page, 'import-backup-nothing-new');
});

test('import questions and refusals', async ({ page }) => {
  await openApp(page, { path: '/import' });
  await chooseFile(page, 'Habits.csv', buildTextFile('Date,Walk', '03/04/2026,x', '11/04/2026,x'));
  await expect(page.getByText('Which date is 03/04/2026?')).toBeVisible();
  await captureScene(page, 'import-date-order');

  await chooseFile(page, 'Loop Habits Backup.db', buildTextFile('SQLite format 3'));
  await expect(page.getByText('We need a different file')).toBeVisible();
  await captureScene(page, 'import-refused-database');

  await chooseFile(page, 'Habits.csv', buildTextFile('Date,Walk', '2026-02-30,x'));
  await expect(page.getByText('We couldn’t read this file')).toBeVisible();
  await captureScene(page, 'import-refused-row');
});

test('import while reading', async ({ page }) => {
  await openApp(page, { path: '/import' });
  await expect(page.getByText('Bring your history')).toBeVisible();
  await page.evaluate(() => {
    window.previewServices.files.pickFile = async () => ({
      name: 'Loop Habits CSV 2027-01-13.zip',
      byteCount: 1,
      readBytes: () => new Promise(() => {}),
    });
  });
  await page.getByRole('button', { name: 'Choose a file' }).click();
  await captureScene(page, 'import-reading');
});
