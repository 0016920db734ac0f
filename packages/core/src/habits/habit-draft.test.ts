import { expect, test } from 'vitest';
import { buildRecord, buildUserData } from '../../../../test/support/builders';
import { toDayNumber } from '../calendar';
import { createHabitDraft, createHabitDraftSchema, toHabitDraft } from './habit-draft';

const today = toDayNumber('2026-06-10');
const walk = buildRecord({ name: 'Walk', createdAt: '2026-06-01', days: '..d' });
const data = buildUserData([walk, buildRecord({ name: 'Swim', archivedAt: '2026-06-05' })]);

function listInvalidFields(fields, habitId?) {
  const draft = habitId
    ? toHabitDraft(walk.habit)
    : { ...createHabitDraft(data, today), name: 'Yoga' };
  const result = createHabitDraftSchema(data, today, habitId).safeParse({ ...draft, ...fields });
  return result.error?.issues.map((issue) => issue.path[0]) ?? [];
}

test.each([
  ['a blank name', { name: '  ' }, 'name'],
  ['a name of 41 characters', { name: 'a'.repeat(41) }, 'name'],
  ['an active habit’s name in another case', { name: ' WALK ' }, 'name'],
  ['chosen days with no day', { scheduleType: 'weekdays' }, 'weekdays'],
  [
    'a weekly count for a break habit',
    { kind: 'break', scheduleType: 'weeklyCount' },
    'scheduleType',
  ],
  ['a start in the future', { createdAt: '2026-06-11' }, 'createdAt'],
])('a new habit cannot have %s', (_description, fields, expectedField) => {
  expect(listInvalidFields(fields)).toEqual([expectedField]);
});

test.each([
  ['an archived habit’s name', { name: 'Swim' }],
  ['a name of 40 emoji', { name: '🏊'.repeat(40) }],
  ['a start last year', { createdAt: '2025-01-01' }],
])('a new habit can have %s', (_description, fields) => {
  expect(listInvalidFields(fields)).toEqual([]);
});

test('a habit with marks keeps its kind', () => {
  expect(listInvalidFields({ kind: 'break' }, 'walk')).toEqual(['kind']);
});

test('the start can move up to the first mark', () => {
  expect(listInvalidFields({ createdAt: '2026-06-03' }, 'walk')).toEqual([]);
});

test('the start cannot move past the first mark', () => {
  expect(listInvalidFields({ createdAt: '2026-06-04' }, 'walk')).toEqual(['createdAt']);
});
