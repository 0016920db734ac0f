import { isArchived, isWeeklyHabit, toHabitDraft, type Habit, type HabitDraft } from '@habit/core';
import { Redirect } from 'expo-router';
import { useState } from 'react';
import { useHabitStore, useRecord } from '../../store';
import { HabitForm } from './habit-form';

/** A file can give a break habit a weekly count, which counts as daily and is edited as such. */
function createInitialDraft(habit: Habit): HabitDraft {
  const isUnusedCount = habit.scheduleType === 'weeklyCount' && !isWeeklyHabit(habit);
  return toHabitDraft(isUnusedCount ? { ...habit, scheduleType: 'daily' } : habit);
}

export function EditHabitScreen({ habitId }: { habitId: string }) {
  const store = useHabitStore();
  const currentRecord = useRecord(habitId);
  // The form stays as it was while the screen closes after Archive or Delete.
  const [initialRecord] = useState(currentRecord);
  if (initialRecord === undefined || isArchived(initialRecord.habit)) return <Redirect href="/" />;

  const record = currentRecord ?? initialRecord;
  return (
    <HabitForm
      title="Edit habit"
      record={record}
      initialDraft={createInitialDraft(initialRecord.habit)}
      onSave={(draft) => store.updateHabit(habitId, draft)}
    />
  );
}
