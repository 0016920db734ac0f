import {
  habitSchema,
  joinMarkHistories,
  MARK_CODES_PATTERN,
  patternReportSchema,
  settingsSchema,
  type HabitRecord,
  type MarkHistory,
  type Reflection,
  type UserData,
} from '@habit/core';
import * as z from 'zod';
import {
  getHabitKey,
  getMarksKey,
  getReflectionsKey,
  HABIT_IDS_KEY,
  SETTINGS_KEY,
  type Entries,
} from './entry-keys';
import { migrateEntries } from './migrations';

const habitIdsSchema = z.array(z.string());
const habitEntrySchema = z.object({
  habit: habitSchema,
  patternReport: patternReportSchema.nullable(),
  markYears: z.array(z.int()),
});

// Marks and reflections number in the thousands and are read at launch, so type guards check them
// in place of schemas.
function isMarkHistory(value: unknown): value is MarkHistory {
  const { firstDay, codes, timestamps } = (value ?? {}) as Record<string, unknown>;
  return (
    Number.isInteger(firstDay) &&
    typeof codes === 'string' &&
    MARK_CODES_PATTERN.test(codes) &&
    Array.isArray(timestamps) &&
    timestamps.length === codes.length &&
    timestamps.every(Number.isFinite)
  );
}

function isReflection(value: unknown): value is Reflection {
  const { id, date, tags, note } = (value ?? {}) as Record<string, unknown>;
  return (
    typeof id === 'string' &&
    typeof date === 'string' &&
    typeof note === 'string' &&
    Array.isArray(tags)
  );
}

function isReflectionList(value: unknown): value is Reflection[] {
  return Array.isArray(value) && value.every(isReflection);
}

function readValue(entries: Entries, key: string): unknown {
  const text = entries.get(key);
  if (text === undefined) throw new Error(`storage key "${key}" is missing`);
  return JSON.parse(text);
}

function readCheckedValue<Value>(
  entries: Entries,
  key: string,
  isValid: (value: unknown) => value is Value,
): Value {
  const value = readValue(entries, key);
  if (!isValid(value)) throw new Error(`storage key "${key}" has an invalid value`);
  return value;
}

function decodeRecord(entries: Entries, habitId: string): HabitRecord {
  const { habit, patternReport, markYears } = habitEntrySchema.parse(
    readValue(entries, getHabitKey(habitId)),
  );
  const marks = joinMarkHistories(
    markYears.map((year) => readCheckedValue(entries, getMarksKey(habitId, year), isMarkHistory)),
  );
  const reflections = readCheckedValue(entries, getReflectionsKey(habitId), isReflectionList);
  return { habit, marks, reflections, patternReport };
}

/** Reads entries of any released format version. Throws when one is missing or invalid. */
export function decodeEntries(storedEntries: Entries): UserData {
  const entries = migrateEntries(storedEntries);
  const habitIds = habitIdsSchema.parse(readValue(entries, HABIT_IDS_KEY));
  return {
    records: habitIds.map((habitId) => decodeRecord(entries, habitId)),
    settings: settingsSchema.parse(readValue(entries, SETTINGS_KEY)),
  };
}
