import { expect, test } from 'vitest';
import { createUniqueName, getLeastUsedColor, HABIT_COLORS } from './habit';

test('gives a new habit the least used colour', () => {
  expect(getLeastUsedColor(HABIT_COLORS.filter((color) => color !== 'lime'))).toBe('lime');
});

test('numbers a name that is taken', () => {
  expect(createUniqueName('Walk', new Set(['walk', 'walk 2']))).toBe('Walk 3');
});

test('keeps a numbered name within 40 characters', () => {
  expect(createUniqueName('a'.repeat(50), new Set(['a'.repeat(40)]))).toBe(`${'a'.repeat(38)} 2`);
});
