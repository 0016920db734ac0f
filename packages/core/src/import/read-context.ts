import type { DayNumber } from '../calendar';
import type { DateOrder } from './parse-date';
import { scaleProgress, type ProgressListener } from './progress';

export interface ReadContext {
  today: DayNumber;
  /** The user's answer to a `DateOrderQuestion`. It applies only where the file is ambiguous. */
  dateOrder: DateOrder | null;
  onProgress: ProgressListener;
}

/** Returns `context` for a phase that covers `startFraction` to `endFraction` of the progress. */
export function createPhaseContext(
  context: ReadContext,
  startFraction: number,
  endFraction: number,
): ReadContext {
  return { ...context, onProgress: scaleProgress(context.onProgress, startFraction, endFraction) };
}
