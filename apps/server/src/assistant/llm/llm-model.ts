import OpenAI, { APIError } from 'openai';
import { AssistantModelError, type AssistantModel } from '../assistant-model';
import { createLlmMessages, LLM_TOOLS } from './llm-prompt';
import { parseCompletion } from './parse-completion';

export interface LlmConfig {
  /** The root of an OpenAI-compatible API, ending in `/v1`. */
  baseUrl: string;
  model: string;
  apiKey?: string | undefined;
  timeoutMs: number;
}

/** Ollama answers 503 when its queue is full, and llama.cpp while it loads a model. */
const BUSY_STATUS_CODES: readonly unknown[] = [429, 503];

/** Drops the original message, because an LLM server's error can quote the prompt. */
function toModelError(error: unknown, hasTimedOut: boolean): AssistantModelError {
  if (hasTimedOut) return new AssistantModelError('timeout', 'LLM request exceeded timeoutMs');
  const status: unknown = error instanceof APIError ? error.status : undefined;
  return new AssistantModelError(
    BUSY_STATUS_CODES.includes(status) ? 'busy' : 'unavailable',
    typeof status === 'number'
      ? `LLM server responded with status ${status}`
      : 'LLM server is unreachable or sent an unreadable response',
  );
}

/** Returns a model that runs on a self-hosted server, such as llama.cpp or Ollama. */
export function createLlmModel({ baseUrl, model, apiKey, timeoutMs }: LlmConfig): AssistantModel {
  // The client falls back to OpenAI's host for an empty baseURL, which `new URL` rejects.
  const client = new OpenAI({
    baseURL: new URL(baseUrl).href,
    // The client requires a key, and would otherwise send OPENAI_API_KEY from the environment.
    apiKey: apiKey ?? 'none',
    maxRetries: 0,
    // OPENAI_LOG=debug would otherwise print conversations.
    logLevel: 'off',
  });

  return {
    async createTurn(request) {
      // The client's own timeout ends at the response headers, so it misses a stalled body.
      const timeoutSignal = AbortSignal.timeout(timeoutMs);
      const signal = AbortSignal.any([request.signal, timeoutSignal]);
      const completion = await client.chat.completions
        .create(
          { model, messages: createLlmMessages(request), tools: LLM_TOOLS, temperature: 0 },
          { signal },
        )
        .catch((error: unknown) => {
          throw toModelError(error, timeoutSignal.aborted);
        });
      return parseCompletion(completion);
    },
  };
}
