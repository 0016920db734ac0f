import {
  selectRecentMessages,
  type AssistantTurn,
  type ChatMessage,
  type HabitContext,
  type ToolCall,
  type ToolOutcome,
  type ToolResult,
} from '@habit/core';
import { createStore } from 'zustand/vanilla';
import { undoChange, type UndoResult } from '../tools/changes';
import { createHabitContext } from '../tools/habit-context';
import { runToolCall, type ToolDependencies } from '../tools/run-tool-call';
import {
  listActiveHabitNames,
  mergeEntries,
  type ChangeEntry,
  type ConversationEntry,
  type EntryContent,
} from './conversation-entry';

/** The transcript is not virtualised, so older entries are dropped. */
const MAX_ENTRY_COUNT = 200;

/** The transcript and model history that chat and calls share. It is kept in memory only. */
export class Conversation {
  readonly entries = createStore<readonly ConversationEntry[]>(() => []);
  private messages: readonly ChatMessage[] = [];
  private readonly outcomesByCallId = new Map<string, Promise<ToolOutcome>>();

  constructor(private readonly dependencies: ToolDependencies) {}

  /** Returns the history to send, which is within the request limits. */
  getMessages(): ChatMessage[] {
    return [...this.messages];
  }

  getHabitContext(): HabitContext {
    const { data, today } = this.dependencies.store.getState();
    return createHabitContext(data, today);
  }

  /** A previous message that got no turn leaves the history, so that no model acts on it later. */
  addUserMessage(text: string): void {
    const lastEntry = this.entries.getState().at(-1);
    if (this.messages.at(-1)?.role === 'user') {
      this.messages = this.messages.slice(0, -1);
      if (lastEntry?.type === 'user') this.replaceEntry({ ...lastEntry, isUnanswered: true });
    }
    this.appendMessages([{ role: 'user', text }]);
    this.appendEntry({ type: 'user', text, isUnanswered: false });
  }

  /** Shows `turn`, runs its tool calls in order, and returns their results. */
  async applyTurn(turn: AssistantTurn): Promise<ToolResult[]> {
    const { text, toolCalls, suggestedReplies = [] } = turn;
    const habitNames = listActiveHabitNames(this.dependencies.store.getState().data);
    if (text !== '') this.appendEntry({ type: 'assistant', text, suggestedReplies, habitNames });

    const messagesBeforeRun = this.messages;
    const results: ToolResult[] = [];
    for (const call of toolCalls) {
      results.push({ toolCallId: call.id, outcome: await this.runToolCallOnce(call) });
    }

    // A user message that arrived during a slow tool call has replaced this exchange.
    if (this.messages === messagesBeforeRun) {
      const toolMessages: ChatMessage[] = results.length > 0 ? [{ role: 'tool', results }] : [];
      this.appendMessages([{ role: 'assistant', ...turn }, ...toolMessages]);
    }
    return results;
  }

  undoEntry(entryId: number): UndoResult {
    const [entry, ...laterEntries] = this.entries
      .getState()
      .filter((entry): entry is ChangeEntry => entry.type === 'change')
      .filter(({ id, isUndone }) => id >= entryId && !isUndone);
    if (entry?.id !== entryId) return 'undone';

    const laterChanges = laterEntries.map(({ change }) => change);
    const result = undoChange(this.dependencies.store, entry.change, laterChanges);
    if (result === 'undone' || result === 'partial')
      this.replaceEntry({ ...entry, isUndone: true });
    return result;
  }

  private runToolCallOnce(call: ToolCall): Promise<ToolOutcome> {
    const outcome =
      this.outcomesByCallId.get(call.id) ??
      runToolCall(this.dependencies, call).then((run) => {
        if (run.receipt !== undefined) this.appendEntry(run.receipt);
        return run.outcome;
      });
    this.outcomesByCallId.set(call.id, outcome);
    return outcome;
  }

  private appendMessages(messages: readonly ChatMessage[]): void {
    this.messages = selectRecentMessages([...this.messages, ...messages]);
  }

  private appendEntry(content: EntryContent): void {
    const entries = this.entries.getState();
    const lastEntry = entries.at(-1);
    const mergedEntry = lastEntry === undefined ? null : mergeEntries(lastEntry, content);
    if (mergedEntry !== null) return this.replaceEntry(mergedEntry);
    const entry = { ...content, id: (lastEntry?.id ?? 0) + 1 };
    this.entries.setState([...entries, entry].slice(-MAX_ENTRY_COUNT), true);
  }

  private replaceEntry(replacement: ConversationEntry): void {
    const entries = this.entries.getState();
    this.entries.setState(
      entries.map((entry) => (entry.id === replacement.id ? replacement : entry)),
      true,
    );
  }
}
