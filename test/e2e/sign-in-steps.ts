import { expect, type Page } from '@playwright/test';

export const getCodeField = (page: Page) => page.getByLabel('Six-digit code');

export async function submitEmail(page: Page, email: string) {
  await page.getByRole('textbox', { name: 'Email address' }).fill(email);
  await page.getByRole('button', { name: 'Email me a code' }).click();
}

export async function openCodeScreen(page: Page, email: string) {
  await submitEmail(page, email);
  await expect(getCodeField(page)).toBeFocused();
}

/** Enters a code other than `code`, and waits for the refusal to clear the field. */
export async function submitWrongCode(page: Page, code: string) {
  await getCodeField(page).fill(code === '000000' ? '000001' : '000000');
  await expect(getCodeField(page)).toHaveValue('');
}

export async function confirmDeletion(page: Page) {
  await page.getByRole('button', { name: 'Delete my account' }).click();
}
