import { formatDay, toDayNumber } from '@habit/core';
import { expect, type Page } from '@playwright/test';
import { getButton, getExactButton } from './page-steps';

export async function tapButtons(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) await getExactButton(page, name).tap();
}

/** Sends the app to the background, and brings it back on the morning of `date`. */
export async function resumeOn(page: Page, date: string) {
  await setVisibility(page, 'hidden');
  await page.clock.setFixedTime(`${date}T09:41:00Z`);
  await setVisibility(page, 'visible');
}

function setVisibility(page: Page, visibilityState: DocumentVisibilityState) {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

/** Taps each habit's cell once, which marks it done, or as a slip for a break habit. */
export async function markDay(page: Page, date: string, habitNames: string[]) {
  const dayLabel = formatDay(toDayNumber(date), 'EEEE d MMMM');
  for (const habitName of habitNames) await getButton(page, `${habitName}, ${dayLabel},`).tap();
}

export async function resumeAndMarkDay(page: Page, date: string, habitNames: string[]) {
  await resumeOn(page, date);
  await markDay(page, date, habitNames);
}

export function getHabitHeader(page: Page, habitName: string) {
  return getButton(page, new RegExp(`^${habitName}, .*streak`));
}

export async function expectStreaks(page: Page, streaksByHabitName: Record<string, string>) {
  for (const [habitName, streak] of Object.entries(streaksByHabitName)) {
    await expect(getHabitHeader(page, habitName)).toHaveAccessibleName(
      new RegExp(`streak ${streak}$`),
    );
  }
}

/** Expects the Board with no sheet over it. */
export async function expectBoard(page: Page) {
  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
  await expect(page).toHaveURL('/');
}

export async function openNewHabit(page: Page, name: string) {
  await tapButtons(page, 'Add habit');
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
}

export async function openEditor(page: Page, habitName: string) {
  await getHabitHeader(page, habitName).tap();
  await tapButtons(page, 'Edit habit');
}

export async function selectOption(page: Page, name: string | RegExp) {
  await page.getByRole('radio', { name }).tap();
}

export async function toggleCheckboxes(page: Page, ...names: string[]) {
  for (const name of names) await page.getByRole('checkbox', { name }).tap();
}

export async function answerPrompt(page: Page, reason: string, note = '') {
  await toggleCheckboxes(page, reason);
  await page.getByLabel('Note').fill(note);
  await tapButtons(page, 'Save');
}

export async function closeRunSummary(page: Page, runLength: string) {
  await expect(page.getByText(`That run lasted ${runLength}`)).toBeVisible();
  await tapButtons(page, 'Keep going');
}

/** Returns every key and value that the app has stored. */
export function readStorageText(page: Page) {
  return page.evaluate(() => JSON.stringify(localStorage));
}
