import * as z from 'zod';
import { DAYS_PER_WEEK, isoDateSchema, weekdaySchema } from '../calendar';
import {
  habitKindSchema,
  habitNameSchema,
  MARK_STATES,
  scheduleTypeSchema,
  timesPerWeekSchema,
} from '../habits';
import { BACKUP_PROVIDERS } from './backup';

export const dayStateSchema = z.enum([...MARK_STATES, 'clear']);
export const reportTargetSchema = z.enum(BACKUP_PROVIDERS);

/** A habit as the assistant sees it. Only the field that `scheduleType` uses is present. */
export const habitOutlineSchema = z.object({
  name: habitNameSchema,
  kind: habitKindSchema.describe('"build" to do something more, "break" to stop doing it'),
  scheduleType: scheduleTypeSchema,
  weekdays: z
    .array(weekdaySchema)
    .max(DAYS_PER_WEEK)
    .optional()
    .describe('Required when scheduleType is "weekdays". 0 is Sunday, 6 is Saturday'),
  timesPerWeek: timesPerWeekSchema
    .optional()
    .describe('Required when scheduleType is "weeklyCount", which only build habits can use'),
});

/** The assistant's tools. An LLM receives each description as part of its prompt. */
export const ASSISTANT_TOOLS = {
  addHabit: {
    description: 'Adds a habit to the board, starting today.',
    argumentsSchema: habitOutlineSchema,
  },
  setMark: {
    description:
      'Sets the state of one habit on one day, today or earlier. A build habit takes "done"; ' +
      'a break habit takes "slip" when the user did the thing. "rest" excuses the day. ' +
      '"clear" removes the mark, which for a break habit means a clean day.',
    argumentsSchema: z.object({
      habitName: habitNameSchema,
      date: isoDateSchema.describe('YYYY-MM-DD'),
      state: dayStateSchema,
    }),
  },
  getSummary: {
    description:
      'Returns streaks, totals and recent day states of one habit, or of every habit when ' +
      'habitName is omitted.',
    argumentsSchema: z.object({ habitName: habitNameSchema.optional() }),
  },
  writeReport: {
    description: "Writes a summary of the record to the user's GitHub or Google Drive folder.",
    argumentsSchema: z.object({ target: reportTargetSchema }),
  },
} as const;

export type HabitOutline = z.infer<typeof habitOutlineSchema>;
export type ReportTarget = z.infer<typeof reportTargetSchema>;
export type ToolName = keyof typeof ASSISTANT_TOOLS;
export type ToolArguments<Name extends ToolName> = z.infer<
  (typeof ASSISTANT_TOOLS)[Name]['argumentsSchema']
>;

/** A tool's name with arguments that match its schema. */
export type ToolInvocation = {
  [Name in ToolName]: { name: Name; arguments: ToolArguments<Name> };
}[ToolName];

function createInvocationSchema<Name extends ToolName>(name: Name) {
  const argumentsSchema: (typeof ASSISTANT_TOOLS)[Name]['argumentsSchema'] =
    ASSISTANT_TOOLS[name].argumentsSchema;
  return z.object({ name: z.literal(name), arguments: argumentsSchema });
}

export const toolInvocationSchema: z.ZodType<ToolInvocation> = z.discriminatedUnion('name', [
  createInvocationSchema('addHabit'),
  createInvocationSchema('setMark'),
  createInvocationSchema('getSummary'),
  createInvocationSchema('writeReport'),
]);
