import * as z from 'zod';
import { isoDateSchema } from '../calendar';
import { habitKindSchema, habitNameSchema } from '../habits';
import { dayStateSchema, habitOutlineSchema, reportTargetSchema } from './assistant-tools';

export const MAX_ASSISTANT_HABIT_COUNT = 200;
const MAX_FAILURE_TEXT_LENGTH = 1000;

/** Nine weeks, which always include the whole previous calendar month. */
export const SUMMARY_DAY_COUNT = 63;

const countSchema = z.int().min(0);

const streakFields = {
  currentStreak: countSchema,
  bestRun: countSchema,
  streakUnit: z.enum(['day', 'week']),
};

/**
 * `clean` is an unmarked, past, due day of a break habit. `miss` is one of a build habit, or the
 * last day of a failed week. `clear` is any other unmarked due day, such as today.
 */
const summaryDayStateSchema = z.enum(['done', 'rest', 'slip', 'clean', 'miss', 'clear', 'notDue']);

const habitSummarySchema = habitOutlineSchema.extend({
  ...streakFields,
  startDate: isoDateSchema,
  restartCount: countSchema,
  trend: z.enum(['longer', 'shorter', 'steady', 'notEnoughHistory']),
  /** Totals over the whole history. */
  doneCount: countSchema,
  restCount: countSchema,
  slipCount: countSchema,
  /** The latest done day of a build habit or slip of a break habit, at any age. */
  lastOccurrenceDate: isoDateSchema.nullable(),
  /** One state per day, from `firstDate` (never before `startDate`) through today. */
  recentDays: z.object({
    firstDate: isoDateSchema,
    states: z.array(summaryDayStateSchema).max(SUMMARY_DAY_COUNT),
  }),
});

export const toolOutcomeSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('habitAdded'), habit: habitOutlineSchema }),
  z.object({
    type: z.literal('markSet'),
    habitName: habitNameSchema,
    kind: habitKindSchema,
    date: isoDateSchema,
    state: dayStateSchema,
    /** Equal to `state` when nothing changed. */
    previousState: dayStateSchema,
    /** False when the schedule excludes `date`, so that the mark does not affect the streak. */
    isDue: z.boolean(),
    ...streakFields,
  }),
  z.object({
    type: z.literal('summary'),
    habits: z.array(habitSummarySchema).max(MAX_ASSISTANT_HABIT_COUNT),
  }),
  z.object({ type: z.literal('reportWritten'), target: reportTargetSchema }),
  z.object({
    type: z.literal('failure'),
    /** Complete sentences that a model can show or speak to the user unchanged. */
    text: z.string().max(MAX_FAILURE_TEXT_LENGTH),
  }),
]);

export type SummaryDayState = z.infer<typeof summaryDayStateSchema>;
export type HabitSummary = z.infer<typeof habitSummarySchema>;
export type ToolOutcome = z.infer<typeof toolOutcomeSchema>;
