import fc from 'fast-check';
import { expect, test } from 'vitest';
import { recordArbitrary } from '../../../../test/support/arbitraries';
import { buildContext, buildRecord } from '../../../../test/support/builders';
import { countTags, listCountedReflections } from './counted-reflections';

const context = buildContext('2026-06-04');

test('counts an answer to a miss', () => {
  const record = buildRecord({ days: 'd.d', reflections: [{ date: '2026-06-02' }] });

  expect(listCountedReflections(record, context)).toEqual(record.reflections);
});

test('leaves out a dismissed reflection', () => {
  const record = buildRecord({
    days: 'd.d',
    reflections: [{ date: '2026-06-02', dismissed: true }],
  });

  expect(listCountedReflections(record, context)).toEqual([]);
});

test('leaves out a reflection whose day has been corrected', () => {
  const record = buildRecord({ days: 'ddd', reflections: [{ date: '2026-06-02' }] });

  expect(listCountedReflections(record, context)).toEqual([]);
});

test('orders tags by descending count', () => {
  const { reflections } = buildRecord({
    reflections: [
      { date: '2026-06-01', tags: ['time', 'mood'] },
      { date: '2026-06-02', tags: ['mood'] },
    ],
  });

  expect(countTags(reflections)).toEqual([
    { tag: 'mood', count: 2 },
    { tag: 'time', count: 1 },
  ]);
});

test('tag counts sum to the number of tags given', () => {
  fc.assert(
    fc.property(recordArbitrary, ({ reflections }) => {
      const total = countTags(reflections).reduce((sum, { count }) => sum + count, 0);

      expect(total).toBe(reflections.flatMap(({ tags }) => tags).length);
    }),
  );
});
