import type { Page } from '@playwright/test';
import { openFileChooser } from './page-steps';

export function openFilePicker(page: Page) {
  return openFileChooser(page, /^Restore from a file/);
}

/** Presses "Restore from a file", and answers the picker with a file that holds `content`. */
export async function pickBackupFile(page: Page, content: string | Buffer) {
  const file = { name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(content) };
  await (await openFilePicker(page)).setFiles(file);
}
