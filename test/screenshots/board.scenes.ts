import { HABIT_COLORS, toIsoDate } from '@habit/core';
import { createDemoData } from '../../dev/demo-data';
import { expect, openApp, test, TODAY } from '../e2e/fixtures';
import { buildRecord, buildUserData } from '../support/builders';
import { captureScene } from './capture-scene';

test('empty Board', async ({ page }) => {
  await openApp(page);
  await expect(page.getByText('No habits yet')).toBeVisible();
  await captureScene(page, 'board-empty');

  await page.getByRole('button', { name: 'Walk' }).click();
  await page.getByRole('button', { name: 'Walk, Wednesday 13 January' }).click();
  await captureScene(page, 'board-one-habit-done');

  await page.getByRole('button', { name: 'Walk, Monday 11 January' }).click();
  await captureScene(page, 'board-before-start');
});

test('Board', async ({ page }) => {
  await openApp(page, { data: createDemoData(TODAY) });
  await expect(page.getByText('7 – 13 January')).toBeVisible();
  await captureScene(page, 'board');

  await page.getByRole('button', { name: 'Earlier week' }).click();
  await captureScene(page, 'board-earlier-week');
});

test('Board with 30 habits and long names', async ({ page }) => {
  const records = Array.from({ length: 30 }, (_, index) =>
    buildRecord({
      name:
        index % 2 === 0
          ? `Practise the piano before breakfast no ${index}`.slice(0, 40)
          : `Habit ${index}`,
      id: `habit-${index}`,
      color: HABIT_COLORS[index % HABIT_COLORS.length],
      kind: index % 3 === 2 ? 'break' : 'build',
      createdAt: toIsoDate(TODAY - 1000),
      days: index % 3 === 2 ? '' : 'd'.repeat(1000),
    }),
  );
  await openApp(page, { data: buildUserData(records) });
  await expect(page.getByText('7 – 13 January')).toBeVisible();
  await captureScene(page, 'board-long-content');
});
