import { buildRecordEndingOn, buildUserData } from '../support/builders';
import { buildTenYearRecord } from '../support/long-history';
import { expect, openApp, test, TODAY } from './fixtures';
import { getButton } from './page-steps';

test('runs of 2, 3, 2, 5, 6, 7 show best 7, restarts 5 and a longer trend', async ({ page }) => {
  const record = buildRecordEndingOn(TODAY - 1, { days: 'dd.ddd.dd.ddddd.dddddd.ddddddd' });
  await openApp(page, { path: '/habits/walk', data: buildUserData([record]) });

  await expect(page.getByLabel('Best run: 7')).toBeVisible();
  await expect(page.getByLabel('Restarts: 5')).toBeVisible();
  await expect(page.getByText('Getting longer')).toBeVisible();
});

test('an archived habit leaves the Board, keeps its marks and can be restored', async ({
  page,
}) => {
  await openApp(page, { data: buildUserData([buildRecordEndingOn(TODAY - 1, { days: 'ddrd' })]) });

  await getButton(page, 'Walk, streak').click();
  await getButton(page, 'Edit habit').click();
  await getButton(page, /^Archive/).click();
  await expect(page.getByText('No habits yet')).toBeVisible();
  await page.goto('/archive');
  await expect(getButton(page, 'January 2027, 3 done · 1 rest · 0 missed')).toBeVisible();
  await getButton(page, 'Restore Walk').click();
  await getButton(page, 'Back').click();

  await expect(getButton(page, 'Walk, streak 3 days')).toBeVisible();
});

test('a day nine years ago is corrected from the history calendar', async ({ page }) => {
  await openApp(page, { path: '/habits/walk', data: buildUserData([buildTenYearRecord(TODAY)]) });

  await getButton(page, 'All history').click();
  await page.getByRole('radio', { name: '2018' }).click();
  await getButton(page, 'March 2018').click();
  await getButton(page, 'Walk, Thursday 15 March, done').click();

  await expect(getButton(page, 'Walk, Thursday 15 March, rest day')).toBeVisible();
});
