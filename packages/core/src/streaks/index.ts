export * from './calendar-context';
export * from './cell-state';
export * from './day-progress';
export * from './due-days';
export * from './format-statistics';
export type { Run } from './runs';
export * from './statistics';
export * from './trend';
export * from './weeks';
