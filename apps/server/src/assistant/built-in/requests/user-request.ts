import {
  createDayNumber,
  habitKindSchema,
  habitNameSchema,
  habitOutlineSchema,
  MAX_TOOL_CALLS_PER_TURN,
  MAX_YEAR,
  MIN_YEAR,
  reportTargetSchema,
} from '@habit/core';
import * as z from 'zod';
import { MARK_INTENTS } from '../intents/intent';

// Requests travel to the app and back in `dialogueState`, so each has a schema.

export const MAX_CANDIDATE_COUNT = 12;

const daySchema = z
  .int()
  .min(createDayNumber(MIN_YEAR, 1, 1))
  .max(createDayNumber(MAX_YEAR, 12, 31));

/** One name when the habit is known, several when it is ambiguous, none when it is missing. */
const candidatesSchema = z.array(habitNameSchema).max(MAX_CANDIDATE_COUNT);

const markRequestSchema = z.object({
  type: z.literal('mark'),
  habitNames: candidatesSchema,
  intent: z.enum(MARK_INTENTS),
  /** See `HabitMention.isNegated`. */
  isNegated: z.boolean(),
  days: z.array(daySchema).max(MAX_TOOL_CALLS_PER_TURN),
  /** When false, `days` only contains the days meant, or is empty. */
  areDaysExact: z.boolean(),
  /** True for a mark that restores an earlier state, which no follow-up refers to. */
  isReversal: z.boolean().optional(),
  isCertain: z.boolean(),
});

const addRequestSchema = z.object({
  type: z.literal('add'),
  name: habitNameSchema.nullable(),
  kind: habitKindSchema,
  /** Null when the user asked for a schedule that the app cannot represent. */
  schedule: habitOutlineSchema.omit({ name: true, kind: true }).nullable(),
  isCertain: z.boolean(),
});

/** In order of precedence. Each but `overview` has a `…Topic` list in word-lists.txt. */
export const SUMMARY_TOPICS = [
  'latest',
  'remaining',
  'weakest',
  'strongest',
  'trend',
  'bestRun',
  'misses',
  'rests',
  'streak',
  'count',
  'schedule',
  'overview',
] as const;

const summaryRequestSchema = z.object({
  type: z.literal('summary'),
  /** Empty for all habits. */
  habitNames: candidatesSchema,
  topic: z.enum(SUMMARY_TOPICS),
  range: z.object({ startDay: daySchema, endDay: daySchema }).nullable(),
});

const reportRequestSchema = z.object({
  type: z.literal('report'),
  target: reportTargetSchema.nullable(),
  isCertain: z.boolean(),
});

export const userRequestSchema = z.discriminatedUnion('type', [
  markRequestSchema,
  addRequestSchema,
  summaryRequestSchema,
  reportRequestSchema,
]);

/** Something that the user wants a tool to do. It can lack details, which the policy asks for. */
export type UserRequest = z.infer<typeof userRequestSchema>;
export type MarkRequest = z.infer<typeof markRequestSchema>;
export type AddRequest = z.infer<typeof addRequestSchema>;
export type ReportRequest = z.infer<typeof reportRequestSchema>;
export type SummaryRequest = z.infer<typeof summaryRequestSchema>;
export type SummaryTopic = SummaryRequest['topic'];
