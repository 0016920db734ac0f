import { MAX_FILE_BYTES, parseBackup, serializeBackup } from '@habit/core';
import { readFile, truncate, writeFile } from 'node:fs/promises';
import Papa from 'papaparse';
import { buildRecord, buildUserData } from '../support/builders';
import { expectBoardHabits } from './board-steps';
import { expect, openApp, test, TODAY } from './fixtures';
import { openFilePicker, pickBackupFile } from './restore-steps';

const buildData = (names) =>
  buildUserData(names.map((name) => buildRecord({ name, createdAt: '2027-01-11', days: 'drd' })));
const PHONE_DATA = buildData(['Walk', 'Read', 'Swim']);
const BACKUP_TEXT = serializeBackup(buildData(['Yoga']));

async function exportFile(page, rowName) {
  await page.getByRole('button', { name: 'Export JSON or CSV' }).click();
  const downloadPromise = page.waitForEvent('download');
  await page.getByRole('button', { name: new RegExp(`^${rowName},`) }).click();
  return readFile(await (await downloadPromise).path(), 'utf8');
}

test('the JSON export holds the data on the phone', async ({ page }) => {
  await openApp(page, { data: PHONE_DATA, path: '/settings' });

  const text = await exportFile(page, 'Export JSON');

  expect(parseBackup(text, TODAY)).toEqual(PHONE_DATA);
});

test('the CSV export keeps quotes, formulas and line breaks as text, in rows of equal length', async ({
  page,
}) => {
  const reflections = [{ date: '2026-06-02', note: 'Two\nlines' }];
  const archive = { days: 'd', archivedAt: '2026-06-03', reflections };
  const names = ['Read, "slowly"', '=1+1', '散歩'];
  const data = buildUserData(names.map((name) => buildRecord({ name, ...archive })));
  await openApp(page, { data, path: '/settings' });

  const text = await exportFile(page, 'Export CSV');

  const rows = Papa.parse<string[]>(text, { skipEmptyLines: true }).data;
  expect(text[0]).toBe('\uFEFF');
  expect(new Set(rows.map((row) => row.length)).size).toBe(1);
  expect(rows.flat()).toEqual(
    expect.arrayContaining(['Read, "slowly"', "'=1+1", '散歩', 'Two\nlines']),
  );
});

test('a restore replaces the Board', async ({ page }) => {
  await openApp(page, { data: PHONE_DATA, path: '/settings' });

  await pickBackupFile(page, BACKUP_TEXT);
  await page.getByRole('button', { name: 'Replace' }).click();

  await expectBoardHabits(page, ['Yoga']);
});

test('a restore can be undone after a reload', async ({ page }) => {
  await openApp(page, { data: PHONE_DATA, path: '/settings' });
  await pickBackupFile(page, BACKUP_TEXT);
  await page.getByRole('button', { name: 'Replace' }).click();

  await page.goto('/settings');
  await page.getByRole('button', { name: /^Undo restore,/ }).click();
  await page.getByRole('button', { name: 'Undo restore', exact: true }).click();
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await expectBoardHabits(page, ['Walk', 'Read', 'Swim']);
});

const BAD_FILES = [
  { kind: 'truncated', content: BACKUP_TEXT.slice(0, 80), title: 'Backup file unreadable' },
  { kind: 'binary', content: Buffer.from([0x89, 0x50, 0xff]), title: 'Backup file unreadable' },
  { kind: 'newer', content: '{"schemaVersion":99}', title: 'Update the app to open this backup' },
];

for (const { kind, content, title } of BAD_FILES) {
  test(`a ${kind} file is refused and changes nothing`, async ({ page }) => {
    await openApp(page, { data: PHONE_DATA, path: '/settings' });

    await pickBackupFile(page, content);

    await expect(page.getByRole('alert')).toContainText(title);
    await page.goto('/');
    await expectBoardHabits(page, ['Walk', 'Read', 'Swim']);
  });
}

test('an oversized file is refused', async ({ page }, testInfo) => {
  const filePath = testInfo.outputPath('oversized.json');
  await writeFile(filePath, '');
  await truncate(filePath, MAX_FILE_BYTES + 1);
  await openApp(page, { path: '/settings' });

  await (await openFilePicker(page)).setFiles(filePath);

  await expect(page.getByRole('alert')).toContainText('File too large');
});
