import {
  createMarkHistory,
  getPrimaryState,
  HABIT_COLORS,
  REFLECTION_TAGS,
  toDayNumber,
  toIsoDate,
  type HabitRecord,
} from '@habit/core';
import fc from 'fast-check';
import { buildRecord, buildUserData } from './builders';

/** Generated histories start shortly before a new year, so that they cross storage keys. */
export const BASE_DAY = toDayNumber('2025-11-15');
const dayArbitrary = fc.integer({ min: BASE_DAY, max: BASE_DAY + 120 });

export const contextArbitrary = fc.record({
  today: dayArbitrary,
  weekStart: fc.constantFrom(0 as const, 1 as const),
});

const markSlotArbitrary = fc.record({
  state: fc.constantFrom('primary', 'primary', 'primary', 'rest', 'clear', 'clear'),
  source: fc.constantFrom('tap' as const, 'assistant' as const),
  updatedAt: fc.integer({ min: 0, max: 2e12 }),
});

const reflectionArbitrary = fc.record({
  date: dayArbitrary.map(toIsoDate),
  tags: fc.subarray([...REFLECTION_TAGS]),
  note: fc.string({ unit: 'binary', maxLength: 30 }),
  dismissed: fc.boolean(),
});

const habitFieldsArbitrary = fc.record({
  kind: fc.constantFrom('build' as const, 'break' as const),
  color: fc.constantFrom(...HABIT_COLORS),
  scheduleType: fc.constantFrom('daily' as const, 'weekdays' as const, 'weeklyCount' as const),
  weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
  timesPerWeek: fc.integer({ min: 1, max: 7 }),
  createdAt: fc.integer({ min: BASE_DAY, max: BASE_DAY + 20 }).map(toIsoDate),
  archivedAt: fc.option(dayArbitrary.map(toIsoDate), { freq: 2 }),
  archivedPeriods: fc.array(
    fc.tuple(dayArbitrary, fc.nat(20)).map(([startDay, length]) => ({
      startDate: toIsoDate(startDay),
      endDate: toIsoDate(startDay + length),
    })),
    { maxLength: 2 },
  ),
  reflections: fc
    .uniqueArray(reflectionArbitrary, { selector: ({ date }) => date, maxLength: 4 })
    .map((reflections) => reflections.sort((left, right) => left.date.localeCompare(right.date))),
});

function createRecordArbitrary(index: number): fc.Arbitrary<HabitRecord> {
  const slotsArbitrary = fc.array(markSlotArbitrary, { maxLength: 100, size: 'max' });
  const nameSuffixArbitrary = fc.string({ unit: 'binary', maxLength: 20 });
  return fc
    .tuple(habitFieldsArbitrary, slotsArbitrary, nameSuffixArbitrary)
    .map(([fields, slots, nameSuffix]) => {
      const name = `${index} ${nameSuffix}`.trim();
      const record = buildRecord({ ...fields, id: `habit/${index}`, name });
      const marks = slots.flatMap(({ state, ...mark }, offset) => {
        if (state === 'clear') return [];
        const markState = state === 'rest' ? state : getPrimaryState(fields.kind);
        return [{ ...mark, state: markState, day: toDayNumber(fields.createdAt) + offset }];
      });
      const patternReport = {
        habitId: record.habit.id,
        text: nameSuffix,
        basedOnCount: 3,
        createdAt: '2026-01-01T00:00:00.000Z',
      };
      return {
        ...record,
        marks: createMarkHistory(marks),
        patternReport: index % 2 === 0 ? null : patternReport,
      };
    });
}

export const recordArbitrary = createRecordArbitrary(0);

export const userDataArbitrary = fc
  .tuple(
    fc.nat(4),
    fc.tuple(...[0, 1, 2, 3].map(createRecordArbitrary)),
    fc.record({
      reminderOn: fc.boolean(),
      weekStart: fc.constantFrom(0 as const, 1 as const),
      dayStartHour: fc.nat(6),
    }),
  )
  .map(([habitCount, records, settings]) => buildUserData(records.slice(0, habitCount), settings));
