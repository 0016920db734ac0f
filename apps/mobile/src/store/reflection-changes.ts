import { reflectionNoteSchema, sortReflections, type Reflection, type UserData } from '@habit/core';
import { updateRecord } from './update-record';

export type ReflectionInput = Omit<Reflection, 'id' | 'createdAt'>;

/** Adds `reflection`. If its date already has one, that one is updated and keeps its id. */
export function saveReflection(data: UserData, reflection: Reflection): UserData {
  const note = reflectionNoteSchema.parse(reflection.note.trim());
  return updateRecord(data, reflection.habitId, ({ reflections }) => {
    const existing = reflections.find(({ date }) => date === reflection.date);
    const saved = { ...reflection, id: existing?.id ?? reflection.id, note };
    const others = reflections.filter((other) => other !== existing);
    return { reflections: sortReflections([...others, saved]) };
  });
}

export function deleteReflection(data: UserData, habitId: string, reflectionId: string): UserData {
  return updateRecord(data, habitId, ({ reflections }) => ({
    reflections: reflections.filter(({ id }) => id !== reflectionId),
  }));
}
