import fc from 'fast-check';
import { expect, test } from 'vitest';
import { contextArbitrary, userDataArbitrary } from '../../../../test/support/arbitraries';
import { buildContext, buildRecord } from '../../../../test/support/builders';
import { toDayNumber, toIsoDate } from '../calendar';
import { findRecord } from '../habits';
import { getHabitStatistics, isMissDay } from '../streaks';
import { listPendingMisses, listUnansweredMissDays } from './misses';

// Records start on Monday 1 June 2026.
function listPendingDates(record, today) {
  return listPendingMisses([record], buildContext(today)).map(({ day }) => toIsoDate(day));
}

test('lists pending misses newest first, then in board order', () => {
  const records = [
    buildRecord({ name: 'Walk', days: '.d.' }),
    buildRecord({ name: 'Read', days: 'd..' }),
  ];

  const misses = listPendingMisses(records, buildContext('2026-06-04'));

  expect(misses.map(({ habitId, day }) => `${habitId} ${toIsoDate(day)}`)).toEqual([
    'walk 2026-06-03',
    'read 2026-06-03',
    'read 2026-06-02',
    'walk 2026-06-01',
  ]);
});

test('covers the 14 days before today', () => {
  const dates = listPendingDates(buildRecord(), '2026-06-30');

  expect([dates.at(0), dates.at(-1)]).toEqual(['2026-06-29', '2026-06-16']);
});

test('a slip is pending from the next day', () => {
  const record = buildRecord({ kind: 'break', days: 'ss' });

  expect(listPendingDates(record, '2026-06-02')).toEqual(['2026-06-01']);
});

test('a dismissed miss is not pending', () => {
  const record = buildRecord({ reflections: [{ date: '2026-06-01', dismissed: true }] });

  expect(listPendingDates(record, '2026-06-02')).toEqual([]);
});

test('an archived habit has no pending misses', () => {
  expect(listPendingDates(buildRecord({ archivedAt: '2026-06-04' }), '2026-06-04')).toEqual([]);
});

test('a failed week is one miss on its last day, even when that day is done', () => {
  const record = buildRecord({ scheduleType: 'weeklyCount', timesPerWeek: 3, days: '......d' });

  expect(listPendingDates(record, '2026-06-09')).toEqual(['2026-06-07']);
});

test('unanswered misses include dismissed ones and those before the prompt window', () => {
  const record = buildRecord({
    days: `...${'d'.repeat(27)}`,
    reflections: [
      { date: '2026-06-02', dismissed: true },
      { date: '2026-06-03', tags: ['time'] },
    ],
  });

  const days = listUnansweredMissDays(record, buildContext('2026-06-30'));

  expect(days).toEqual(['2026-06-02', '2026-06-01'].map(toDayNumber));
});

test('every pending miss is a past miss day without a reflection', () => {
  fc.assert(
    fc.property(userDataArbitrary, contextArbitrary, (data, context) => {
      for (const { habitId, day } of listPendingMisses(data.records, context)) {
        const record = findRecord(data, habitId);
        expect(day).toBeLessThan(context.today);
        expect(isMissDay(record, day, context)).toBe(true);
        expect(record.reflections.map(({ date }) => date)).not.toContain(toIsoDate(day));
      }
    }),
  );
});

test('every miss that ended a run can be answered', () => {
  fc.assert(
    fc.property(userDataArbitrary, contextArbitrary, ({ records }, context) => {
      for (const record of records) {
        const endingDays = getHabitStatistics(record, context).runs.flatMap(
          ({ missDay }) => missDay ?? [],
        );

        const days = listUnansweredMissDays({ ...record, reflections: [] }, context);

        expect(days).toEqual(expect.arrayContaining(endingDays));
      }
    }),
  );
});
