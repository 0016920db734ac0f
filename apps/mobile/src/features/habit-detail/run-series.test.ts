import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createOverviewSeries, createRecentSeries } from './run-series';

const lengthsArbitrary = fc.array(fc.integer({ min: 1, max: 400 }), {
  minLength: 1,
  maxLength: 400,
  size: 'max',
});
const buildStatistics = (runLengths) => ({ runLengths, unit: 'day' });

test('the recent series highlights the requested run, however old', () => {
  fc.assert(
    fc.property(lengthsArbitrary, fc.nat(), (lengths, seed) => {
      const runIndex = seed % lengths.length;

      const { bars } = createRecentSeries(buildStatistics(lengths), runIndex);

      expect(bars.filter((bar) => bar.isHighlighted)).toMatchObject([{ value: lengths[runIndex] }]);
    }),
  );
});

test('the overview has at most 30 bars', () => {
  fc.assert(
    fc.property(lengthsArbitrary, (lengths) => {
      expect(createOverviewSeries(buildStatistics(lengths)).bars.length).toBeLessThanOrEqual(30);
    }),
  );
});

test('the overview averages groups counted back from the latest run', () => {
  const lengths = [9, ...Array(28).fill(1), 2, 5];

  const values = createOverviewSeries(buildStatistics(lengths)).bars.map(({ value }) => value);

  expect([values.at(0), values.at(-1)]).toEqual([9, 3.5]);
});
