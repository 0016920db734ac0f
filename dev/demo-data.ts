import {
  getWeekday,
  listDays,
  toIsoDate,
  type DayNumber,
  type HabitRecord,
  type ReflectionTag,
  type UserData,
} from '@habit/core';
import { buildRecord, buildUserData } from '../test/support/builders';

type RecordOptions = NonNullable<Parameters<typeof buildRecord>[0]>;

const READ_REASONS: [ReflectionTag[], string][] = [
  [['energy'], 'Worked late again'],
  [['time', 'energy'], ''],
  [['energy'], 'Worked late, fell asleep on the sofa'],
  [['travel'], ''],
  [['energy'], 'Too tired after working late'],
  [['social'], 'Dinner ran late'],
];

/** Returns runs of `symbol` with the given lengths, separated by `separator`. */
function joinRuns(lengths: number[], symbol: string, separator: string): string {
  return lengths.map((length) => symbol.repeat(length)).join(separator);
}

/** Builds a record whose `days` end on `lastDay`, with every miss already answered or skipped. */
function buildDemoRecord(
  lastDay: DayNumber,
  options: RecordOptions & { days: string },
  reasons: [ReflectionTag[], string][] = [],
): HabitRecord {
  const startDay = lastDay - options.days.length + 1;
  const missSymbol = options.kind === 'break' ? 's' : '.';
  const isDaily = options.scheduleType === undefined;
  const missDays = listDays({ startDay, endDay: lastDay - 1 }).filter(
    (day) => isDaily && options.days[day - startDay] === missSymbol,
  );
  const reflections = missDays.map((day, index) => {
    const [tags = [], note = ''] = reasons[index] ?? [];
    return { date: toIsoDate(day), tags, note, dismissed: tags.length === 0 };
  });
  return buildRecord({ ...options, createdAt: toIsoDate(startDay), reflections });
}

/** Returns the `days` of a habit that is done on `weekdays` of the last `dayCount` days. */
function markWeekdays(weekdays: number[], dayCount: number, today: DayNumber): string {
  return listDays({ startDay: today - dayCount + 1, endDay: today })
    .map((day) => (weekdays.includes(getWeekday(day)) ? 'd' : '.'))
    .join('');
}

/** Six active habits and two archived ones, with no prompt pending. */
export function createDemoData(today: DayNumber): UserData {
  return buildUserData([
    buildDemoRecord(
      today,
      {
        name: 'Walk',
        color: 'green',
        days: `${joinRuns([4, 6, 3, 8, 5, 7, 9, 11], 'd', '.')}.${'d'.repeat(9)}rddd`,
      },
      [[['time'], 'Back-to-back meetings']],
    ),
    buildDemoRecord(
      today,
      { name: 'Read', color: 'indigo', days: `${joinRuns([2, 3, 2, 4, 6, 9, 2], 'd', '.')}.` },
      READ_REASONS,
    ),
    buildDemoRecord(
      today,
      { name: 'Sugar', kind: 'break', color: 'pink', days: joinRuns([3, 5, 8, 14, 4], '.', 's') },
      [
        [['social'], 'Birthday cake at work'],
        [['mood'], ''],
      ],
    ),
    buildDemoRecord(today, {
      name: 'Swim',
      color: 'sky',
      scheduleType: 'weekdays',
      weekdays: [2, 4],
      days: markWeekdays([2, 4], 30, today),
    }),
    buildDemoRecord(today, {
      name: 'Gym',
      color: 'orange',
      scheduleType: 'weeklyCount',
      timesPerWeek: 3,
      days: markWeekdays([1, 3, 5], 38, today),
    }),
    buildDemoRecord(today, { name: 'Meditate', color: 'purple', days: 'dddddd.' }),
    buildDemoRecord(today - 110, {
      name: 'Spanish',
      color: 'amber',
      archivedAt: toIsoDate(today - 109),
      days: joinRuns([9, 4, 15, 7, 34, 12, 21, 6, 18], 'd', '.r'),
    }),
    buildDemoRecord(today - 200, {
      name: 'Cold shower',
      color: 'teal',
      archivedAt: toIsoDate(today - 199),
      days: joinRuns([3, 5, 2, 11, 6, 4, 9, 7, 5, 8], 'd', '..'),
    }),
  ]);
}
