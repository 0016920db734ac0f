import type { AssistantConfig } from './assistant-config';
import type { AssistantModel } from './assistant-model';
import { createBuiltInModel } from './built-in/built-in-model';
import { createLlmModel } from './llm/llm-model';

export function createAssistantModel({ llm }: AssistantConfig): AssistantModel {
  return llm === null ? createBuiltInModel() : createLlmModel(llm);
}
