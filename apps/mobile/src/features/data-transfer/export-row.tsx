import { serializeBackup, serializeCsv, toIsoDate } from '@habit/core';
import { useMutation } from '@tanstack/react-query';
import FileBraces from 'lucide-react-native/icons/file-braces';
import FileCode from 'lucide-react-native/icons/file-code';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useServices } from '../../services';
import { useHabitStore, type HabitStore } from '../../store';
import { TaskRow } from './task-row';

const EXPORT_FORMATS = {
  json: {
    row: { icon: FileBraces, label: 'Export JSON', description: 'A full backup you can restore' },
    fileNameSuffix: '.json',
    mimeType: 'application/json',
    serialize: (store: HabitStore) => serializeBackup(store.getState().data),
  },
  csv: {
    row: { icon: FileSpreadsheet, label: 'Export CSV', description: 'A table for any spreadsheet' },
    fileNameSuffix: '.csv',
    mimeType: 'text/csv',
    serialize: (store: HabitStore) => serializeCsv(store.getState().data),
  },
  raw: {
    row: { icon: FileCode, label: 'Export raw data', description: 'Everything, exactly as stored' },
    fileNameSuffix: '-raw.json',
    mimeType: 'application/json',
    serialize: (store: HabitStore) => store.exportRawData(),
  },
} as const;

const SHARING_FAILURE = {
  title: 'The file couldn’t be shared',
  message: 'Check that your phone has some free space, then try again.',
};

/** Opens the share sheet with the user's data in `format`. */
export function ExportRow({ format }: { format: keyof typeof EXPORT_FORMATS }) {
  const { files } = useServices();
  const store = useHabitStore();
  const { row, fileNameSuffix, mimeType, serialize } = EXPORT_FORMATS[format];
  const { mutate, isPending, isError } = useMutation({
    mutationFn() {
      const name = `habit-board-${toIsoDate(store.getState().today)}${fileNameSuffix}`;
      return files.shareFile({ name, mimeType, content: serialize(store) });
    },
  });
  return (
    <TaskRow
      {...row}
      isPending={isPending}
      failure={isError ? SHARING_FAILURE : null}
      onPress={mutate}
    />
  );
}
