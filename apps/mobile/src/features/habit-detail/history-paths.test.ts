import { toDayNumber } from '@habit/core';
import { expect, test } from 'vitest';
import { buildContext, buildRecord } from '../../../../../test/support/builders';
import { createHistoryPaths } from './history-paths';

const originDay = toDayNumber('2026-06-01');
const range = { startDay: originDay, endDay: originDay + 13 };
const context = buildContext('2026-06-09');
const listCenters = (path) => path.match(/M\d+ \d+/g);

test.each([
  ['column', 'M30 10'],
  ['row', 'M10 30'],
])('the second week is the second %s', (weekDirection, expectedCenter) => {
  const record = buildRecord({ days: '....... d' });

  const paths = createHistoryPaths(record, range, { originDay, weekDirection }, context);

  expect(listCenters(paths.done)).toEqual([expectedCenter]);
});

test('past unmarked days of a break habit are drawn as clean', () => {
  const record = buildRecord({ kind: 'break', days: 's' });

  const paths = createHistoryPaths(record, range, { originDay, weekDirection: 'row' }, context);

  expect(listCenters(paths.clean)).toHaveLength(7);
});
