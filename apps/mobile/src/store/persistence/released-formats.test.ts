import { listMarks, parseBackup, toDayNumber, toIsoDate } from '@habit/core';
import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { openTestStore } from '../../../../../test/support/store-harness';

// The fixtures are what released versions wrote. Add one per format version, and never edit one.
const readFixture = (name) =>
  readFileSync(
    new URL(`../../../../../test/fixtures/released-formats/${name}`, import.meta.url),
    'utf8',
  );

function loadStorage(name) {
  const { dataStorage, relaunch } = openTestStore(null);
  dataStorage.values = new Map(Object.entries(JSON.parse(readFixture(name))));
  return relaunch().getState().data;
}

describe.each([
  ['storage format 1', () => loadStorage('storage-1.json')],
  ['backup schema 1', () => parseBackup(readFixture('backup-1.json'), toDayNumber('2026-06-10'))],
])('%s', (_name, loadData) => {
  test('opens with its habits', () => {
    expect(loadData().records.map(({ habit }) => habit)).toMatchObject([
      {
        name: 'Walk',
        kind: 'build',
        archivedPeriods: [{ startDate: '2026-02-01', endDate: '2026-02-10' }],
      },
      { name: 'Sugar', kind: 'break', weekdays: [1, 5], archivedAt: '2026-06-08' },
    ]);
  });

  test('opens with its marks', () => {
    const marks = loadData().records.flatMap((record) => listMarks(record.marks));

    expect(marks.map(({ day, state, source }) => `${toIsoDate(day)} ${state} ${source}`)).toEqual([
      '2025-12-30 done tap',
      '2025-12-31 rest tap',
      '2026-01-02 done tap',
      '2026-06-10 done assistant',
      '2026-06-01 slip tap',
    ]);
  });

  test('opens with its reflections and pattern report', () => {
    expect(loadData().records[0]).toMatchObject({
      reflections: [{ date: '2026-01-01', tags: ['energy'], note: 'Late night' }],
      patternReport: { text: 'No pattern yet.', basedOnCount: 3 },
    });
  });

  test('opens with its settings', () => {
    expect(loadData().settings).toMatchObject({
      weekStart: 0,
      dayStartHour: 3,
      reminderTime: '07:30',
    });
  });
});
