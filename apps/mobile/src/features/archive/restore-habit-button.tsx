import {
  createHabitDraftSchema,
  createUniqueName,
  listActiveRecords,
  MAX_HABIT_NAME_LENGTH,
  normalizeHabitName,
  toHabitDraft,
  type Habit,
} from '@habit/core';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useState } from 'react';
import { useHabitStore, type HabitStoreState } from '../../store';
import { Button, Dialog, Section, TextField, useToast, type ButtonProps } from '../../ui';

/** Returns the editor's message if `habit` cannot be active under `name`. */
function getNameError({ data, today }: HabitStoreState, habit: Habit, name: string) {
  const schema = createHabitDraftSchema(data, today, habit.id);
  const { error } = schema.safeParse({ ...toHabitDraft(habit), name });
  return error?.issues.find(({ path }) => path[0] === 'name')?.message;
}

function suggestName({ data }: HabitStoreState, name: string): string {
  const takenNames = listActiveRecords(data).map(({ habit }) => normalizeHabitName(habit.name));
  return createUniqueName(name, new Set(takenNames));
}

interface RestoreHabitButtonProps extends Pick<ButtonProps, 'variant' | 'size' | 'style'> {
  habit: Habit;
}

/** Returns a habit to the Board. It asks for a new name when an active habit has taken the old one. */
export function RestoreHabitButton({ habit, ...buttonProps }: RestoreHabitButtonProps) {
  const store = useHabitStore();
  const { showToast } = useToast();
  /** Null while the dialog is closed. */
  const [newName, setNewName] = useState<string | null>(null);
  const nameError = newName === null ? undefined : getNameError(store.getState(), habit, newName);

  function restoreHabit(name: string) {
    setNewName(null);
    if (store.unarchiveHabit(habit.id, name)) {
      showToast({ message: `${name.trim()} is back on your board.` });
    }
  }

  function restoreOrAskForName() {
    const state = store.getState();
    if (getNameError(state, habit, habit.name) === undefined) restoreHabit(habit.name);
    else setNewName(suggestName(state, habit.name));
  }

  return (
    <>
      <Button
        {...buttonProps}
        label="Restore"
        accessibilityLabel={`Restore ${habit.name}`}
        icon={ArchiveRestore}
        onPress={restoreOrAskForName}
      />
      {newName !== null && (
        <Dialog
          title="Choose a new name"
          message={`${habit.name} is already on your board. Rename this one to bring it back with its history.`}
          confirmButton={{
            label: 'Rename and restore',
            isDisabled: nameError !== undefined,
            onPress: () => restoreHabit(newName),
          }}
          onCancel={() => setNewName(null)}
        >
          <Section title="New name">
            <TextField
              label="New name"
              value={newName}
              onChangeText={setNewName}
              error={nameError}
              characterLimit={MAX_HABIT_NAME_LENGTH}
              returnKeyType="done"
              autoFocus
            />
          </Section>
        </Dialog>
      )}
    </>
  );
}
