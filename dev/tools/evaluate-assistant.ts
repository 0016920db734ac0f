import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import type { AssistantTurn, ChatRequest } from '@habit/core';
import { createBuiltInModel } from '../../apps/server/src/assistant/built-in/built-in-model';
import { requestTurn } from '../../apps/server/src/assistant/request-turn';
import { startTestServer } from '../../test/support/test-server';
import {
  caseFileSchema,
  expectationSchema,
  scoreTurn,
  type CaseScore,
  type EvaluationCase,
} from './assistant-scoring';
import { requestCallTurn } from './call-transport';

const USAGE = 'Usage: npm run eval:assistant -- FILE [--json] [--transport chat|call]';

type CaseResult = EvaluationCase & { turn: AssistantTurn };
type Transport = (requests: readonly ChatRequest[]) => Promise<AssistantTurn[]>;

async function requestChatTurns(requests: readonly ChatRequest[]): Promise<AssistantTurn[]> {
  const model = createBuiltInModel();
  const { signal } = new AbortController();
  return Promise.all(
    requests.map((request) => requestTurn(model, { ...request, channel: 'chat', signal })),
  );
}

/** Sends each request over its own call to a real server, which needs PostgreSQL. */
async function requestCallTurns(requests: readonly ChatRequest[]): Promise<AssistantTurn[]> {
  const server = await startTestServer({ environment: { ASSISTANT_RATE_LIMIT: '1000000' } });
  try {
    const { sessionToken } = await server.signIn();
    const turns: AssistantTurn[] = [];
    for (const request of requests) {
      turns.push(await requestCallTurn(server.url, sessionToken, request));
    }
    return turns;
  } finally {
    await server.close();
  }
}

const TRANSPORTS = new Map<string, Transport>([
  ['chat', requestChatTurns],
  ['call', requestCallTurns],
]);

function formatScores(label: string, scores: readonly CaseScore[]): string {
  const formatShare = (count: number) =>
    `${count}/${scores.length} (${((100 * count) / scores.length).toFixed(1)}%)`;
  const exactCount = scores.filter(({ isExact }) => isExact).length;
  const wrongWriteCount = scores.filter(({ hasWrongWrite }) => hasWrongWrite).length;
  return `${label.padEnd(12)} exact ${formatShare(exactCount).padEnd(18)} wrong writes ${formatShare(wrongWriteCount)}`;
}

function formatCalls(calls: readonly { name: string; arguments: unknown }[]): string {
  return calls.map((call) => `${call.name} ${JSON.stringify(call.arguments)}`).join(', ');
}

function printTurns(results: readonly CaseResult[]): void {
  const output = results.map(({ id, turn }) => ({
    id,
    toolCalls: turn.toolCalls.map((call) => ({ name: call.name, arguments: call.arguments })),
    text: turn.text,
  }));
  console.log(JSON.stringify(output, null, 2));
}

/** Prints each inexact case, then the scores per category and in total. */
function printScores(results: readonly CaseResult[]): void {
  const scores = results.map(({ id, category, text, turn, expected }) => {
    const expectation = expectationSchema.parse(expected);
    const score = scoreTurn(turn, expectation);
    if (!score.isExact) {
      console.log(`${score.hasWrongWrite ? 'WRONG WRITE' : 'MISMATCH'} ${id}: ${text}`);
      console.log(`  expected ${expectation.reply ?? formatCalls(expectation.toolCalls)}`);
      console.log(`  received ${formatCalls(turn.toolCalls) || turn.text}`);
    }
    return { ...score, category };
  });
  for (const category of new Set(scores.map((score) => score.category))) {
    const categoryScores = scores.filter((score) => score.category === category);
    console.log(formatScores(category, categoryScores));
  }
  console.log(formatScores('total', scores));
}

async function evaluateAssistant(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { json: { type: 'boolean' }, transport: { type: 'string', default: 'chat' } },
    allowPositionals: true,
  });
  const [path] = positionals;
  const requestTurns = TRANSPORTS.get(values.transport);
  if (path === undefined || requestTurns === undefined) throw new Error(USAGE);
  // npm runs scripts in the repository root, and passes the caller's directory as INIT_CWD.
  const fileText = readFileSync(resolve(process.env.INIT_CWD ?? '.', path), 'utf8');
  const { context, cases } = caseFileSchema.parse(JSON.parse(fileText));
  const turns = await requestTurns(
    cases.map(({ text }) => ({ messages: [{ role: 'user', text }], habitContext: context })),
  );
  const results = cases.flatMap((testCase, index) => {
    const turn = turns[index];
    return turn === undefined ? [] : [{ ...testCase, turn }];
  });

  if (values.json) printTurns(results);
  else printScores(results);
}

evaluateAssistant().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
