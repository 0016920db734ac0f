import type { HabitRecord } from '@habit/core';
import Archive from 'lucide-react-native/icons/archive';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useHabitStore } from '../../store';
import { ListRow, ListSection, useToast } from '../../ui';
import { DeleteHabitDialog } from './delete-habit-dialog';

export function HabitActions({
  record,
  onFinished,
}: {
  record: HabitRecord;
  onFinished: () => void;
}) {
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
