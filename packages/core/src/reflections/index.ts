export * from './counted-reflections';
export * from './reflection';
