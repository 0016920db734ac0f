import { createDemoData } from '../../dev/demo-data';
import { openApp, test, TODAY } from '../e2e/fixtures';
import { captureScene } from './capture-scene';

test('new habit', async ({ page }) => {
  await openApp(page, { data: createDemoData(TODAY), path: '/habits/new' });
  await page.getByRole('radio', { name: 'Chosen days' }).click();
  await page.getByRole('button', { name: 'Save habit' }).click();
  await captureScene(page, 'editor-errors');

  await page
    .getByRole('textbox', { name: 'Name' })
    .fill('Practise the piano before breakfast time');
  await captureScene(page, 'editor-long-name');

  await page.getByRole('textbox', { name: 'Name' }).fill('Yoga');
  for (const name of ['Monday', 'Wednesday', 'Friday']) {
    await page.getByRole('checkbox', { name }).click();
  }
  await captureScene(page, 'editor-new');

  await page.getByRole('button', { name: 'Close' }).click();
  await captureScene(page, 'editor-discard');
});

test('edit habit', async ({ page }) => {
  await openApp(page, { data: createDemoData(TODAY), path: '/habits/walk/edit' });
  await page.getByRole('radio', { name: 'Times a week' }).click();
  await page.getByRole('button', { name: 'Delete' }).scrollIntoViewIfNeeded();
  await captureScene(page, 'editor-schedule-warning');

  await page.getByRole('button', { name: 'Delete' }).click();
  await captureScene(page, 'editor-delete');
});
