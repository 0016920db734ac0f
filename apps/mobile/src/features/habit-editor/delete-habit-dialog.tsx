import { formatCount, listMarks, normalizeHabitName, type HabitRecord } from '@habit/core';
import { useMemo, useState } from 'react';
import { useHabitStore } from '../../store';
import { Dialog, Section, TextField, useToast } from '../../ui';

interface DeleteHabitDialogProps {
  record: HabitRecord;
  onDeleted: () => void;
  onClose: () => void;
}

function describeLoss(markCount: number, reflectionCount: number): string {
  const marks = formatCount(markCount, 'mark');
  const reflections = formatCount(reflectionCount, 'reflection');
  if (markCount === 0 && reflectionCount === 0) return 'It has no marks or reflections yet.';
  return `Its ${marks} and ${reflections} go too.`;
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
      message={`${describeLoss(markCount, reflectionCount)} This can’t be undone.`}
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
