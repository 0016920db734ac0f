import { expect, type Page } from '@playwright/test';

export function getMessageBox(page: Page) {
  return page.getByRole('textbox', { name: 'Message' });
}

export function getReplies(page: Page) {
  return page.getByRole('article', { name: /^Assistant:/ });
}

export async function submitMessage(page: Page, text: string) {
  await getMessageBox(page).fill(text);
  await page.getByRole('button', { name: 'Send' }).click();
}

/** Sends `text`, and waits for the exchange to end. */
export async function sendMessage(page: Page, text: string) {
  await submitMessage(page, text);
  await expect(page.getByRole('button', { name: 'Start a voice call' })).toBeEnabled();
}
