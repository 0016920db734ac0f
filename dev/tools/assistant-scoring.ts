import { isDeepStrictEqual } from 'node:util';
import { habitContextSchema, type AssistantTurn } from '@habit/core';
import * as z from 'zod';

const callSchema = z.object({ name: z.string(), arguments: z.record(z.string(), z.unknown()) });

export const expectationSchema = z.object({
  toolCalls: z.array(callSchema),
  acceptedNames: z.array(z.string()).default([]),
  reply: z.enum(['clarify', 'noAction']).optional(),
});

export const caseFileSchema = z.object({
  context: habitContextSchema,
  cases: z.array(
    z.object({
      id: z.string(),
      category: z.string().default('all'),
      text: z.string(),
      expected: z.unknown().optional(),
    }),
  ),
});

export type EvaluationCase = z.infer<typeof caseFileSchema>['cases'][number];
type Call = z.infer<typeof callSchema>;
type Expectation = z.infer<typeof expectationSchema>;

export interface CaseScore {
  isExact: boolean;
  hasWrongWrite: boolean;
}

function isSameCall(call: Call, expectedCall: Call, acceptedNames: readonly string[]): boolean {
  if (call.name !== expectedCall.name) return false;
  const { name, ...otherArguments } = call.arguments;
  const { name: expectedName, ...otherExpectedArguments } = expectedCall.arguments;
  const normalize = (value: unknown) => (typeof value === 'string' ? value.toLowerCase() : value);
  const isNameAccepted = [expectedName, ...(call.name === 'addHabit' ? acceptedNames : [])]
    .map(normalize)
    .includes(normalize(name));
  return isNameAccepted && isDeepStrictEqual(otherArguments, otherExpectedArguments);
}

/** Compares the first turn of a case with its expectation, ignoring the order of tool calls. */
export function scoreTurn(
  turn: AssistantTurn,
  { toolCalls, acceptedNames, reply }: Expectation,
): CaseScore {
  const calls = turn.toolCalls.map((call) => callSchema.parse(call));
  const unexpectedCalls = calls.filter(
    (call) => !toolCalls.some((expectedCall) => isSameCall(call, expectedCall, acceptedNames)),
  );
  const hasWrongWrite = unexpectedCalls.some(({ name }) => name !== 'getSummary');
  if (reply === 'noAction') return { isExact: !hasWrongWrite, hasWrongWrite };
  if (reply === 'clarify') {
    return { isExact: !hasWrongWrite && turn.text.includes('?'), hasWrongWrite };
  }
  const hasEveryCall = toolCalls.every((expectedCall) =>
    calls.some((call) => isSameCall(call, expectedCall, acceptedNames)),
  );
  return { isExact: hasEveryCall && calls.length === toolCalls.length, hasWrongWrite };
}
