import { createHabitDraft } from '@habit/core';
import { useState } from 'react';
import { useHabitStore } from '../../store';
import { HabitForm } from './habit-form';

export function NewHabitScreen() {
  const store = useHabitStore();
  const [initialDraft] = useState(() => {
    const { data, today } = store.getState();
    return createHabitDraft(data, today);
  });
  return (
    <HabitForm
      title="New habit"
      initialDraft={initialDraft}
      onSave={(draft) => store.addHabit(draft) !== null}
    />
  );
}
