export { AmbiguousDatesError, type DateOrderQuestion } from './day-reader';
export type { ImportFile, ImportFormat, ImportNotice } from './imported-habit';
export { DATE_ORDERS, type DateOrder } from './parse-date';
export { applyImport, planImport, type HabitPlan, type ImportPlan } from './plan-import';
export { readImportFile } from './read-import-file';
