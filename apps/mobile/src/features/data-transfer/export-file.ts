import {
  serializeBackup,
  serializeCsv,
  toIsoDate,
  type DayNumber,
  type UserData,
} from '@habit/core';
import type { SharedFile } from '../../services/device-services';

export type ExportFormat = 'json' | 'csv';

const FORMATS = {
  json: { mimeType: 'application/json', serialize: serializeBackup },
  csv: { mimeType: 'text/csv', serialize: serializeCsv },
} as const;

export function createExportFile(
  format: ExportFormat,
  { data, today }: { data: UserData; today: DayNumber },
): SharedFile {
  const { mimeType, serialize } = FORMATS[format];
  return { name: `habit-board-${toIsoDate(today)}.${format}`, mimeType, content: serialize(data) };
}

/** @param rawData - The result of `HabitStore.exportRawData`. */
export function createRawDataFile(rawData: string, today: DayNumber): SharedFile {
  const name = `habit-board-raw-${toIsoDate(today)}.json`;
  return { name, mimeType: 'application/json', content: rawData };
}
