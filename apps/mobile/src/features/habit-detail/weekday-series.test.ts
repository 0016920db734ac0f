import { expect, test } from 'vitest';
import { buildContext, buildRecord } from '../../../../../test/support/builders';
import { createWeekdaySeries } from './weekday-series';

// Records start on Monday 1 June 2026, three weeks earlier.
const context = buildContext('2026-06-22');

test('names the one hardest weekday', () => {
  const record = buildRecord({ days: 'dddd.dd dddd.dd ddddddd' });

  expect(createWeekdaySeries(record, context).caption).toBe('Fridays are hardest.');
});

test('names no weekday when all are equal', () => {
  const record = buildRecord({ days: 'd'.repeat(21) });

  expect(createWeekdaySeries(record, context).caption).toBe('Share of due days done.');
});

test('names no weekday after a single week', () => {
  const series = createWeekdaySeries(buildRecord({ days: 'dddd.dd' }), buildContext('2026-06-08'));

  expect(series.caption).toBe('Share of due days done.');
});

test('shows counts for a weekly habit', () => {
  const record = buildRecord({ scheduleType: 'weeklyCount', days: 'd.d.... d' });

  const labels = createWeekdaySeries(record, context).bars.map(({ label }) => label);

  expect(labels).toEqual(['2', '0', '1', '0', '0', '0', '0']);
});
