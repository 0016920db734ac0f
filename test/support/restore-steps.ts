import type { Page } from '@playwright/test';

export async function openFilePicker(page: Page) {
  const fileChooserPromise = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^Restore from a file/ }).click();
  return fileChooserPromise;
}

/** Presses "Restore from a file", and answers the picker with a file that holds `content`. */
export async function pickBackupFile(page: Page, content: string | Buffer) {
  const file = { name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(content) };
  await (await openFilePicker(page)).setFiles(file);
}
