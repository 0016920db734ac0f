import {
  findEndedRunIndex,
  getHabitStatistics,
  listActiveRecords,
  listMissDays,
  listPendingMisses,
  type CalendarContext,
  type DayNumber,
  type DayRange,
  type HabitRecord,
  type Miss,
  type UserData,
} from '@habit/core';

const MAX_PROMPTS_PER_OPEN = 3;

export interface MissStep {
  type: 'miss';
  miss: Miss;
  /** 1 to `promptTotal`. */
  promptNumber: number;
  promptTotal: number;
  canSkipAll: boolean;
}

export interface RunSummaryStep {
  type: 'runSummary';
  record: HabitRecord;
  runIndex: number;
  /** That of the prompt which the summary follows. */
  promptNumber: number;
}

export type PromptStep = { type: 'breakOffer'; absence: DayRange } | MissStep | RunSummaryStep;

/** Returns the prompt after `shownCount` earlier ones in this app open, or null when none is due. */
export function getMissStep(
  data: UserData,
  context: CalendarContext,
  shownCount: number,
): MissStep | null {
  const pendingMisses = listPendingMisses(data.records, context);
  const [miss] = pendingMisses;
  if (miss === undefined || shownCount >= MAX_PROMPTS_PER_OPEN) return null;
  return {
    type: 'miss',
    miss,
    promptNumber: shownCount + 1,
    promptTotal: Math.min(shownCount + pendingMisses.length, MAX_PROMPTS_PER_OPEN),
    canSkipAll: pendingMisses.length > MAX_PROMPTS_PER_OPEN,
  };
}

/**
 * Returns the days of `absence` to offer as a break, or null when it left no build habit with a
 * miss. Its first day is that of the last visit, which is left out unless it has a miss.
 */
function getBreakRange(
  data: UserData,
  context: CalendarContext,
  absence: DayRange,
): DayRange | null {
  const missDays = listActiveRecords(data)
    .filter(({ habit }) => habit.kind === 'build')
    .flatMap((record) => listMissDays(record, absence, context));
  if (missDays.length === 0) return null;
  const { startDay, endDay } = absence;
  return missDays.includes(startDay) ? absence : { startDay: startDay + 1, endDay };
}

/** Returns the break offer if one is useful after `absence`, or else the first prompt. */
export function getFirstStep(
  data: UserData,
  context: CalendarContext,
  absence: DayRange | null,
): PromptStep | null {
  const range = absence && getBreakRange(data, context, absence);
  return range === null ? getMissStep(data, context, 0) : { type: 'breakOffer', absence: range };
}

/** Returns the summary of the run that `missDay` ended, or null when it ended none. */
export function getRunSummaryStep(
  record: HabitRecord,
  missDay: DayNumber,
  context: CalendarContext,
  promptNumber: number,
): RunSummaryStep | null {
  const runIndex = findEndedRunIndex(getHabitStatistics(record, context), missDay);
  return runIndex === null ? null : { type: 'runSummary', record, runIndex, promptNumber };
}
