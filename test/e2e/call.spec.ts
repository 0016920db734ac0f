import type { Page } from '@playwright/test';
import {
  dropCallWhen,
  getMicrophone,
  getVisibleText,
  hasToolResults,
  openAssistant,
  speakText,
  startCall,
} from './call-steps';
import { expect, test } from './server-fixtures';

function getDoneChip(page: Page, habitName: string) {
  return page.getByRole('button', { name: `Undo: Marked ${habitName} done today` });
}

test('a call marks a day, asks a follow-up question and reads a summary', async ({
  page,
  server,
}) => {
  await openAssistant(page, server);
  await startCall(page);

  await speakText(page, 'um i meditated this morning');
  await expect(getDoneChip(page, 'Meditate')).toBeVisible();

  await speakText(page, 'mark today as done');
  await expect(getVisibleText(page, /which habit/i)).toBeVisible();
  await speakText(page, 'read');
  await expect(getDoneChip(page, 'Read')).toBeVisible();

  await speakText(page, 'how is meditate going');
  await expect(getVisibleText(page, /^Meditate is at 7 days/)).toBeVisible();

  await page.getByRole('button', { name: 'Hang up' }).click();
  await expect(getMicrophone(page)).toBeHidden();
  await expect(page).toHaveURL(/assistant$/);
  await expect(getVisibleText(page, 'um i meditated this morning')).toBeVisible();

  await page.goto('/');
  for (const name of ['Meditate', 'Read']) {
    const cell = page.getByRole('button', { name: `${name}, Wednesday 13 January, done` });
    await expect(cell).toBeVisible();
  }
});

test('a drop during a tool call keeps the change, and the chat finishes the exchange', async ({
  page,
  server,
}) => {
  await dropCallWhen(page, hasToolResults);
  await openAssistant(page, server);
  await startCall(page);

  await speakText(page, 'i meditated this morning');
  await expect(page.getByText('The call dropped')).toBeVisible();
  await page.getByRole('button', { name: 'Type instead' }).click();
  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(getVisibleText(page, /7 days/)).toBeVisible();
  await expect(getDoneChip(page, 'Meditate')).toHaveCount(1);
});

test('a drop before the turn changes nothing until the chat sends the words again', async ({
  page,
  server,
}) => {
  await dropCallWhen(page, (frameText) => frameText.includes('turnRequest'));
  await openAssistant(page, server);
  await startCall(page);

  await speakText(page, 'i meditated this morning');
  await expect(page.getByText('Not answered, so nothing changed')).toBeVisible();
  await page.getByRole('button', { name: 'Type instead' }).click();
  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(getDoneChip(page, 'Meditate')).toHaveCount(1);
});
