import {
  createHabitRecord,
  createMarkHistory,
  DEFAULT_SETTINGS,
  getPrimaryState,
  getStartDay,
  MILLISECONDS_PER_DAY,
  replaceMark,
  toDayNumber,
  toIsoDate,
  type DayNumber,
  type Habit,
  type HabitRecord,
  type MarkState,
  type Reflection,
  type Settings,
  type UserData,
  type WeekStart,
} from '@habit/core';

const STATES_BY_SYMBOL: Record<string, MarkState> = { d: 'done', r: 'rest', s: 'slip' };

/** Returns a daily build habit whose id is its name in lower case. */
export function buildHabit(overrides: Partial<Habit> = {}): Habit {
  const name = overrides.name ?? 'Walk';
  return {
    id: name.toLowerCase().replaceAll(' ', '-'),
    name,
    kind: 'build',
    color: 'green',
    scheduleType: 'daily',
    weekdays: [],
    timesPerWeek: 1,
    createdAt: '2026-06-01',
    archivedAt: null,
    archivedPeriods: [],
    sortOrder: 0,
    ...overrides,
  };
}

interface RecordOptions extends Partial<Habit> {
  /** One symbol per day from `createdAt`: d done, r rest, s slip, `.` clear. Spaces are ignored. */
  days?: string;
  reflections?: (Partial<Reflection> & { date: string })[];
}

export function buildRecord(options: RecordOptions = {}): HabitRecord {
  const { days = '', reflections = [], ...habitOverrides } = options;
  const habit = buildHabit(habitOverrides);
  const marks = [...days.replaceAll(' ', '')].flatMap((symbol, index) => {
    const day = toDayNumber(habit.createdAt) + index;
    const state = STATES_BY_SYMBOL[symbol];
    const updatedAt = day * MILLISECONDS_PER_DAY;
    return state === undefined ? [] : [{ day, state, source: 'tap' as const, updatedAt }];
  });
  return {
    ...createHabitRecord(habit, createMarkHistory(marks)),
    reflections: reflections.map((reflection) => ({
      id: `${habit.id}-${reflection.date}`,
      habitId: habit.id,
      tags: [],
      note: '',
      dismissed: false,
      createdAt: `${reflection.date}T20:00:00.000Z`,
      ...reflection,
    })),
  };
}

/** `buildRecord` for a habit whose `days` end on `lastDay`. */
export function buildRecordEndingOn(
  lastDay: DayNumber,
  options: RecordOptions & { days: string },
): HabitRecord {
  const dayCount = options.days.replaceAll(' ', '').length;
  return buildRecord({ createdAt: toIsoDate(lastDay - dayCount + 1), ...options });
}

/** Returns `record` with the day `offset` days after its start set to `state`. */
export function setDayState(
  record: HabitRecord,
  offset: number,
  state: 'primary' | 'rest' | 'clear',
): HabitRecord {
  const markState = state === 'rest' ? state : getPrimaryState(record.habit.kind);
  const mark =
    state === 'clear' ? null : { state: markState, source: 'tap' as const, updatedAt: 0 };
  return { ...record, marks: replaceMark(record.marks, getStartDay(record.habit) + offset, mark) };
}

/** Returns user data with `records` in the order given. */
export function buildUserData(records: HabitRecord[], settings: Partial<Settings> = {}): UserData {
  return {
    records: records.map((record, sortOrder) => ({
      ...record,
      habit: { ...record.habit, sortOrder },
    })),
    settings: { ...DEFAULT_SETTINGS, ...settings },
  };
}

export function buildContext(today: string, weekStart: WeekStart = 1) {
  return { today: toDayNumber(today), weekStart };
}
