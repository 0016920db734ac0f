import { toIsoDate, type Miss, type ReflectionAnswer } from '@habit/core';
import type { ReflectionInput } from '../../store';

export const EMPTY_ANSWER: ReflectionAnswer = { tags: [], note: '' };

export function createAnswerInput(
  { habitId, day }: Miss,
  answer: ReflectionAnswer,
): ReflectionInput {
  return { habitId, date: toIsoDate(day), ...answer, dismissed: false };
}

export function createDismissal(miss: Miss): ReflectionInput {
  return { ...createAnswerInput(miss, EMPTY_ANSWER), dismissed: true };
}
