import { assertFileSize, FileError, parseBackupFile, type UserData } from '@habit/core';
import { useMutation } from '@tanstack/react-query';
import FileClock from 'lucide-react-native/icons/file-clock';
import { useServices } from '../../services';
import { useHabitStore } from '../../store';
import { TaskRow } from './task-row';

const READ_FAILURE = {
  title: 'That file couldn’t be opened',
  detail: 'If it’s in a cloud folder, download it first, then try again.',
};

function describeFailure(error: Error) {
  const { title, detail } = error instanceof FileError ? error : READ_FAILURE;
  return { title, message: `${detail}\nNothing was changed.` };
}

interface BackupFileRowProps {
  description?: string;
  onParsed: (data: UserData) => void;
}

/** Lets the user pick a backup file, and shows why one is refused. It stores nothing. */
export function BackupFileRow({ description, onParsed }: BackupFileRowProps) {
  const { files } = useServices();
  const store = useHabitStore();
  const { mutate, isPending, error } = useMutation({
    async mutationFn() {
      const file = await files.pickFile();
      if (file === null) return null;
      assertFileSize(file.byteCount);
      return parseBackupFile(await file.readBytes(), store.getState().today);
    },
  });

  function pickBackupFile() {
    // A callback given to `mutate` does not run once this row has unmounted.
    mutate(undefined, {
      onSuccess(data) {
        if (data !== null) onParsed(data);
      },
    });
  }

  return (
    <TaskRow
      icon={FileClock}
      label="Restore from a file"
      description={description}
      isPending={isPending}
      failure={error && describeFailure(error)}
      onPress={pickBackupFile}
    />
  );
}
