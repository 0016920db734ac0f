import * as z from 'zod';
import { weekStartSchema } from '../calendar';

export const MAX_DAY_START_HOUR = 6;

export const settingsSchema = z.object({
  reminderOn: z.boolean().default(false),
  reminderTime: z
    .string()
    .regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'must be a time as HH:mm')
    .default('20:00'),
  weekStart: weekStartSchema.default(1),
  dayStartHour: z.int().min(0).max(MAX_DAY_START_HOUR).default(0),
  theme: z.enum(['system', 'light', 'dark']).default('system'),
  backupTarget: z.enum(['none', 'github', 'drive']).default('none'),
  backupPath: z.string().default(''),
  lastBackupAt: z.iso.datetime({ offset: true }).nullable().default(null),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});
