import { createIsoDateFormatter } from '../calendar';
import { listMarks, type HabitRecord, type UserData } from '../habits';
import { BACKUP_SCHEMA_VERSION } from './backup-schema';

/** Only `habitId` can need escaping, and a template is much faster than an object per mark. */
function serializeMarks(records: readonly HabitRecord[]): string[] {
  const formatDate = createIsoDateFormatter();
  return records.flatMap(({ habit, marks }) => {
    const habitId = JSON.stringify(habit.id);
    return listMarks(marks).map(({ day, state, updatedAt, source }) => {
      const date = formatDate(day);
      const instant = new Date(updatedAt).toISOString();
      return `{"habitId":${habitId},"date":"${date}","state":"${state}","updatedAt":"${instant}","source":"${source}"}`;
    });
  });
}

function serializeItems(items: readonly object[]): string[] {
  return items.map((item) => JSON.stringify(item));
}

function formatSection(name: string, lines: readonly string[]): string {
  return lines.length === 0 ? `"${name}":[]` : `"${name}":[\n${lines.join(',\n')}\n]`;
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
