import * as z from 'zod';
import { isoDateSchema, weekStartSchema } from '../calendar';
import { MAX_ASSISTANT_HABIT_COUNT, toolOutcomeSchema } from './assistant-tool-results';
import { habitOutlineSchema } from './assistant-tools';

// Lengths are in UTF-16 code units.
export const MAX_USER_TEXT_LENGTH = 1000;
export const MAX_ASSISTANT_TEXT_LENGTH = 4000;
export const MAX_DIALOGUE_STATE_LENGTH = 16_000;
const MAX_TOOL_ARGUMENTS_LENGTH = 1000;
export const MAX_TOOL_CALLS_PER_TURN = 100;
export const MAX_SUGGESTED_REPLY_COUNT = 6;
export const MAX_MESSAGE_COUNT = 40;
export const MAX_ASSISTANT_REQUEST_BYTES = 512 * 1024;

/** How many turns with tool calls may follow one user message. */
export const MAX_TOOL_ROUND_COUNT = 4;

/** How long the app waits for one chat or analysis response. */
export const ASSISTANT_TIMEOUT_MS = 20_000;

function getJsonLength(value: unknown): number {
  try {
    return JSON.stringify(value ?? null).length;
  } catch {
    // Nesting deep enough to overflow the stack exceeds every limit.
    return Infinity;
  }
}

function createBoundedJsonSchema(maxLength: number) {
  return z
    .unknown()
    .refine(
      (value) => getJsonLength(value) <= maxLength,
      `must be at most ${maxLength} characters as JSON`,
    );
}

const identifierSchema = z.string().min(1).max(100);

/** A model's request, not yet checked against `toolInvocationSchema`. The app checks it. */
const toolCallSchema = z.object({
  /** Globally unique: the app runs each id at most once. */
  id: identifierSchema,
  name: identifierSchema,
  arguments: createBoundedJsonSchema(MAX_TOOL_ARGUMENTS_LENGTH),
});

const toolResultSchema = z.object({
  toolCallId: identifierSchema,
  outcome: toolOutcomeSchema,
});

export const assistantTurnSchema = z.object({
  /** Can be empty when `toolCalls` is not. */
  text: z.string().max(MAX_ASSISTANT_TEXT_LENGTH),
  toolCalls: z.array(toolCallSchema).max(MAX_TOOL_CALLS_PER_TURN).default([]),
  /** Answers to the question in `text`, which the app offers as buttons. */
  suggestedReplies: z.array(z.string().min(1).max(100)).max(MAX_SUGGESTED_REPLY_COUNT).optional(),
  /** Opaque to the app, which sends it back. It is client input: the model must validate it. */
  dialogueState: createBoundedJsonSchema(MAX_DIALOGUE_STATE_LENGTH).optional(),
});

const userMessageSchema = z.object({
  role: z.literal('user'),
  text: z.string().trim().min(1).max(MAX_USER_TEXT_LENGTH),
});

/** The results of all tool calls in the preceding assistant message, in the same order. */
const toolMessageSchema = z.object({
  role: z.literal('tool'),
  results: z.array(toolResultSchema).min(1).max(MAX_TOOL_CALLS_PER_TURN),
});

const chatMessageSchema = z.discriminatedUnion('role', [
  userMessageSchema,
  assistantTurnSchema.extend({ role: z.literal('assistant') }),
  toolMessageSchema,
]);

export const habitContextSchema = z.object({
  today: isoDateSchema,
  weekStart: weekStartSchema,
  habits: z.array(habitOutlineSchema).max(MAX_ASSISTANT_HABIT_COUNT),
});

/** The body of POST /v1/assistant/chat. The response is an `AssistantTurn`. */
export const chatRequestSchema = z.object({
  messages: z
    .array(chatMessageSchema)
    .min(1)
    .max(MAX_MESSAGE_COUNT)
    .refine(
      (messages) => messages[0]?.role === 'user' && messages.at(-1)?.role !== 'assistant',
      'must start with a user message and end with a user or tool message',
    ),
  habitContext: habitContextSchema,
});

export type ToolCall = z.infer<typeof toolCallSchema>;
export type ToolResult = z.infer<typeof toolResultSchema>;
export type AssistantTurn = z.infer<typeof assistantTurnSchema>;
export type ChatMessage = z.infer<typeof chatMessageSchema>;
export type HabitContext = z.infer<typeof habitContextSchema>;
export type ChatRequest = z.infer<typeof chatRequestSchema>;
