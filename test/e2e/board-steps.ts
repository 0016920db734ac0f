import { expect } from './fixtures';

export async function expectBoardHabits(page, names) {
  const cells = page.getByRole('button', { name: /, Wednesday 13 January, / });
  const listNames = () =>
    cells.evaluateAll((elements) => elements.map(({ ariaLabel }) => ariaLabel.split(',')[0]));
  await expect.poll(listNames).toEqual(names);
}
