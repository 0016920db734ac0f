import type { AssistantTurn, ChatRequest } from '@habit/core';

/** `call` turns are spoken aloud, and its user messages come from a speech recogniser. */
export type AssistantChannel = 'chat' | 'call';

export interface TurnRequest extends ChatRequest {
  channel: AssistantChannel;
  /** Aborts when the client no longer waits for the turn. */
  signal: AbortSignal;
}

/** Produces the assistant's next turn. It keeps and logs nothing from a request. */
export interface AssistantModel {
  createTurn(request: TurnRequest): Promise<AssistantTurn>;
}

/** A model could not answer. `message` is safe to log: it never holds conversation content. */
export class AssistantModelError extends Error {
  override readonly name = 'AssistantModelError';

  constructor(
    readonly reason: 'busy' | 'timeout' | 'unavailable',
    message: string,
  ) {
    super(message);
  }
}
