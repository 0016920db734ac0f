import { listActiveRecords, type UserData } from '@habit/core';
import type { ToolReceipt } from '../tools/tool-run';

interface AssistantContent {
  type: 'assistant';
  text: string;
  suggestedReplies: readonly string[];
  /** The names of the active habits when the turn arrived. */
  habitNames: readonly string[];
}

export type EntryContent =
  ToolReceipt | { type: 'user'; text: string; isUnanswered: boolean } | AssistantContent;

/** One item of the transcript. Ids increase in display order. */
export type ConversationEntry = EntryContent & { id: number };
export type ReceiptEntry = Extract<ConversationEntry, ToolReceipt>;
export type ChangeEntry = Extract<ConversationEntry, { type: 'change' }>;

export function listActiveHabitNames(data: UserData): string[] {
  return listActiveRecords(data).map(({ habit }) => habit.name);
}

/**
 * Returns the replies that `entry` suggests. It returns none once a habit has been renamed,
 * archived or deleted, because even "Yes" may refer to that habit.
 */
export function listCurrentReplies(
  entry: ConversationEntry | undefined,
  data: UserData,
): readonly string[] {
  if (entry?.type !== 'assistant') return [];
  const activeNames = listActiveHabitNames(data);
  return entry.habitNames.every((name) => activeNames.includes(name)) ? entry.suggestedReplies : [];
}

/** Returns one entry for two that set the same habit to the same state, or null for any others. */
export function mergeEntries(entry: ConversationEntry, next: EntryContent): ChangeEntry | null {
  if (entry.type !== 'change' || next.type !== 'change' || entry.isUndone) return null;
  const [first, second] = [entry.change, next.change];
  if (first.type !== 'marks' || second.type !== 'marks') return null;
  if (first.habit.id !== second.habit.id || first.state !== second.state) return null;
  return { ...entry, change: { ...first, days: [...first.days, ...second.days] } };
}
