import { MAX_TOOL_ROUND_COUNT, type AssistantTurn, type ChatMessage } from '@habit/core';
import { createStore } from 'zustand/vanilla';
import type { Conversation } from './conversation';

/** The source of an exchange's turns: the chat route, or a call's socket. */
export interface ChatService {
  chat(messages: ChatMessage[], signal?: AbortSignal): Promise<AssistantTurn>;
}

interface ChatState {
  /** The unsent text of the composer, which outlives the screen. */
  draft: string;
  isAwaitingReply: boolean;
  /** Why the latest exchange stopped early, or null. */
  error: unknown;
}

/** Runs typed exchanges on `conversation`. An exchange continues after its screen has closed. */
export class ChatSession {
  readonly state = createStore<ChatState>(() => ({
    draft: '',
    isAwaitingReply: false,
    error: null,
  }));
  private exchangeController: AbortController | null = null;

  constructor(private readonly conversation: Conversation) {}

  setDraft(draft: string): void {
    this.state.setState({ draft });
  }

  async sendMessage(service: ChatService, text: string): Promise<void> {
    if (this.state.getState().isAwaitingReply) return;
    this.conversation.addUserMessage(text);
    await this.continueExchange(service);
  }

  /** Requests turns until one has no tool calls. After an error, it resumes at the failed request. */
  async continueExchange(service: ChatService): Promise<void> {
    if (this.state.getState().isAwaitingReply) return;
    this.exchangeController = new AbortController();
    this.state.setState({ isAwaitingReply: true, error: null });
    try {
      await this.runToolLoop(service, this.exchangeController.signal);
      this.state.setState({ isAwaitingReply: false });
    } catch (error) {
      this.state.setState({ isAwaitingReply: false, error });
    }
  }

  cancelExchange(): void {
    this.exchangeController?.abort();
  }

  private async runToolLoop(service: ChatService, signal: AbortSignal): Promise<void> {
    for (let roundCount = 0; roundCount <= MAX_TOOL_ROUND_COUNT; roundCount += 1) {
      const turn = await service.chat(this.conversation.getMessages(), signal);
      if (signal.aborted) return;
      const results = await this.conversation.applyTurn(turn);
      if (results.length === 0) return;
    }
    throw new Error(`tool loop exceeded MAX_TOOL_ROUND_COUNT (${MAX_TOOL_ROUND_COUNT})`);
  }
}
