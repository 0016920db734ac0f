import { ASSISTANT_TIMEOUT_MS } from '@habit/core';
import * as z from 'zod';
import { httpUrlSchema, parseEnvironment, type Environment } from '../environment';
import type { LlmConfig } from './llm/llm-model';

/** Leaves time for the error to reach the app before the app's own timeout. */
const MAX_LLM_TIMEOUT_MS = ASSISTANT_TIMEOUT_MS - 1000;

const assistantSettingsSchema = z
  .object({
    ASSISTANT_RATE_LIMIT: z.coerce.number().int().min(1).default(120),
    LLM_BASE_URL: httpUrlSchema.optional(),
    LLM_MODEL: z.string().default(''),
    LLM_API_KEY: z.string().optional(),
    LLM_TIMEOUT_MS: z.coerce
      .number()
      .int()
      .min(1)
      .max(MAX_LLM_TIMEOUT_MS)
      .default(MAX_LLM_TIMEOUT_MS),
  })
  .refine((settings) => settings.LLM_BASE_URL === undefined || settings.LLM_MODEL !== '', {
    path: ['LLM_MODEL'],
    error: 'is required when LLM_BASE_URL is set',
  });

export interface AssistantConfig {
  /** The limit for one user's chat and analysis requests together. */
  maxRequestsPerMinute: number;
  /** Null selects the built-in model. */
  llm: LlmConfig | null;
}

/** Reads the settings that docs/assistant.md describes. Throws `ConfigError` on invalid ones. */
export function readAssistantConfig(environment: Environment): AssistantConfig {
  const {
    ASSISTANT_RATE_LIMIT: maxRequestsPerMinute,
    LLM_BASE_URL: baseUrl,
    LLM_MODEL: model,
    LLM_API_KEY: apiKey,
    LLM_TIMEOUT_MS: timeoutMs,
  } = parseEnvironment(assistantSettingsSchema, environment);
  const llm = baseUrl === undefined ? null : { baseUrl, model, apiKey, timeoutMs };
  return { maxRequestsPerMinute, llm };
}
