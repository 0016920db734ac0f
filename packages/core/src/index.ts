export * from './api';
export * from './calendar';
export * from './export';
export * from './habits';
export * from './import';
export * from './reflections';
export * from './report';
