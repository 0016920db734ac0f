import { assertFileSize, FileError, parseBackupFile, type UserData } from '@habit/core';
import { useMutation } from '@tanstack/react-query';
import { useServices } from '../../services';
import { useHabitStore } from '../../store';
import { Notice } from '../../ui';

/** Lets the user pick a backup file, and calls `onParsed` with its data. It stores nothing. */
export function useBackupFilePicker(onParsed: (data: UserData) => void) {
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
    // A callback given to `mutate` does not run once the caller has unmounted.
    mutate(undefined, { onSuccess: (data) => data !== null && onParsed(data) });
  }

  return { pickBackupFile, isPending, error };
}

const READ_FAILURE = {
  title: 'That file couldn’t be opened',
  detail: 'If it’s in a cloud folder, download it first, then try again.',
};

export function BackupFileErrorNotice({ error }: { error: Error }) {
  const { title, detail } = error instanceof FileError ? error : READ_FAILURE;
  return <Notice tone="error" title={title} message={`${detail}\nNothing was changed.`} />;
}
