import * as z from 'zod';
import { parseEnvironment, type Environment } from '../environment';

const assistantSettingsSchema = z.object({});

export type AssistantConfig = ReturnType<typeof readAssistantConfig>;

export function readAssistantConfig(environment: Environment) {
  return parseEnvironment(assistantSettingsSchema, environment);
}
