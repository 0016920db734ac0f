export * from './date-schema';
export * from './day-number';
export * from './day-range';
export * from './format-date';
export * from './today';
