export * from './format-habit';
export * from './habit';
export * from './habit-draft';
export * from './mark-history';
export * from './mark-rules';
export * from './settings';
export * from './user-data';
