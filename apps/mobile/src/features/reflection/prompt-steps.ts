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

/** Returns the break offer if `absence` left a build habit with a miss, or else the first prompt. */
export function getFirstStep(
  data: UserData,
  context: CalendarContext,
  absence: DayRange | null,
): PromptStep | null {
  const isBreakUseful =
    absence !== null &&
    listActiveRecords(data).some(
      (record) =>
        record.habit.kind === 'build' && listMissDays(record, absence, context).length > 0,
    );
  return isBreakUseful ? { type: 'breakOffer', absence } : getMissStep(data, context, 0);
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
