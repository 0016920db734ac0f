import fc from 'fast-check';
import { expect, test } from 'vitest';
import { BASE_DAY, recordArbitrary } from '../../../../test/support/arbitraries';
import { buildRecord, setDayState } from '../../../../test/support/builders';
import { getStartDay } from '../habits';
import { listCachedRuns } from './cached-runs';
import { listRuns } from './runs';

const MAX_DAY_COUNT = 800;

const longContextArbitrary = fc.record({
  today: fc.integer({ min: BASE_DAY, max: BASE_DAY + MAX_DAY_COUNT }),
  weekStart: fc.constantFrom(0, 1),
});

/** Stretches of one state, some longer than a segment, so that runs and gaps cross boundaries. */
const longRecordArbitrary = fc
  .tuple(
    recordArbitrary,
    fc.array(fc.tuple(fc.constantFrom('d', 'r', '.'), fc.oneof(fc.nat(4), fc.nat(250))), {
      maxLength: 20,
    }),
  )
  .map(([{ habit }, stretches]) => {
    const days = stretches.map(([symbol, length]) => symbol.repeat(length)).join('');
    return buildRecord({
      ...habit,
      days: habit.kind === 'break' ? days.replaceAll('d', 's') : days,
    });
  });

test('cached runs equal scanned ones after any changes of marks', () => {
  const changeArbitrary = fc.tuple(
    fc.nat(MAX_DAY_COUNT),
    fc.constantFrom('primary', 'rest', 'clear'),
  );

  fc.assert(
    fc.property(
      longRecordArbitrary,
      longContextArbitrary,
      fc.array(changeArbitrary),
      (record, context, changes) => {
        for (const [offset, state] of changes) {
          record = setDayState(record, offset, state);

          expect(listCachedRuns(record, context)).toEqual(listRuns(record, context));
        }
      },
    ),
    { numRuns: 200 },
  );
});

test('cached runs equal scanned ones after any changes of date or week start', () => {
  fc.assert(
    fc.property(longRecordArbitrary, fc.array(longContextArbitrary), (record, contexts) => {
      for (const context of contexts) {
        expect(listCachedRuns(record, context)).toEqual(listRuns(record, context));
      }
    }),
    { numRuns: 200 },
  );
});

test('a change on the first day leaves the later segments unscanned', () => {
  const record = buildRecord({ days: 'ddd.'.repeat(200) });
  const context = { today: getStartDay(record.habit) + 800, weekStart: 1 };
  const lastRun = listCachedRuns(record, context).at(-1);

  const runs = listCachedRuns(setDayState(record, 0, 'clear'), context);

  expect(runs.at(-1)).toBe(lastRun);
});
