import { formatCount, listMarks, normalizeHabitName, type HabitRecord } from '@habit/core';
import { useMemo, useState } from 'react';
import { useHabitStore } from '../../store';
import { Dialog, Section, TextField, useToast } from '../../ui';

interface DeleteHabitDialogProps {
  record: HabitRecord;
  onDeleted: () => void;
  onClose: () => void;
}

/** Deletes a habit once the user has typed its name. */
export function DeleteHabitDialog({ record, onDeleted, onClose }: DeleteHabitDialogProps) {
  const store = useHabitStore();
  const { showToast } = useToast();
  const [typedName, setTypedName] = useState('');
  const { id, name } = record.habit;
  const markCount = useMemo(() => listMarks(record.marks).length, [record.marks]);
  const reflectionCount = record.reflections.filter(({ dismissed }) => !dismissed).length;

  function deleteHabit() {
    onClose();
    if (!store.deleteHabit(id)) return;
    showToast({ message: `${name} deleted.` });
    onDeleted();
  }

  return (
    <Dialog
      title={`Delete ${name}?`}
      message={`Its ${formatCount(markCount, 'mark')} and ${formatCount(reflectionCount, 'reflection')} go too. This can’t be undone.`}
      confirmButton={{
        label: 'Delete for good',
        variant: 'danger',
        isDisabled: normalizeHabitName(typedName) !== normalizeHabitName(name),
        onPress: deleteHabit,
      }}
      onCancel={onClose}
    >
      <Section title={`Type “${name}” to confirm`}>
        <TextField
          label="Type the habit’s name to confirm"
          value={typedName}
          onChangeText={setTypedName}
          autoCapitalize="none"
          autoCorrect={false}
        />
      </Section>
    </Dialog>
  );
}
