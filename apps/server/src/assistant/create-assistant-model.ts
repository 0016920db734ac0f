import type { AssistantConfig } from './assistant-config';
import type { AssistantModel } from './assistant-model';

export function createAssistantModel(_config: AssistantConfig): AssistantModel {
  return { createTurn: async () => ({ text: '', toolCalls: [] }) };
}
