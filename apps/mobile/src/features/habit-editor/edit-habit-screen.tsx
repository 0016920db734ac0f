import {
  isArchived,
  isWeeklyHabit,
  toHabitDraft,
  type Habit,
  type HabitDraft,
  type HabitRecord,
} from '@habit/core';
import { Redirect } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useHabitStore, useRecord } from '../../store';
import { ListRow, ListSection, useToast } from '../../ui';
import { DeleteHabitDialog } from './delete-habit-dialog';
import { HabitForm } from './habit-form';

/** A file can give a break habit a weekly count, which counts as daily and is edited as such. */
function createInitialDraft(habit: Habit): HabitDraft {
  const isUnusedCount = habit.scheduleType === 'weeklyCount' && !isWeeklyHabit(habit);
  return toHabitDraft(isUnusedCount ? { ...habit, scheduleType: 'daily' } : habit);
}

function HabitActions({ record, onFinished }: { record: HabitRecord; onFinished: () => void }) {
  const store = useHabitStore();
  const { showToast } = useToast();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  function archiveHabit() {
    if (!store.archiveHabit(record.habit.id)) return;
    showToast({ message: `${record.habit.name} archived. Find it in Settings › Archive.` });
    onFinished();
  }

  return (
    <>
      <ListSection>
        <ListRow
          icon={Archive}
          label="Archive"
          description="Leaves the board, keeps its history"
          onPress={archiveHabit}
        />
        <ListRow icon={Trash} label="Delete" isDanger onPress={() => setIsConfirmingDelete(true)} />
      </ListSection>
      {isConfirmingDelete && (
        <DeleteHabitDialog
          record={record}
          onDeleted={onFinished}
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
    </>
  );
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
      renderActions={(returnToBoard) => <HabitActions record={record} onFinished={returnToBoard} />}
    />
  );
}
