import type { Page } from '@playwright/test';

/** Presses "Restore from a file", and answers the picker with a file that holds `content`. */
export async function pickBackupFile(page: Page, content: string | Buffer) {
  const fileChooserPromise = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^Restore from a file/ }).click();
  const fileChooser = await fileChooserPromise;
  await fileChooser.setFiles({
    name: 'backup.json',
    mimeType: 'application/json',
    buffer: Buffer.from(content),
  });
}
