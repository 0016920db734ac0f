import { inspect } from 'node:util';
import { afterEach, expect, test, vi } from 'vitest';
import {
  buildAnalysisRequest,
  buildChatRequest,
} from '../../../../test/support/assistant-requests';
import {
  respondWithJson,
  respondWithMessage,
  respondWithToolCall,
  startLlmStandIn,
} from '../../../../test/support/llm-stand-in';
import { startServerForTest } from '../../../../test/support/sign-in-requests';

const MARKER = 'zqxprivatemarker';
const CHAT_JSON = JSON.stringify(buildChatRequest(`I walked with ${MARKER}`));
const ANALYSIS_JSON = JSON.stringify(buildAnalysisRequest(MARKER));

/** Sends `body` to a new server. Returns the status, and all that the server logged or stored. */
async function sendAndCollect(route, body, serverOptions) {
  const consoleSpies = ['debug', 'info', 'log', 'warn', 'error'].map((method) =>
    vi.spyOn(console, method),
  );
  const server = await startServerForTest(serverOptions);
  const { sessionToken } = await server.signIn();
  const path = `/v1/assistant/${route}`;

  const { status } = await fetch(server.url + path, {
    method: 'POST',
    headers: { authorization: `Bearer ${sessionToken}`, 'content-type': 'application/json' },
    body,
  });

  await vi.waitFor(() => expect(server.getLogText()).toContain(path));
  const consoleCalls = consoleSpies.map((spy) => spy.mock.calls);
  const consoleText = inspect(consoleCalls, { depth: null });
  return {
    status,
    retainedText: server.getLogText() + consoleText + (await server.dumpDatabase()),
  };
}

afterEach(() => {
  vi.restoreAllMocks();
  vi.unstubAllEnvs();
});

test.each([
  ['a chat message', 'chat', CHAT_JSON, 200],
  ['an invalid chat request', 'chat', CHAT_JSON.replace('"user"', `"${MARKER}"`), 400],
  ['malformed JSON', 'chat', `{"messages": ${MARKER}}`, 400],
  ['a note', 'analyses', ANALYSIS_JSON, 200],
  ['an invalid analysis request', 'analyses', ANALYSIS_JSON.replace('2027-01-04', MARKER), 400],
])('retains nothing from %s', async (_label, route, body, expectedStatus) => {
  const { status, retainedText } = await sendAndCollect(route, body);

  expect(status).toBe(expectedStatus);
  expect(retainedText).not.toContain(MARKER);
});

test.each([
  ['throws an error that quotes it', () => Promise.reject(new Error(`Cannot parse ${MARKER}`))],
  [
    'returns an invalid turn that quotes it',
    async () => ({ text: { [MARKER]: MARKER }, toolCalls: [] }),
  ],
])('retains nothing from a message when the model %s', async (_label, createTurn) => {
  const { status, retainedText } = await sendAndCollect('chat', CHAT_JSON, {
    assistantModel: { createTurn },
  });

  expect(status).toBe(500);
  expect(retainedText).not.toContain(MARKER);
});

test.each([
  ['a reply', respondWithMessage({ content: MARKER }), 200],
  ['malformed arguments', respondWithToolCall('setMark', `{${MARKER}`), 200],
  ['an error', respondWithJson(500, { error: { message: MARKER } }), 502],
])(
  'retains nothing when an LLM echoes the message in %s',
  async (_label, respond, expectedStatus) => {
    vi.stubEnv('OPENAI_LOG', 'debug');
    const { baseUrl } = await startLlmStandIn(respond);

    const { status, retainedText } = await sendAndCollect('chat', CHAT_JSON, {
      environment: { LLM_BASE_URL: baseUrl, LLM_MODEL: 'local-model' },
    });

    expect(status).toBe(expectedStatus);
    expect(retainedText).not.toContain(MARKER);
  },
);
