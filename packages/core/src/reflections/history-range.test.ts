import { expect, test } from 'vitest';
import { buildRecord } from '../../../../test/support/builders';
import { toDayNumber, toIsoDate } from '../calendar';
import { getHistoryRange } from './history-range';

const TODAY = toDayNumber('2026-12-01');
const toDates = ({ startDay, endDay }) => [toIsoDate(startDay), toIsoDate(endDay)];

test('the history of an archived habit ends the day before it was archived', () => {
  const record = buildRecord({ days: 'd', archivedAt: '2026-06-05' });

  expect(toDates(getHistoryRange(record, TODAY))).toEqual(['2026-06-01', '2026-06-04']);
});

test('the history of an archived habit includes a mark on the day it was archived', () => {
  const record = buildRecord({ days: 'ddddd', archivedAt: '2026-06-05' });

  expect(toDates(getHistoryRange(record, TODAY))).toEqual(['2026-06-01', '2026-06-05']);
});

test('the history of a habit that starts after today is its first day', () => {
  const record = buildRecord({ createdAt: '2026-12-02' });

  expect(toDates(getHistoryRange(record, TODAY))).toEqual(['2026-12-02', '2026-12-02']);
});
