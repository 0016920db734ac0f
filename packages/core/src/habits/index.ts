export * from './habit';
export * from './mark-history';
export * from './settings';
export * from './user-data';
