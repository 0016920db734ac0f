import { toIsoDate } from '@habit/core';
import { createDemoData } from '../../dev/demo-data';
import { expect, openApp, test, TODAY } from '../e2e/fixtures';
import { getButton } from '../e2e/page-steps';
import { buildRecord, buildRecordEndingOn, buildUserData } from '../support/builders';
import { buildTenYearRecord } from '../support/long-history';
import { captureScene } from './capture-scene';

/** Builds a record whose `days` end yesterday. */
function buildPastRecord(options) {
  return buildRecordEndingOn(TODAY - 1, options);
}

const pressLastButton = (page, name) => getButton(page, name).last().click();

test('miss prompt and run summary', async ({ page }) => {
  const read = buildPastRecord({
    name: 'Read',
    color: 'indigo',
    days: 'dd.ddd.dddd.dddddd.ddddddddd.',
    reflections: [{ date: toIsoDate(TODAY - 11), dismissed: true }],
  });
  const sugar = buildPastRecord({ name: 'Sugar', kind: 'break', color: 'pink', days: '.....s.' });
  const walk = buildPastRecord({ name: 'Walk', days: 'dddddddddrdd' });
  await openApp(page, { data: buildUserData([walk, read, sugar]) });
  await page.getByRole('checkbox', { name: 'Energy' }).click();
  await captureScene(page, 'miss-prompt');

  await pressLastButton(page, 'Save');
  await expect(page.getByText('That run lasted 9 days')).toBeVisible();
  await captureScene(page, 'run-summary');

  await pressLastButton(page, 'Keep going');
  await pressLastButton(page, 'Save');
  await captureScene(page, 'miss-prompt-slip-invalid');

  await pressLastButton(page, 'Skip');
  await captureScene(page, 'run-summary-first-run');
});

test('miss prompt of a weekly habit', async ({ page }) => {
  const gym = buildPastRecord({
    name: 'Gym',
    color: 'orange',
    scheduleType: 'weeklyCount',
    timesPerWeek: 3,
    days: 'd.d.d........dd.',
  });
  const read = buildPastRecord({ name: 'Read', color: 'indigo', days: 'd....dddd' });
  await openApp(page, { data: buildUserData([gym, read]) });
  await page.getByLabel('Note').fill('The gym was shut for repairs, and then I caught a cold');
  await captureScene(page, 'miss-prompt-week');

  await pressLastButton(page, 'I did it');
  await pressLastButton(page, 'Gym, Tuesday 5 January');
  await captureScene(page, 'miss-prompt-week-correction');
});

test('break offer', async ({ page }) => {
  await openApp(page, { data: createDemoData(TODAY) });
  await expect(page.getByText('7 – 13 January')).toBeVisible();
  await page.clock.setFixedTime('2027-01-20T09:41:00Z');
  await page.reload();
  await expect(page.getByText('Welcome back')).toBeVisible();
  await captureScene(page, 'break-offer');

  await pressLastButton(page, 'Choose days and habits');
  await captureScene(page, 'break-offer-choices');
});

test('Take a break', async ({ page }) => {
  await openApp(page, { path: '/take-break', data: createDemoData(TODAY) });
  await expect(page.getByText('Away, unwell or just busy?')).toBeVisible();
  await captureScene(page, 'take-break');
});

test('Take a break without habits', async ({ page }) => {
  await openApp(page, { path: '/take-break' });
  await expect(page.getByText('Nothing to pause yet')).toBeVisible();
  await captureScene(page, 'take-break-empty');
});

test('Habit detail', async ({ page }) => {
  await openApp(page, { path: '/habits/read', data: createDemoData(TODAY) });
  await expect(page.getByRole('heading', { name: 'Your runs' })).toBeVisible();
  await captureScene(page, 'habit-detail');

  await page.getByRole('button', { name: 'Dinner ran late' }).scrollIntoViewIfNeeded();
  await captureScene(page, 'habit-detail-reflections');

  await pressLastButton(page, 'Dinner ran late');
  await captureScene(page, 'reflection-editor');
});

for (const [habitId, sceneName] of [
  ['sugar', 'habit-detail-break'],
  ['gym', 'habit-detail-weekly'],
  ['meditate', 'habit-detail-one-run'],
  ['spanish', 'habit-detail-archived'],
]) {
  test(sceneName, async ({ page }) => {
    await openApp(page, { path: `/habits/${habitId}`, data: createDemoData(TODAY) });
    await expect(page.getByRole('heading', { name: 'Your runs' })).toBeVisible();
    await captureScene(page, sceneName);
  });
}

test('Habit detail of a new habit with a long name', async ({ page }) => {
  const name = 'Practise the piano before breakfast time';
  const record = buildRecord({ id: 'piano', name, color: 'red', createdAt: toIsoDate(TODAY) });
  await openApp(page, { path: '/habits/piano', data: buildUserData([record]) });
  await expect(page.getByRole('heading', { name: 'Your runs' })).toBeVisible();
  await captureScene(page, 'habit-detail-new');
});

test('Habit detail of a deleted habit', async ({ page }) => {
  await openApp(page, { path: '/habits/deleted' });
  await expect(page.getByText('Habit not found')).toBeVisible();
  await captureScene(page, 'habit-detail-not-found');
});

test('ten years of history', async ({ page }) => {
  await openApp(page, { path: '/habits/walk', data: buildUserData([buildTenYearRecord(TODAY)]) });
  await page.getByRole('radio', { name: 'All 300' }).click();
  await captureScene(page, 'habit-detail-300-runs');

  await pressLastButton(page, 'All history');
  await page.getByRole('radio', { name: '2024' }).click();
  await captureScene(page, 'history-year');

  await pressLastButton(page, 'March 2024');
  await captureScene(page, 'history-month');

  await pressLastButton(page, 'Back');
  await pressLastButton(page, 'See all');
  await captureScene(page, 'reflections');

  await page.getByRole('radio', { name: 'To answer' }).click();
  await captureScene(page, 'reflections-to-answer');
});

test('Archive', async ({ page }) => {
  const activeSpanish = buildRecord({ id: 'active', name: 'Spanish', createdAt: toIsoDate(TODAY) });
  const data = buildUserData([...createDemoData(TODAY).records, activeSpanish]);
  await openApp(page, { path: '/archive', data });
  await expect(page.getByText('Cold shower')).toBeVisible();
  await captureScene(page, 'archive');

  await pressLastButton(page, 'Restore Spanish');
  await captureScene(page, 'archive-rename');
});

test('empty Archive', async ({ page }) => {
  await openApp(page, { path: '/archive' });
  await expect(page.getByText('Nothing archived')).toBeVisible();
  await captureScene(page, 'archive-empty');
});
