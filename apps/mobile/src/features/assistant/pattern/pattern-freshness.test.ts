import { MAX_ANALYSIS_REFLECTION_COUNT } from '@habit/core';
import { expect, test } from 'vitest';
import { isReportOutOfDate } from './pattern-freshness';

const REPORT = { basedOnCount: 3, createdAt: '2026-06-10T12:00:00.000Z' };
const EARLIER = { createdAt: '2026-06-09T12:00:00.000Z' };
const LATER = { createdAt: '2026-06-11T12:00:00.000Z' };

test('a report of unchanged reflections is current', () => {
  expect(isReportOutOfDate(REPORT, [EARLIER, EARLIER, EARLIER])).toBe(false);
});

test('a report is out of date when the number of reflections differs', () => {
  expect(isReportOutOfDate(REPORT, [EARLIER, EARLIER, EARLIER, EARLIER])).toBe(true);
});

test('a report is out of date when a reflection was replaced', () => {
  expect(isReportOutOfDate(REPORT, [EARLIER, EARLIER, LATER])).toBe(true);
});

test('a report of the largest request is current although the habit has more reflections', () => {
  const report = { ...REPORT, basedOnCount: MAX_ANALYSIS_REFLECTION_COUNT };

  expect(isReportOutOfDate(report, Array(report.basedOnCount + 1).fill(EARLIER))).toBe(false);
});
