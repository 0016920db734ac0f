import type { ToolReceipt } from '../tools/tool-run';

export type EntryContent =
  | ToolReceipt
  | { type: 'user'; text: string; isUnanswered: boolean }
  | { type: 'assistant'; text: string; suggestedReplies: readonly string[] };

/** One item of the transcript. Ids increase in display order. */
export type ConversationEntry = EntryContent & { id: number };
export type ReceiptEntry = Extract<ConversationEntry, ToolReceipt>;
export type ChangeEntry = Extract<ConversationEntry, { type: 'change' }>;

/** Returns one entry for two that set the same habit to the same state, or null for any others. */
export function mergeEntries(entry: ConversationEntry, next: EntryContent): ChangeEntry | null {
  if (entry.type !== 'change' || next.type !== 'change' || entry.isUndone) return null;
  const [first, second] = [entry.change, next.change];
  if (first.type !== 'marks' || second.type !== 'marks') return null;
  if (first.habit.id !== second.habit.id || first.state !== second.state) return null;
  return { ...entry, change: { ...first, days: [...first.days, ...second.days] } };
}
