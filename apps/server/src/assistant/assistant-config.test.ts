import { expect, test } from 'vitest';
import { readAssistantConfig } from './assistant-config';

test('selects the built-in model by default', () => {
  expect(readAssistantConfig({}).llm).toBeNull();
});

test('requires a model name with an LLM address', () => {
  expect(() => readAssistantConfig({ LLM_BASE_URL: 'http://127.0.0.1:8080/v1' })).toThrow(
    'LLM_MODEL: is required when LLM_BASE_URL is set',
  );
});

test('refuses an LLM address that is not HTTP', () => {
  expect(() => readAssistantConfig({ LLM_BASE_URL: 'localhost:8080', LLM_MODEL: 'a' })).toThrow(
    'LLM_BASE_URL: must be an http(s):// URL',
  );
});
