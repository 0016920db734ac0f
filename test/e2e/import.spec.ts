import { expect, openApp, test } from './fixtures';
import { buildLargeFile, chooseFile, LOOP_ZIP } from './import-steps';

test('habits from a Loop zip are on the Board after a restart', async ({ page }) => {
  await openApp(page);
  await page.getByRole('button', { name: 'Restore or import' }).click();
  await page.getByRole('button', { name: /another app/i }).click();
  await chooseFile(page, 'Loop Habits CSV.zip', LOOP_ZIP);

  await page.getByRole('button', { name: 'Import 3 habits' }).click();
  await page.getByRole('button', { name: 'Go to your board' }).click();
  await expect(page).toHaveURL('/');
  await page.reload();

  await expect(page.getByLabel('Meditate, Wednesday 13 January, done')).toBeVisible();
});

test('undoing an import empties the Board again', async ({ page }) => {
  await openApp(page, { path: '/settings' });
  await page.getByRole('button', { name: 'Import from another app' }).click();
  await chooseFile(page, 'Loop Habits CSV.zip', LOOP_ZIP);
  await page.getByRole('button', { name: 'Import 3 habits' }).click();

  await page.getByRole('button', { name: 'Undo import' }).click();
  await page.getByRole('button', { name: 'Undo', exact: true }).click();
  await expect(page.getByText('Bring your history')).toBeVisible();
  await page.goto('/');

  await expect(page.getByText('No habits yet')).toBeVisible();
});

test('a large file shows partial progress before its preview', async ({ page }) => {
  await openApp(page, { path: '/import' });
  const partialProgress = page.waitForFunction(() => {
    const percent = Number(document.querySelector('[role=progressbar]')?.ariaValueNow);
    return percent > 0 && percent < 100;
  });

  await chooseFile(page, 'habits.csv', buildLargeFile(200));

  await partialProgress;
  await expect(page.getByText('200 habits from HabitBull')).toBeVisible({ timeout: 30_000 });
});
