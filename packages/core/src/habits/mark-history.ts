import type { DayNumber } from '../calendar';
import type { HabitKind } from './habit';

export const MARK_STATES = ['done', 'rest', 'slip'] as const;
export type MarkState = (typeof MARK_STATES)[number];
export type MarkSource = 'tap' | 'assistant';

/** A day's stored state. A clear day has no mark. */
export type DayState = MarkState | 'clear';

export interface Mark {
  day: DayNumber;
  state: MarkState;
  source: MarkSource;
  /** Milliseconds since the epoch. */
  updatedAt: number;
}

/** A habit's marks, indexed by `day - firstDay`. The first and last entries are always marks. */
export interface MarkHistory {
  readonly firstDay: DayNumber;
  /** One character per day: `CLEAR_CODE`, or the state's initial, upper case if set by the assistant. */
  readonly codes: string;
  /** Parallel to `codes`, with 0 for a clear day. */
  readonly timestamps: readonly number[];
}

const CLEAR_CODE = '.';
export const MARK_CODES_PATTERN = /^[.drsDRS]*$/;
export const EMPTY_MARK_HISTORY: MarkHistory = { firstDay: 0, codes: '', timestamps: [] };

const CODES_BY_SOURCE: Record<MarkSource, Record<MarkState, string>> = {
  tap: { done: 'd', rest: 'r', slip: 's' },
  assistant: { done: 'D', rest: 'R', slip: 'S' },
};

export function getDayState(history: MarkHistory, day: DayNumber): DayState {
  switch (history.codes[day - history.firstDay]) {
    case 'd':
    case 'D':
      return 'done';
    case 'r':
    case 'R':
      return 'rest';
    case 's':
    case 'S':
      return 'slip';
    default:
      return 'clear';
  }
}

export function getMark(history: MarkHistory, day: DayNumber): Mark | null {
  const state = getDayState(history, day);
  if (state === 'clear') return null;
  const index = day - history.firstDay;
  const source = history.codes[index] === CODES_BY_SOURCE.tap[state] ? 'tap' : 'assistant';
  return { day, state, source, updatedAt: history.timestamps[index] ?? 0 };
}

export function hasMarks(history: MarkHistory): boolean {
  return history.codes.length > 0;
}

export function getFirstMarkDay(history: MarkHistory): DayNumber | null {
  return hasMarks(history) ? history.firstDay : null;
}

export function getLastMarkDay(history: MarkHistory): DayNumber | null {
  return hasMarks(history) ? history.firstDay + history.codes.length - 1 : null;
}

/** Returns every mark, oldest first. */
export function listMarks(history: MarkHistory): Mark[] {
  const marks: Mark[] = [];
  for (let index = 0; index < history.codes.length; index += 1) {
    const mark = getMark(history, history.firstDay + index);
    if (mark !== null) marks.push(mark);
  }
  return marks;
}

/** Counts every stored mark by state, future-dated marks included. */
export function countMarks(history: MarkHistory): Record<MarkState, number> {
  const counts = { done: 0, rest: 0, slip: 0 };
  for (let index = 0; index < history.codes.length; index += 1) {
    const state = getDayState(history, history.firstDay + index);
    if (state !== 'clear') counts[state] += 1;
  }
  return counts;
}

/** Builds a history from `marks` in any order. The last mark given for a day wins. */
export function createMarkHistory(marks: readonly Mark[]): MarkHistory {
  if (marks.length === 0) return EMPTY_MARK_HISTORY;
  let firstDay = Infinity;
  let lastDay = -Infinity;
  for (const { day } of marks) {
    if (day < firstDay) firstDay = day;
    if (day > lastDay) lastDay = day;
  }
  const codes = new Array<string>(lastDay - firstDay + 1).fill(CLEAR_CODE);
  const timestamps = new Array<number>(codes.length).fill(0);
  for (const { day, state, source, updatedAt } of marks) {
    codes[day - firstDay] = CODES_BY_SOURCE[source][state];
    timestamps[day - firstDay] = updatedAt;
  }
  return { firstDay, codes: codes.join(''), timestamps };
}

/** Returns the marks from `startDay` to `endDay` inclusive, without leading or trailing clear days. */
export function sliceMarkHistory(
  history: MarkHistory,
  startDay: DayNumber,
  endDay: DayNumber,
): MarkHistory {
  const { firstDay, codes, timestamps } = history;
  let startIndex = Math.max(startDay - firstDay, 0);
  let endIndex = Math.min(endDay - firstDay + 1, codes.length);
  while (startIndex < endIndex && codes[startIndex] === CLEAR_CODE) startIndex += 1;
  while (startIndex < endIndex && codes[endIndex - 1] === CLEAR_CODE) endIndex -= 1;
  if (startIndex >= endIndex) return EMPTY_MARK_HISTORY;
  return {
    firstDay: firstDay + startIndex,
    codes: codes.slice(startIndex, endIndex),
    timestamps: timestamps.slice(startIndex, endIndex),
  };
}

/** Joins `histories`, which are in date order and do not overlap. */
export function joinMarkHistories(histories: readonly MarkHistory[]): MarkHistory {
  const parts = histories.filter(hasMarks);
  if (parts[0] === undefined) return EMPTY_MARK_HISTORY;
  const { firstDay } = parts[0];
  let codes = '';
  const timestampParts: (readonly number[])[] = [];
  for (const part of parts) {
    const gapLength = part.firstDay - firstDay - codes.length;
    codes += CLEAR_CODE.repeat(gapLength) + part.codes;
    timestampParts.push(new Array<number>(gapLength).fill(0), part.timestamps);
  }
  return { firstDay, codes, timestamps: ([] as number[]).concat(...timestampParts) };
}

/** Returns `history` with `day` set to `mark`, or cleared when `mark` is null. */
export function replaceMark(
  history: MarkHistory,
  day: DayNumber,
  mark: Omit<Mark, 'day'> | null,
): MarkHistory {
  return joinMarkHistories([
    sliceMarkHistory(history, -Infinity, day - 1),
    createMarkHistory(mark === null ? [] : [{ ...mark, day }]),
    sliceMarkHistory(history, day + 1, Infinity),
  ]);
}

/** Returns the state that records doing the habit: done for build, slip for break. */
export function getPrimaryState(kind: HabitKind): MarkState {
  return kind === 'build' ? 'done' : 'slip';
}

export function isStateAllowed(kind: HabitKind, state: DayState): boolean {
  return state === 'clear' || state === 'rest' || state === getPrimaryState(kind);
}

/** Returns the state after a tap: clear → done or slip → rest → clear. */
export function getNextDayState(kind: HabitKind, state: DayState): DayState {
  if (state === 'clear') return getPrimaryState(kind);
  return state === 'rest' ? 'clear' : 'rest';
}
