import { buildRecord, buildUserData } from '../support/builders';
import { expectBoardHabits } from './board-steps';
import { expect, openApp, test } from './fixtures';

async function dragHabit(page, habitId, targetHabitId) {
  const handle = page.getByTestId(`drag-handle-${habitId}`);
  await handle.hover();
  const target = await page.getByTestId(`drag-handle-${targetHabitId}`).boundingBox();
  // The list ignores a press until it has measured its rows.
  await expect(async () => {
    await page.mouse.up();
    await page.mouse.down();
    await expect
      .poll(async () => (await handle.boundingBox()).width, { timeout: 5000 })
      .toBeGreaterThan(target.width);
  }).toPass();
  await page.mouse.move(target.x + target.width / 2, target.y + target.height * 0.75, {
    steps: 20,
  });
  await expect
    .poll(async () => (await page.getByTestId(`drag-handle-${targetHabitId}`).boundingBox()).y)
    .not.toBe(target.y);
  await page.mouse.up();
}

test('dragging a habit reorders the Board', async ({ page }) => {
  const data = buildUserData(
    ['Walk', 'Read', 'Swim'].map((name) =>
      buildRecord({ name, createdAt: '2027-01-11', days: 'drd' }),
    ),
  );
  await openApp(page, { data, path: '/reorder' });

  await dragHabit(page, 'walk', 'swim');

  await expect(page.getByRole('button', { name: 'Move Walk down' })).toBeDisabled();
  await page.goto('/');
  await expectBoardHabits(page, ['Read', 'Swim', 'Walk']);
});
