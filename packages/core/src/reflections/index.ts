export * from './counted-reflections';
export * from './history-range';
export * from './misses';
export * from './reflection';
export * from './rest-days';
export * from './results';
export * from './run-summary';
