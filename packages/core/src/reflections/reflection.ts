import * as z from 'zod';
import type { IsoDate } from '../calendar';
import { countCharacters } from '../habits/habit';

export const REFLECTION_TAGS = [
  'time',
  'energy',
  'forgot',
  'mood',
  'social',
  'travel',
  'other',
] as const;
export const MAX_NOTE_LENGTH = 140;

export const reflectionTagSchema = z.enum(REFLECTION_TAGS);
export const reflectionNoteSchema = z
  .string()
  .refine(
    (note) => countCharacters(note) <= MAX_NOTE_LENGTH,
    `Keep the note to ${MAX_NOTE_LENGTH} characters.`,
  );

export type ReflectionTag = (typeof REFLECTION_TAGS)[number];

/** The answer to one miss prompt. A habit has at most one per date. */
export interface Reflection {
  id: string;
  habitId: string;
  date: IsoDate;
  tags: ReflectionTag[];
  note: string;
  /** True when the prompt was skipped. */
  dismissed: boolean;
  /** ISO 8601 instant. */
  createdAt: string;
}

export const patternReportSchema = z.object({
  habitId: z.string(),
  text: z.string(),
  basedOnCount: z.int().min(0),
  createdAt: z.iso.datetime({ offset: true }),
});

export type PatternReport = z.infer<typeof patternReportSchema>;
