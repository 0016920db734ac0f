import * as z from 'zod';
import { MAX_YEAR, MIN_YEAR, parseIsoDate } from './day-number';

export const isoDateSchema = z
  .string()
  .refine(
    (text) => parseIsoDate(text) !== null,
    `must be a real YYYY-MM-DD date from ${MIN_YEAR} to ${MAX_YEAR}`,
  );

export const weekdaySchema = z.int().min(0).max(6);
export const weekStartSchema = z.literal([0, 1]);
