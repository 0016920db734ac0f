import { expect, test, vi } from 'vitest';
import { buildRecord } from '../../../../../../test/support/builders';
import { openDialogue } from '../../../../../../test/support/built-in-dialogue';
import { meetsHabitConditions } from './habit-conditions';

vi.mock('./habit-conditions', { spy: true });

test('checks each member of a long list at most twice', async () => {
  const memberCount = 50;
  const dialogue = openDialogue([buildRecord({ name: 'Walk' })]);

  const { calls } = await dialogue.sendMessages(
    `I did my ${Array(memberCount).fill('walk').join(', ')}`,
  );

  expect(calls).toEqual(['Walk done Wed 10']);
  expect(meetsHabitConditions.mock.calls.length).toBeLessThanOrEqual(2 * memberCount);
});
