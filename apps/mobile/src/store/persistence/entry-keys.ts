/** The keys of one generation, without its prefix, mapped to JSON text. */
export type Entries = ReadonlyMap<string, string>;

export const VERSION_KEY = 'version';
export const SETTINGS_KEY = 'settings';
export const HABIT_IDS_KEY = 'habitIds';

// An id from a backup file can hold any character, so keys carry it escaped.
export const getHabitKey = (habitId: string) => `habit/${encodeURIComponent(habitId)}`;
export const getReflectionsKey = (habitId: string) => `${getHabitKey(habitId)}/reflections`;
export const getMarksKey = (habitId: string, year: number) => `${getHabitKey(habitId)}/${year}`;
