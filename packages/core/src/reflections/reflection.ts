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

/** The fields of a reflection that the user sets. Its messages appear in the form. */
export const reflectionAnswerSchema = z
  .object({ tags: z.array(reflectionTagSchema), note: reflectionNoteSchema })
  .refine(({ tags, note }) => tags.length > 0 || note.trim() !== '', {
    path: ['tags'],
    message: 'Choose a reason or add a note.',
  });

export type ReflectionTag = (typeof REFLECTION_TAGS)[number];
export type ReflectionAnswer = z.infer<typeof reflectionAnswerSchema>;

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
