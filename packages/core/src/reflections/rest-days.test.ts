import fc from 'fast-check';
import { expect, test } from 'vitest';
import { BASE_DAY, contextArbitrary, recordArbitrary } from '../../../../test/support/arbitraries';
import { buildContext, buildRecord } from '../../../../test/support/builders';
import { toDayNumber, toIsoDate } from '../calendar';
import { replaceMark } from '../habits';
import { computeHabitStatistics, isMissDay } from '../streaks';
import { listMissDays } from './misses';
import {
  computeStatisticsWithRest,
  listRestCorrectionDays,
  listUnmarkedDueDays,
} from './rest-days';

// Records start on Monday 1 June 2026.
const JUNE = { startDay: toDayNumber('2026-06-01'), endDay: toDayNumber('2026-06-30') };
const WHOLE_HISTORY = { startDay: BASE_DAY - 7, endDay: BASE_DAY + 150 };

function markRest(record, days) {
  const mark = { state: 'rest', source: 'tap', updatedAt: 0 } as const;
  return {
    ...record,
    marks: days.reduce((marks, day) => replaceMark(marks, day, mark), record.marks),
  };
}

test('a break covers unmarked days up to today', () => {
  const days = listUnmarkedDueDays(buildRecord({ days: 'd.r' }), JUNE, toDayNumber('2026-06-04'));

  expect(days.map(toIsoDate)).toEqual(['2026-06-02', '2026-06-04']);
});

test('a break leaves out days that are not due', () => {
  const record = buildRecord({ scheduleType: 'weekdays', weekdays: [2], createdAt: '2026-06-03' });

  const days = listUnmarkedDueDays(record, JUNE, toDayNumber('2026-06-14'));

  expect(days.map(toIsoDate)).toEqual(['2026-06-09']);
});

test('a break that starts after today covers nothing', () => {
  expect(listUnmarkedDueDays(buildRecord(), JUNE, toDayNumber('2026-05-20'))).toEqual([]);
});

test('a break joins the runs on either side of it', () => {
  const record = buildRecord({ days: 'ddd..dd' });
  const context = buildContext('2026-06-07');
  const restDays = listUnmarkedDueDays(record, JUNE, context.today);

  expect(computeStatisticsWithRest(record, restDays, context).runLengths).toEqual([5]);
});

test('the rest correction of a failed week keeps its done last day', () => {
  const record = buildRecord({ scheduleType: 'weeklyCount', timesPerWeek: 3, days: '......d' });

  const days = listRestCorrectionDays(record, toDayNumber('2026-06-07'));

  expect(days.map(toIsoDate)).toEqual(['2026-06-05', '2026-06-06']);
});

test('a build habit has no miss left in the range of a break', () => {
  fc.assert(
    fc.property(recordArbitrary, contextArbitrary, (record, context) => {
      fc.pre(record.habit.kind === 'build');
      const restDays = listUnmarkedDueDays(record, WHOLE_HISTORY, context.today);

      expect(listMissDays(markRest(record, restDays), WHOLE_HISTORY, context)).toEqual([]);
    }),
  );
});

test('the preview of a break equals the statistics after it', () => {
  fc.assert(
    fc.property(recordArbitrary, contextArbitrary, (record, context) => {
      const range = { startDay: context.today - 10, endDay: context.today };
      const restDays = listUnmarkedDueDays(record, range, context.today);

      expect(computeStatisticsWithRest(record, restDays, context)).toEqual(
        computeHabitStatistics(markRest(record, restDays), context),
      );
    }),
  );
});

test('the rest correction is the smallest that removes a miss', () => {
  fc.assert(
    fc.property(recordArbitrary, contextArbitrary, (record, context) => {
      for (const missDay of listMissDays(record, WHOLE_HISTORY, context)) {
        const days = listRestCorrectionDays(record, missDay);

        expect(isMissDay(markRest(record, days), missDay, context)).toBe(false);
        expect(isMissDay(markRest(record, days.slice(1)), missDay, context)).toBe(true);
      }
    }),
  );
});
