import fc from 'fast-check';
import { expect, test } from 'vitest';
import { contextArbitrary, recordArbitrary } from '../../../../test/support/arbitraries';
import { setDayState } from '../../../../test/support/builders';
import { listDays } from '../calendar';
import { getStartDay, isWeeklyHabit, replaceMark, sliceMarkHistory } from '../habits';
import { getCellState, isMissDay } from './cell-state';
import { computeHabitStatistics, getHabitStatistics } from './statistics';

const listPastDays = (record, { today }) =>
  listDays({ startDay: getStartDay(record.habit), endDay: today });

function assertForAllRecords(predicate) {
  fc.assert(fc.property(recordArbitrary, contextArbitrary, fc.nat(), predicate), { numRuns: 400 });
}

test('marks after today change nothing', () => {
  assertForAllRecords((record, context) => {
    const marks = sliceMarkHistory(record.marks, -Infinity, context.today);

    expect(computeHabitStatistics({ ...record, marks }, context)).toEqual(
      computeHabitStatistics(record, context),
    );
  });
});

test('no run contains a miss', () => {
  assertForAllRecords((record, context) => {
    const runDays = computeHabitStatistics(record, context).runs.flatMap(listDays);

    expect(runDays.filter((day) => isMissDay(record, day, context))).toEqual([]);
  });
});

test('a miss separates each run from the next', () => {
  assertForAllRecords((record, context) => {
    const { runs } = computeHabitStatistics(record, context);

    runs.slice(1).forEach((nextRun, index) => {
      expect(isMissDay(record, runs[index].missDay, context)).toBe(true);
      expect(runs[index].missDay).toBeLessThan(nextRun.startDay);
    });
  });
});

test('turning a miss into a rest day never shortens the streak or the best run', () => {
  assertForAllRecords((record, context, missIndex) => {
    const missDays = listPastDays(record, context).filter((day) =>
      ['miss', 'slip'].includes(getCellState(record, day, context)),
    );
    fc.pre(missDays.length > 0);
    const restMark = { state: 'rest', source: 'tap', updatedAt: 0 };
    const marks = replaceMark(record.marks, missDays[missIndex % missDays.length], restMark);

    const before = computeHabitStatistics(record, context);
    const after = computeHabitStatistics({ ...record, marks }, context);

    expect(after.currentStreak).toBeGreaterThanOrEqual(before.currentStreak);
    expect(after.bestRun).toBeGreaterThanOrEqual(before.bestRun);
  });
});

test('a daily build streak equals the done days found by walking back to the last miss', () => {
  assertForAllRecords((generatedRecord, context) => {
    fc.pre(generatedRecord.habit.kind === 'build');
    const record = {
      ...generatedRecord,
      habit: { ...generatedRecord.habit, scheduleType: 'daily' },
    };
    const states = listPastDays(record, context).map((day) => getCellState(record, day, context));
    const doneStates = states
      .slice(states.lastIndexOf('miss') + 1)
      .filter((state) => state === 'done');

    expect(computeHabitStatistics(record, context).currentStreak).toBe(doneStates.length);
  });
});

test('the week start affects only weekly habits', () => {
  assertForAllRecords((record, { today }) => {
    fc.pre(!isWeeklyHabit(record.habit));

    expect(computeHabitStatistics(record, { today, weekStart: 0 })).toEqual(
      computeHabitStatistics(record, { today, weekStart: 1 }),
    );
  });
});

test('cached statistics equal computed ones through any marks and changes of date', () => {
  const stepArbitrary = fc.record({
    offset: fc.nat(110),
    state: fc.constantFrom('primary', 'rest', 'clear'),
    nextContext: fc.option(contextArbitrary, { freq: 2 }),
  });

  fc.assert(
    fc.property(
      recordArbitrary,
      contextArbitrary,
      fc.array(stepArbitrary),
      (record, context, steps) => {
        for (const { offset, state, nextContext } of steps) {
          record = setDayState(record, offset, state);
          context = nextContext ?? context;

          expect(getHabitStatistics(record, context)).toEqual(
            computeHabitStatistics(record, context),
          );
        }
      },
    ),
    { numRuns: 400 },
  );
});
