import type { FileChooser, Page } from '@playwright/test';

/** Matches a button whose name contains `name`. */
export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name });
}

export function getExactButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function pressButton(page: Page, name: string | RegExp) {
  return getButton(page, name).click();
}

/** Presses the button `name`, and returns the file chooser that it opens. */
export async function openFileChooser(page: Page, name: string | RegExp): Promise<FileChooser> {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, name),
  ]);
  return fileChooser;
}
