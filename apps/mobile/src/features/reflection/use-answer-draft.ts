import { reflectionTagSchema, type Miss, type ReflectionAnswer } from '@habit/core';
import { useMemo } from 'react';
import * as z from 'zod';
import { createDeviceValue, useServices } from '../../services';

const draftSchema = z
  .object({
    habitId: z.string(),
    day: z.int(),
    answer: z.object({ tags: z.array(reflectionTagSchema), note: z.string() }),
  })
  .nullable();

export interface AnswerDraft {
  read(): ReflectionAnswer | null;
  write(answer: ReflectionAnswer): void;
  clear(): void;
}

/**
 * Returns the unsaved answer to a miss. The phone keeps the latest one, because Android cannot ask
 * before a sheet is dragged away.
 */
export function useAnswerDraft({ habitId, day }: Miss): AnswerDraft {
  const { deviceStorage } = useServices();
  return useMemo(() => {
    const storedDraft = createDeviceValue(deviceStorage, 'answerDraft', draftSchema, null);
    function read() {
      const draft = storedDraft.read();
      return draft?.habitId === habitId && draft.day === day ? draft.answer : null;
    }
    return {
      read,
      write: (answer) => storedDraft.write({ habitId, day, answer }),
      clear() {
        if (read() !== null) storedDraft.write(null);
      },
    };
  }, [day, deviceStorage, habitId]);
}
