import { buildRecordEndingOn, buildUserData } from '../support/builders';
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

test('a break after a week away keeps the run', async ({ page }) => {
  await openApp(page, { data: buildData('ddddd') });
  await getButton(page, 'Walk, Wednesday 13 January').click();

  await page.clock.setFixedTime('2027-01-20T09:41:00Z');
  await page.reload();
  await getButton(page, 'Take a break').click();

  await expect(getButton(page, 'Walk, streak 6 days')).toBeVisible();
});
