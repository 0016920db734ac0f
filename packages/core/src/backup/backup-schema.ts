import * as z from 'zod';
import { isoDateSchema, weekdaySchema } from '../calendar';
import {
  habitColorSchema,
  habitKindSchema,
  habitSchema,
  scheduleTypeSchema,
  settingsSchema,
  timesPerWeekSchema,
} from '../habits';
import {
  patternReportSchema,
  reflectionNoteSchema,
  reflectionTagSchema,
} from '../reflections/reflection';

export const BACKUP_SCHEMA_VERSION = 1;

export const backupVersionSchema = z.object({ schemaVersion: z.int().min(1) });

const backupHabitSchema = habitSchema.extend({
  kind: habitKindSchema.default('build'),
  // An unknown colour is replaced, since it is no reason to refuse a history.
  color: habitColorSchema.optional().catch(undefined),
  scheduleType: scheduleTypeSchema.default('daily'),
  weekdays: z.array(weekdaySchema).default([]),
  timesPerWeek: timesPerWeekSchema.default(1),
  createdAt: isoDateSchema.optional(),
  archivedAt: isoDateSchema.nullable().default(null),
  archivedPeriods: habitSchema.shape.archivedPeriods.default([]),
  sortOrder: z.number().optional(),
});

const backupReflectionSchema = z.object({
  id: z.string().min(1).optional(),
  habitId: z.string(),
  date: isoDateSchema,
  tags: z.array(reflectionTagSchema).default([]),
  note: reflectionNoteSchema.default(''),
  dismissed: z.boolean().default(false),
  createdAt: z.iso.datetime({ offset: true }).optional(),
});

const backupPatternReportSchema = patternReportSchema.extend({
  basedOnCount: patternReportSchema.shape.basedOnCount.default(0),
  createdAt: patternReportSchema.shape.createdAt.default(new Date(0).toISOString()),
});

function omitNullFields(value: unknown): unknown {
  if (typeof value !== 'object' || value === null || Array.isArray(value)) return value;
  return Object.fromEntries(Object.entries(value).filter(([, field]) => field !== null));
}

/** Makes the object `schema` read a null field as an absent one, which takes its default. */
function treatNullAsAbsent<Schema extends z.ZodType>(schema: Schema) {
  return z.preprocess(omitNullFields, schema);
}

export const backupSchema = treatNullAsAbsent(
  z.object({
    habits: z.array(treatNullAsAbsent(backupHabitSchema)).default([]),
    // `readMarks` validates each mark, several times faster than a schema does.
    marks: z.custom<unknown[]>(Array.isArray, 'must be a list').default([]),
    reflections: z.array(treatNullAsAbsent(backupReflectionSchema)).default([]),
    patternReports: z.array(treatNullAsAbsent(backupPatternReportSchema)).default([]),
    settings: treatNullAsAbsent(settingsSchema).prefault({}),
  }),
);

export type BackupFile = z.infer<typeof backupSchema>;
export type BackupHabit = BackupFile['habits'][number];
