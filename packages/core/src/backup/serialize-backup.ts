import { createIsoDateFormatter } from '../calendar';
import { hasMarks, listMarks, type HabitRecord, type UserData } from '../habits';
import { BACKUP_SCHEMA_VERSION } from './backup-schema';

const ITEM_SEPARATOR = ',\n';

/**
 * Returns one block of lines per habit that has marks. Only `habitId` can need escaping, and a
 * template is much faster than an object per mark. Joining per habit lets the garbage collector
 * free its lines while they are young.
 */
function serializeMarks(records: readonly HabitRecord[]): string[] {
  const formatDate = createIsoDateFormatter();
  return records
    .filter(({ marks }) => hasMarks(marks))
    .map(({ habit, marks }) => {
      const habitId = JSON.stringify(habit.id);
      const lines = listMarks(marks).map(({ day, state, updatedAt, source }) => {
        const date = formatDate(day);
        const instant = new Date(updatedAt).toISOString();
        return `{"habitId":${habitId},"date":"${date}","state":"${state}","updatedAt":"${instant}","source":"${source}"}`;
      });
      return lines.join(ITEM_SEPARATOR);
    });
}

function serializeItems(items: readonly object[]): string[] {
  return items.map((item) => JSON.stringify(item));
}

function formatSection(name: string, blocks: readonly string[]): string {
  return blocks.length === 0 ? `"${name}":[]` : `"${name}":[\n${blocks.join(ITEM_SEPARATOR)}\n]`;
}

/** Returns the backup file for `data`. One item per line keeps a repository's diffs readable. */
export function serializeBackup({ records, settings }: UserData): string {
  const members = [
    `"schemaVersion":${BACKUP_SCHEMA_VERSION}`,
    formatSection('habits', serializeItems(records.map((record) => record.habit))),
    formatSection('marks', serializeMarks(records)),
    formatSection('reflections', serializeItems(records.flatMap((record) => record.reflections))),
    formatSection(
      'patternReports',
      serializeItems(records.flatMap((record) => record.patternReport ?? [])),
    ),
    `"settings":${JSON.stringify(settings)}`,
  ];
  return `{\n${members.join(',\n')}\n}\n`;
}
