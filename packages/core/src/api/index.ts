export * from './assistant';
export * from './auth';
export * from './backup';
export * from './voice-call';
