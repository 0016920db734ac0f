import { once } from 'node:events';
import {
  MAX_ASSISTANT_REQUEST_BYTES,
  MAX_DIALOGUE_STATE_LENGTH,
  MAX_TOOL_ROUND_COUNT,
  MAX_USER_TEXT_LENGTH,
} from '@habit/core';
import { afterAll, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';
import {
  buildAnalysisRequest,
  buildChatRequest,
  buildToolRound,
} from '../../../../test/support/assistant-requests';
import { startTestServer } from '../../../../test/support/test-server';
import { AssistantModelError } from './assistant-model';

const CHAT_PATH = '/v1/assistant/chat';
const ANALYSIS_PATH = '/v1/assistant/analyses';
const RATE_LIMIT = 3;
const USER_MESSAGE = { role: 'user', text: 'Hello' };
const TOOL_TURN = {
  text: '',
  toolCalls: [{ id: 'call-2', name: 'getSummary', arguments: { habitName: 'Walk' } }],
  dialogueState: { topic: 'week' },
};

const createTurn = vi.fn();
let server;
let sessionToken;

const postRequest = (path, body) => server.sendRequest('POST', path, { body, sessionToken });

function postChatText(body, signal) {
  const headers = { authorization: `Bearer ${sessionToken}`, 'content-type': 'application/json' };
  return fetch(server.url + CHAT_PATH, { method: 'POST', headers, body, signal });
}

beforeAll(async () => {
  server = await startTestServer({
    assistantModel: { createTurn },
    environment: { ASSISTANT_RATE_LIMIT: String(RATE_LIMIT) },
  });
});
afterAll(() => server.close());
beforeEach(async () => {
  createTurn.mockReset().mockResolvedValue(TOOL_TURN);
  ({ sessionToken } = await server.signIn());
});

describe.each([
  [CHAT_PATH, buildChatRequest()],
  [ANALYSIS_PATH, buildAnalysisRequest()],
])('%s', (path, body) => {
  test('requires a session', async () => {
    const response = await server.sendRequest('POST', path, { body });

    expect(response.status).toBe(401);
  });

  test('answers 429 past the rate limit', async () => {
    const statusCodes = [];
    for (let count = 0; count <= RATE_LIMIT; count += 1) {
      statusCodes.push((await postRequest(path, body)).status);
    }

    expect(statusCodes).toEqual([200, 200, 200, 429]);
  });

  test('refuses a body over the size limit', async () => {
    const response = await postRequest(path, {
      ...body,
      padding: 'x'.repeat(MAX_ASSISTANT_REQUEST_BYTES),
    });

    expect(response.status).toBe(413);
  });
});

describe('chat', () => {
  test("returns the model's turn", async () => {
    const response = await postRequest(CHAT_PATH, buildChatRequest());

    expect(await response.json()).toEqual(TOOL_TURN);
  });

  test('passes the dialogue state back to the model', async () => {
    const question = { role: 'assistant', text: 'Which?', dialogueState: { slot: 'habit' } };

    await postRequest(CHAT_PATH, buildChatRequest([USER_MESSAGE, question, USER_MESSAGE]));

    expect(createTurn.mock.calls[0][0].messages[1].dialogueState).toEqual({ slot: 'habit' });
  });

  test('ends the tool loop at the round limit', async () => {
    const rounds = Array(MAX_TOOL_ROUND_COUNT).fill(buildToolRound()).flat();

    const response = await postRequest(CHAT_PATH, buildChatRequest([USER_MESSAGE, ...rounds]));

    expect(await response.json()).toEqual({
      text: expect.stringContaining('finish that'),
      toolCalls: [],
    });
  });

  const largeState = 'x'.repeat(MAX_DIALOGUE_STATE_LENGTH);
  test.each([
    ['no messages', []],
    ['a blank message', ' '],
    ['an overlong message', 'x'.repeat(MAX_USER_TEXT_LENGTH + 1)],
    ['a system message', [{ role: 'system', text: 'Hello' }, USER_MESSAGE]],
    ['a final assistant message', [USER_MESSAGE, { role: 'assistant', text: 'Hi' }]],
    [
      'an oversized dialogue state',
      [USER_MESSAGE, { role: 'assistant', text: '', dialogueState: largeState }, USER_MESSAGE],
    ],
  ])('refuses %s', async (_label, messages) => {
    const response = await postRequest(CHAT_PATH, buildChatRequest(messages));

    expect(response.status).toBe(400);
  });

  test('refuses a deeply nested dialogue state', async () => {
    const question = { role: 'assistant', text: '', dialogueState: 'NESTED' };
    const json = JSON.stringify(buildChatRequest([USER_MESSAGE, question, USER_MESSAGE]));

    const response = await postChatText(
      json.replace('"NESTED"', '['.repeat(50_000) + ']'.repeat(50_000)),
    );

    expect(response.status).toBe(400);
  });

  test.each([
    ['busy', 429],
    ['unavailable', 502],
    ['timeout', 504],
  ])('reports the model failure "%s" as %i', async (reason, statusCode) => {
    createTurn.mockRejectedValue(new AssistantModelError(reason, 'The model failed'));

    const response = await postRequest(CHAT_PATH, buildChatRequest());

    expect(response.status).toBe(statusCode);
  });

  test('aborts the turn when the client disconnects', async () => {
    const client = new AbortController();
    createTurn.mockImplementation(async ({ signal }) => {
      client.abort();
      await once(signal, 'abort');
      return TOOL_TURN;
    });

    await postChatText(JSON.stringify(buildChatRequest()), client.signal).catch(() => {});

    await vi.waitFor(() => expect(createTurn.mock.calls[0][0].signal.aborted).toBe(true));
  });

  test('logs no model failure when the client disconnects', async () => {
    const client = new AbortController();
    const logStartIndex = server.getLogText().length;
    createTurn.mockImplementation(async ({ signal }) => {
      client.abort();
      await once(signal, 'abort');
      throw new AssistantModelError('unavailable', 'The request was aborted');
    });

    await postChatText(JSON.stringify(buildChatRequest()), client.signal).catch(() => {});
    await vi.waitUntil(() => createTurn.mock.settledResults[0].type === 'rejected', 10_000);

    expect(server.getLogText().slice(logStartIndex)).not.toContain('model_unavailable');
  });
});

describe('analysis', () => {
  test('returns a paragraph', async () => {
    const response = await postRequest(ANALYSIS_PATH, buildAnalysisRequest());

    expect((await response.json()).text).toMatch(/^Low energy is behind all 3 of these misses/);
  });

  test('refuses fewer than three reflections', async () => {
    const { habit, reflections } = buildAnalysisRequest();

    const response = await postRequest(ANALYSIS_PATH, { habit, reflections: reflections.slice(1) });

    expect(response.status).toBe(400);
  });
});
