import { MAX_TOOL_CALLS_PER_TURN, toolInvocationSchema } from '@habit/core';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { buildChatRequest, buildToolRound } from '../../../../../test/support/assistant-requests';
import {
  respondWithJson,
  respondWithMessage,
  respondWithToolCall,
  startLlmStandIn,
} from '../../../../../test/support/llm-stand-in';
import { createLlmModel } from './llm-model';

const WALK = { name: 'Walk', kind: 'build', scheduleType: 'daily' };
const WALK_ARGUMENTS = { habitName: 'Walk', date: '2027-01-10', state: 'done' };
const REPLY = respondWithMessage({ content: 'Hello.' });

async function startModel(respond, config = {}) {
  const { baseUrl, requests } = await startLlmStandIn(respond);
  const model = createLlmModel({ baseUrl, model: 'local-model', timeoutMs: 19_000, ...config });
  const createTurn = (overrides = {}) =>
    model.createTurn({
      ...buildChatRequest(),
      channel: 'chat',
      signal: new AbortController().signal,
      ...overrides,
    });
  return { createTurn, requests };
}

function buildToolExchange(call, outcome) {
  return [{ role: 'user', text: 'Hello' }, ...buildToolRound(call, outcome)];
}

afterEach(() => vi.unstubAllEnvs());

describe('the request', () => {
  test('offers the four tools at the configured address', async () => {
    const { createTurn, requests } = await startModel(REPLY);

    await createTurn();

    expect(requests[0].url).toBe('/v1/chat/completions');
    expect(requests[0].body.tools.map((tool) => tool.function.name)).toEqual([
      'addHabit',
      'setMark',
      'getSummary',
      'writeReport',
    ]);
  });

  test("states today's date and the habits", async () => {
    const { createTurn, requests } = await startModel(REPLY);

    await createTurn();

    expect(requests[0].body.messages[0].content).toMatch(/Today is Wednesday 2027-01-13.*"Walk"/s);
  });

  test('pairs each tool result with its call', async () => {
    const { createTurn, requests } = await startModel(REPLY);
    const call = { name: 'setMark', arguments: WALK_ARGUMENTS };

    await createTurn({ messages: buildToolExchange(call, { type: 'failure', text: 'No.' }) });

    expect(requests[0].body.messages.slice(2)).toMatchObject([
      { tool_calls: [{ id: 'call-1', function: { arguments: JSON.stringify(WALK_ARGUMENTS) } }] },
      { role: 'tool', tool_call_id: 'call-1', content: '{"type":"failure","text":"No."}' },
    ]);
  });

  test('dates each day state of a summary', async () => {
    const { createTurn, requests } = await startModel(REPLY);
    const recentDays = { firstDate: '2027-01-12', states: ['miss', 'done'] };
    const summary = { type: 'summary', habits: [{ ...WALK, recentDays }] };

    await createTurn({ messages: buildToolExchange({ name: 'getSummary' }, summary) });

    expect(requests[0].body.messages[3].content).toContain('["2027-01-12 miss","2027-01-13 done"]');
  });

  test('carries the configured key', async () => {
    const { createTurn, requests } = await startModel(REPLY, { apiKey: 'configured-key' });

    await createTurn();

    expect(requests[0].authorization).toBe('Bearer configured-key');
  });

  test('never carries OPENAI_API_KEY', async () => {
    vi.stubEnv('OPENAI_API_KEY', 'unrelated-key');
    const { createTurn, requests } = await startModel(REPLY);

    await createTurn();

    expect(requests[0].authorization).not.toContain('unrelated-key');
  });

  test('has no default host', () => {
    expect(() => createLlmModel({ baseUrl: '', model: 'local-model' })).toThrow('Invalid URL');
  });
});

describe('the turn', () => {
  test('holds the reply text', async () => {
    const { createTurn } = await startModel(REPLY);

    expect(await createTurn()).toEqual({ text: 'Hello.', toolCalls: [] });
  });

  test('holds parsed tool arguments', async () => {
    const respond = respondWithToolCall('setMark', JSON.stringify(WALK_ARGUMENTS));
    const { createTurn } = await startModel(respond);

    const { toolCalls } = await createTurn();

    expect(toolCalls).toMatchObject([{ name: 'setMark', arguments: WALK_ARGUMENTS }]);
  });

  test('has a new tool call id although the LLM repeats its own', async () => {
    const { createTurn } = await startModel(respondWithToolCall('getSummary', '{}'));

    const [first, second] = [await createTurn(), await createTurn()];

    expect(first.toolCalls[0].id).not.toBe(second.toolCalls[0].id);
  });

  test('omits a null optional argument', async () => {
    const { createTurn } = await startModel(
      respondWithToolCall('getSummary', '{"habitName":null}'),
    );

    const { toolCalls } = await createTurn();

    expect(toolCalls[0].arguments).toStrictEqual({});
  });

  test.each([
    ['malformed arguments', 'getSummary', '{"habitName": "Wa'],
    ['an unknown tool', 'deleteHabit', '{"habitName":"Walk"}'],
  ])('passes on %s as a call that fails validation', async (_label, name, argumentsJson) => {
    const { createTurn } = await startModel(respondWithToolCall(name, argumentsJson));

    const { toolCalls } = await createTurn();

    expect(toolCalls.map((call) => toolInvocationSchema.safeParse(call).success)).toEqual([false]);
  });
});

describe('failures', () => {
  const summaryCall = { function: { name: 'getSummary', arguments: '{}' } };
  const tooManyCalls = Array(MAX_TOOL_CALLS_PER_TURN + 1).fill(summaryCall);

  test.each([
    ['status 429', 'busy', respondWithJson(429, {})],
    ['status 503', 'busy', respondWithJson(503, {})],
    ['status 500', 'unavailable', respondWithJson(500, {})],
    ['a body without choices', 'unavailable', respondWithJson(200, {})],
    ['an empty reply', 'unavailable', respondWithMessage({ content: ' ' })],
    ['too many tool calls', 'unavailable', respondWithMessage({ tool_calls: tooManyCalls })],
    ['a dropped connection', 'unavailable', (response) => response.destroy()],
  ])('reports %s as %s, without a retry', async (_label, reason, respond) => {
    const { createTurn, requests } = await startModel(respond);

    await expect(createTurn()).rejects.toMatchObject({ name: 'AssistantModelError', reason });
    expect(requests).toHaveLength(1);
  });

  test.each([
    ['before the headers', () => {}],
    ['inside the body', (response) => response.writeHead(200).write('{"choices":')],
  ])('reports a timeout when the server stalls %s', async (_label, stall) => {
    const { createTurn } = await startModel(stall, { timeoutMs: 100 });

    await expect(createTurn()).rejects.toMatchObject({
      reason: 'timeout',
    });
  });
});
