export * from './assistant';
export * from './auth';
export * from './backup';
export * from './error';
export * from './voice-call';
