import type { ReportTarget, ToolOutcome } from '@habit/core';
import type { Change } from './changes';

/** What the chat shows for a tool call. */
export type ToolReceipt =
  | { type: 'change'; change: Change; isUndone: boolean }
  | { type: 'summary'; habitIds: readonly string[] }
  | { type: 'report'; target: ReportTarget; url: string }
  | { type: 'linkPrompt'; target: ReportTarget };

export interface ToolRun {
  /** Returned to the model. */
  outcome: ToolOutcome;
  receipt?: ToolReceipt;
}
