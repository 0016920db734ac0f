export type { HabitStore, HabitStoreState } from './habit-store';
export type { MarkChange } from './mark-changes';
export type { ReflectionInput } from './reflection-changes';
export * from './store-hooks';
export * from './store-provider';
