import { toIsoDate } from '@habit/core';
import { buildRecord, buildUserData } from '../support/builders';
import { expect, openApp, test, TODAY } from './fixtures';
import { getButton } from './page-steps';

async function addHabit(page, name, chooseOptions = async () => {}) {
  await getButton(page, 'Add habit').click();
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await chooseOptions();
  await getButton(page, 'Starts').click();
  await page.getByLabel('Starts picker').fill('2027-01-04');
  await getButton(page, 'Save habit').click();
}

function buildHabits(count, options = {}) {
  const createdAt = toIsoDate(TODAY - 1000);
  return buildUserData(
    Array.from({ length: count }, (_, index) =>
      buildRecord({ name: `Habit ${index}`, createdAt, days: 'd'.repeat(1000), ...options }),
    ),
  );
}

async function dragRight(page, locator) {
  const { x, y, height } = await locator.boundingBox();
  await page.mouse.move(x + 10, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + 200, y + height / 2, { steps: 10 });
}

test('three habits marked across two weeks keep their streaks after a reload', async ({ page }) => {
  await openApp(page);
  await addHabit(page, 'Walk');
  await addHabit(page, 'Sugar', () => page.getByRole('radio', { name: 'Break' }).click());
  await addHabit(page, 'Swim', async () => {
    await page.getByRole('radio', { name: 'Chosen days' }).click();
    await page.getByRole('checkbox', { name: 'Tuesday' }).click();
    await page.getByRole('checkbox', { name: 'Thursday' }).click();
  });
  const tapDays = async (name, days) => {
    for (const day of days)
      await getButton(page, new RegExp(`^${name}, \\w+ ${day} January`)).click();
  };

  await tapDays('Walk', [7, 8, 9, 10, 11, 12, 13]);
  await tapDays('Sugar', [9]);
  await tapDays('Swim', [7, 12]);
  await getButton(page, 'Earlier week').click();
  await tapDays('Walk', [4, 5, 6]);
  await tapDays('Swim', [5]);
  await page.reload();

  await expect(page.getByLabel('Walk, streak 10 days')).toBeAttached();
  await expect(page.getByLabel('Sugar, Breaking, streak 3 days clean')).toBeAttached();
  await expect(page.getByLabel('Swim, Tue, Thu, streak 3 days')).toBeAttached();
});

test('the page follows a drag', async ({ page }) => {
  await openApp(page, { data: buildHabits(1) });
  const cell = getButton(page, 'Habit 0, Thursday 7 January');
  const { x: startX } = await cell.boundingBox();

  await dragRight(page, cell);

  await expect.poll(async () => (await cell.boundingBox()).x).toBeGreaterThan(startX + 100);
});

test('a swipe that starts on a cell turns the page and marks nothing', async ({ page }) => {
  await openApp(page, { data: buildHabits(1) });

  await dragRight(page, getButton(page, 'Habit 0, Thursday 7 January'));
  await page.mouse.up();

  await expect(page.getByText('31 Dec – 6 Jan')).toBeVisible();
  await expect(page.getByText('1,000 days')).toBeVisible();
});

test('a long press on a cell opens Habit detail and marks nothing', async ({ page }) => {
  await openApp(page, { data: buildHabits(1) });

  await getButton(page, 'Habit 0, Wednesday 13 January').click({ delay: 1500 });

  await expect(page).toHaveURL(/habits\/habit-0$/);
  await page.goBack();
  await expect(getButton(page, 'Habit 0, Wednesday 13 January, clear')).toBeVisible();
});

test('with 30 habits, rows match the header after scrolling and paging', async ({ page }) => {
  await openApp(page, { data: buildHabits(30) });
  async function scrollUntilVisible(name, distance) {
    await page.mouse.move(200, 500);
    await expect(async () => {
      await page.mouse.wheel(0, distance);
      await expect(getButton(page, name)).toBeInViewport({ ratio: 1, timeout: 500 });
    }).toPass();
  }

  await scrollUntilVisible('Habit 29, Wednesday 13 January', 800);
  await getButton(page, 'Earlier week').click();
  await scrollUntilVisible('Habit 0, Wednesday 6 January', -800);

  await expect(page.getByRole('button', { name: /Wednesday 13 January/ })).toHaveCount(0);
});

test.describe('at 320 pt with 200% text, a 40-character name and a streak of 1,000', () => {
  const name = 'Practise the piano before breakfast time';
  test.use({ viewport: { width: 320, height: 640 }, textScale: 2 });

  test('the name, the streak and the cells do not overlap', async ({ page }) => {
    await openApp(page, { data: buildHabits(1, { name }) });

    const nameBox = await page.getByText(name).boundingBox();
    const streakBox = await page.getByText('1,000 days').boundingBox();
    const cellBox = await getButton(page, /13 January/).boundingBox();

    const isStreakBeside = streakBox.x >= nameBox.x + nameBox.width;
    const isStreakBelow = streakBox.y >= nameBox.y + nameBox.height;
    expect(isStreakBeside || isStreakBelow).toBe(true);
    expect(cellBox.y).toBeGreaterThanOrEqual(
      Math.max(nameBox.y + nameBox.height, streakBox.y + streakBox.height),
    );
  });

  test('all seven cells can be tapped', async ({ page }) => {
    await openApp(page, { data: buildHabits(1, { name }) });

    for (const day of [7, 8, 9, 10, 11, 12, 13])
      await getButton(page, new RegExp(` ${day} January`)).tap();

    await expect(getButton(page, /rest day$/)).toHaveCount(6);
    await expect(getButton(page, /13 January, done$/)).toBeVisible();
  });
});
