import { getMark, toDayNumber } from '@habit/core';
import { createDemoData } from '../../dev/demo-data';
import { buildRecord, buildUserData } from '../support/builders';
import { getMessageBox, getReplies, sendMessage } from './assistant-steps';
import { TODAY } from './fixtures';
import { readStoredData } from './read-stored-data';
import { expect, openSignedInApp, test } from './server-fixtures';

const createdAt = '2027-01-09';
const data = buildUserData([
  buildRecord({
    name: 'Walk',
    createdAt,
    days: 'd.dd',
    reflections: [{ date: '2027-01-10', dismissed: true }],
  }),
  buildRecord({ name: 'Read fiction', createdAt, days: 'dddd' }),
  buildRecord({ name: 'Read poetry', createdAt, days: 'dddd' }),
]);

test.describe('chat', () => {
  test.beforeEach(({ page, server }) =>
    openSignedInApp(page, server, { path: '/assistant', data }),
  );

  test('marks the most recent Sunday, with the assistant as the source', async ({ page }) => {
    await sendMessage(page, 'Check in my walk on Sunday');

    await expect(page.getByText('Marked Walk done Sun 10 Jan')).toBeVisible();
    const [walk] = (await readStoredData(page)).records;
    expect(getMark(walk.marks, toDayNumber('2027-01-10'))).toMatchObject({
      state: 'done',
      source: 'assistant',
    });
  });

  test('shows the offline message and disables the input without a connection', async ({
    page,
  }) => {
    await expect(getMessageBox(page)).toBeEditable();

    await page.context().setOffline(true);

    await expect(page.getByText('Assistant needs a connection')).toBeVisible();
    await expect(getMessageBox(page)).not.toBeEditable();
  });

  test('asks which habit is meant and understands the answer', async ({ page }) => {
    await sendMessage(page, 'Mark reading done');
    await sendMessage(page, 'the fiction one');

    await expect(page.getByText('Marked Read fiction done today', { exact: true })).toBeVisible();
  });

  test("answers a question about one day, with the habit's row", async ({ page }) => {
    await sendMessage(page, 'Did I walk on Monday?');

    await expect(getReplies(page).last()).toContainText(/you did Walk on Monday/i);
    await expect(page.getByRole('img', { name: 'Walk, Monday 11 January, done' })).toBeVisible();
  });

  test("sends a message with the keyboard's send key", async ({ page }) => {
    await getMessageBox(page).fill('How was my week?');
    await getMessageBox(page).press('Enter');

    await expect(getReplies(page)).toHaveCount(1);
  });

  test('adds a habit to the Board', async ({ page }) => {
    await sendMessage(page, 'Add yoga three times a week');
    await page.getByRole('button', { name: 'Back' }).click();

    await expect(page.getByRole('button', { name: /^Yoga, 0 of 3 this week/ })).toBeVisible();
  });

  test('explains why a day cannot be marked', async ({ page }) => {
    await sendMessage(page, 'I walked on 2 January');

    await expect(getReplies(page).last()).toContainText('Walk starts on 9 January 2027');
  });
});

test('analyses misses and keeps the pattern across a restart', async ({ page, server }) => {
  await openSignedInApp(page, server, { path: '/habits/read', data: createDemoData(TODAY) });
  const pattern = page.getByText(
    /Low energy is behind 4 of these 6 misses.*“worked late” in 3 notes/,
  );

  await page.getByRole('button', { name: 'Analyse misses' }).click();
  await expect(pattern).toBeVisible();
  await page.reload();

  await expect(pattern).toBeVisible();
});
