import { reflectionTagSchema, type Miss, type ReflectionAnswer } from '@habit/core';
import { useEffect, useMemo } from 'react';
import * as z from 'zod';
import { createDeviceValue, useServices } from '../../services';
import type { KeyValueStorage } from '../../services/device-services';
import { useStoreState } from '../../store';

const draftSchema = z
  .object({
    habitId: z.string(),
    day: z.int(),
    answer: z.object({ tags: z.array(reflectionTagSchema), note: z.string() }),
  })
  .nullable();

function createStoredDraft(deviceStorage: KeyValueStorage) {
  return createDeviceValue(deviceStorage, 'answerDraft', draftSchema, null);
}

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
    const storedDraft = createStoredDraft(deviceStorage);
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

/** Erases the draft, whose note is private, once a deletion or a restore has removed its habit. */
export function useOrphanedDraftCleanup(): void {
  const { deviceStorage } = useServices();
  const habitIds = useStoreState(({ data }) => data.records.map(({ habit }) => habit.id));
  useEffect(() => {
    const storedDraft = createStoredDraft(deviceStorage);
    const draft = storedDraft.read();
    if (draft !== null && !habitIds.includes(draft.habitId)) storedDraft.write(null);
  }, [deviceStorage, habitIds]);
}
