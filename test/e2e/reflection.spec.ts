import { buildRecordEndingOn, buildUserData } from '../support/builders';
import { buildTenYearRecord } from '../support/long-history';
import { expect, NOW, openApp, test, TODAY } from './fixtures';
import { getButton } from './page-steps';

/** Returns data with the habit Walk, whose `days` end yesterday. */
function buildData(days) {
  return buildUserData([buildRecordEndingOn(TODAY - 1, { days })]);
}

test('an answer to the miss prompt is listed in Habit detail after a restart', async ({ page }) => {
  await openApp(page, { data: buildData('ddd.') });

  await page.getByRole('checkbox', { name: 'Energy' }).click();
  await page.getByLabel('Note').fill('Worked late');
  await getButton(page, 'Save').click();
  await expect(page.getByText('That run lasted 3 days')).toBeVisible();
  await getButton(page, 'Keep going').click();
  await expect(page).toHaveURL('/');
  await page.reload();
  await getButton(page, 'Walk, streak').click();

  await expect(getButton(page, 'Worked late')).toContainText('Energy');
});

test('dragging the prompt away postpones it to the next launch', async ({ page }) => {
  await openApp(page, { data: buildData('.') });
  const question = page.getByText('What got in the way?');

  await question.hover();
  // The preview's sheet ignores drags for 500 ms of the page's clock, which is frozen.
  await page.clock.setFixedTime(Date.parse(NOW) + 1000);
  await page.mouse.down();
  await page.mouse.move(195, 840, { steps: 10 });
  await page.mouse.up();
  await expect(page).toHaveURL('/');
  await page.reload();

  await expect(question).toBeVisible();
});

test('runs of 2, 3, 2, 5, 6, 7 show best 7, restarts 5 and a longer trend', async ({ page }) => {
  await openApp(page, { path: '/habits/walk', data: buildData('dd.ddd.dd.ddddd.dddddd.ddddddd') });

  await expect(page.getByLabel('Best run: 7')).toBeVisible();
  await expect(page.getByLabel('Restarts: 5')).toBeVisible();
  await expect(page.getByText('Getting longer')).toBeVisible();
});

test('an archived habit leaves the Board, keeps its marks and can be restored', async ({
  page,
}) => {
  await openApp(page, { data: buildData('ddrd') });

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

test('a break after a week away keeps the run', async ({ page }) => {
  await openApp(page, { data: buildData('ddddd') });
  await getButton(page, 'Walk, Wednesday 13 January').click();

  await page.clock.setFixedTime('2027-01-20T09:41:00Z');
  await page.reload();
  await getButton(page, 'Take a break').click();

  await expect(getButton(page, 'Walk, streak 6 days')).toBeVisible();
});
