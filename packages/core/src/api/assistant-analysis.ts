import * as z from 'zod';
import { isoDateSchema } from '../calendar';
import {
  REFLECTION_TAGS,
  reflectionNoteSchema,
  reflectionTagSchema,
} from '../reflections/reflection';
import { MAX_ASSISTANT_TEXT_LENGTH } from './assistant-messages';
import { habitOutlineSchema } from './assistant-tools';

export const MIN_ANALYSIS_REFLECTION_COUNT = 3;

/** The app sends the newest reflections when a habit has more. */
export const MAX_ANALYSIS_REFLECTION_COUNT = 500;

const analysedReflectionSchema = z.object({
  date: isoDateSchema,
  tags: z.array(reflectionTagSchema).max(REFLECTION_TAGS.length),
  note: reflectionNoteSchema,
});

/** The body of POST /v1/assistant/analyses. */
export const analysisRequestSchema = z.object({
  /** The schedule determines the weekdays on which a miss is possible. */
  habit: habitOutlineSchema.omit({ name: true }),
  reflections: z
    .array(analysedReflectionSchema)
    .min(MIN_ANALYSIS_REFLECTION_COUNT)
    .max(MAX_ANALYSIS_REFLECTION_COUNT),
});

export const analysisResponseSchema = z.object({
  text: z.string().min(1).max(MAX_ASSISTANT_TEXT_LENGTH),
});

export type AnalysedReflection = z.infer<typeof analysedReflectionSchema>;
export type AnalysisRequest = z.infer<typeof analysisRequestSchema>;
