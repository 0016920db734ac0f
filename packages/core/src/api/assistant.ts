export * from './assistant-analysis';
export * from './assistant-conversation';
export * from './assistant-messages';
export * from './assistant-tool-results';
export * from './assistant-tools';
