import {
  DAYS_PER_WEEK,
  getHistoryRange,
  getHistoryState,
  type CalendarContext,
  type DayNumber,
  type DayRange,
  type HabitRecord,
} from '@habit/core';

/** The side of one day's square, in the units of the paths. */
export const CELL_UNITS = 20;

/** `clean` is a past clear day of a break habit, and `untracked` a day outside the history. */
type GlyphKind = 'done' | 'rest' | 'slip' | 'miss' | 'clear' | 'clean' | 'untracked';

export interface GridLayout {
  /** The day in the first cell, which starts a week. */
  originDay: DayNumber;
  weekDirection: 'column' | 'row';
}

function createCircle(radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `m${-radius} 0${arc} ${2 * radius} 0${arc} ${-2 * radius} 0`;
}

/** The Board's shapes, as path commands relative to the centre of a cell. */
const GLYPH_COMMANDS: Record<GlyphKind, string> = {
  done: createCircle(8),
  rest: `${createCircle(7)}m2 5l10 -10`,
  slip: 'm-5 -5l10 10m0 -10l-10 10',
  miss: createCircle(3),
  clear: createCircle(7),
  clean: createCircle(7),
  untracked: createCircle(8),
};

/** Returns null for a day of the history that was not due. */
function getGlyphKind(
  record: HabitRecord,
  day: DayNumber,
  history: DayRange,
  context: CalendarContext,
): GlyphKind | null {
  if (day < history.startDay || day > history.endDay) return 'untracked';
  const state = getHistoryState(record, day, context);
  return state === 'notDue' ? null : state;
}

/** Returns one SVG path per kind of glyph, so that a grid is a few views however many days it has. */
export function createHistoryPaths(
  record: HabitRecord,
  range: DayRange,
  { originDay, weekDirection }: GridLayout,
  context: CalendarContext,
): Record<GlyphKind, string> {
  const paths = { done: '', rest: '', slip: '', miss: '', clear: '', clean: '', untracked: '' };
  const history = getHistoryRange(record, context.today);
  for (let day = range.startDay; day <= range.endDay; day += 1) {
    const kind = getGlyphKind(record, day, history, context);
    if (kind === null) continue;
    const weekOffset = (Math.floor((day - originDay) / DAYS_PER_WEEK) + 0.5) * CELL_UNITS;
    const dayOffset = (((day - originDay) % DAYS_PER_WEEK) + 0.5) * CELL_UNITS;
    const center =
      weekDirection === 'column' ? `${weekOffset} ${dayOffset}` : `${dayOffset} ${weekOffset}`;
    paths[kind] += `M${center}${GLYPH_COMMANDS[kind]}`;
  }
  return paths;
}
