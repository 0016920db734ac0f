import type { AssistantConfig } from './assistant-config';
import type { AssistantModel } from './assistant-model';
import { createLlmModel } from './llm/llm-model';

export function createAssistantModel({ llm }: AssistantConfig): AssistantModel {
  if (llm !== null) return createLlmModel(llm);
  return { createTurn: async () => ({ text: '', toolCalls: [] }) };
}
