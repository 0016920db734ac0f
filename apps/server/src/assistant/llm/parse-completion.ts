import { randomUUID } from 'node:crypto';
import { assistantTurnSchema, type AssistantTurn } from '@habit/core';
import * as z from 'zod';
import { AssistantModelError } from '../assistant-model';

const choiceSchema = z.object({
  message: z.object({
    content: z.string().nullish(),
    tool_calls: z
      .array(z.object({ function: z.object({ name: z.string(), arguments: z.string() }) }))
      .nullish(),
  }),
});
const completionSchema = z.object({ choices: z.tuple([choiceSchema]) });

/** Returns null for malformed JSON. The app reports that as a failure, and the model can retry. */
function parseArguments(json: string): unknown {
  try {
    // Models often write null for an optional argument that they mean to omit.
    return JSON.parse(json, (_key, value: unknown) => value ?? undefined);
  } catch {
    return null;
  }
}

/** Converts a chat completion to a turn, or throws if it is malformed, empty or over a limit. */
export function parseCompletion(completion: unknown): AssistantTurn {
  const message = completionSchema.safeParse(completion).data?.choices[0].message;
  const turn = assistantTurnSchema.safeParse({
    text: message?.content?.trim() ?? '',
    toolCalls: message?.tool_calls?.map((call) => ({
      // Some servers repeat ids between completions, and the app runs each id only once.
      id: randomUUID(),
      name: call.function.name,
      arguments: parseArguments(call.function.arguments),
    })),
  }).data;
  if (turn === undefined || (turn.text === '' && turn.toolCalls.length === 0)) {
    throw new AssistantModelError(
      'unavailable',
      'LLM completion is malformed, empty or exceeds the limits of assistantTurnSchema',
    );
  }
  return turn;
}
