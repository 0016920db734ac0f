import {
  listActiveRecords,
  toolInvocationSchema,
  type ReportTarget,
  type ToolArguments,
  type ToolCall,
  type ToolInvocation,
} from '@habit/core';
import type { HabitStore } from '../../../store';
import { PROVIDER_NAMES } from '../../backup/backup-labels';
import type { useWriteReport } from '../../backup/use-write-report';
import { runAddHabit } from './add-habit';
import { createHabitSummary } from './habit-summary';
import { resolveHabit } from './resolve-habit';
import { runSetMark } from './set-mark';
import { ToolError } from './tool-error';
import type { ToolRun } from './tool-run';

export interface ToolDependencies {
  store: HabitStore;
  writeReport: ReturnType<typeof useWriteReport>;
}

function runGetSummary(store: HabitStore, { habitName }: ToolArguments<'getSummary'>): ToolRun {
  const { data, today } = store.getState();
  const context = { today, weekStart: data.settings.weekStart };
  const records =
    habitName === undefined ? listActiveRecords(data) : [resolveHabit(data, habitName)];
  const habitIds = records.map(({ habit }) => habit.id);
  return {
    outcome: {
      type: 'summary',
      habits: records.map((record) => createHabitSummary(record, context)),
    },
    receipt: habitIds.length > 0 ? { type: 'summary', habitIds } : undefined,
  };
}

async function runWriteReport(
  writeReport: ToolDependencies['writeReport'],
  target: ReportTarget,
): Promise<ToolRun> {
  const result = await writeReport(target);
  switch (result.status) {
    case 'written':
      return {
        outcome: { type: 'reportWritten', target },
        receipt: { type: 'report', target, url: result.url },
      };
    case 'notLinked': {
      const text = `${PROVIDER_NAMES[target]} isn’t linked yet. Link it in Backups, then ask me again.`;
      return { outcome: { type: 'failure', text }, receipt: { type: 'linkPrompt', target } };
    }
    case 'failed':
      throw new ToolError(result.message);
  }
}

function parseInvocation(call: ToolCall): ToolInvocation {
  const invocation = toolInvocationSchema.safeParse(call);
  if (invocation.success) return invocation.data;
  const [issue] = invocation.error.issues;
  throw new ToolError(`That request isn’t valid (${issue?.path.join('.')}: ${issue?.message}).`);
}

/** Validates and runs `call`. A call that cannot run changes nothing and has a `failure` outcome. */
export async function runToolCall(
  { store, writeReport }: ToolDependencies,
  call: ToolCall,
): Promise<ToolRun> {
  try {
    const invocation = parseInvocation(call);
    switch (invocation.name) {
      case 'addHabit':
        return runAddHabit(store, invocation.arguments);
      case 'setMark':
        return runSetMark(store, invocation.arguments);
      case 'getSummary':
        return runGetSummary(store, invocation.arguments);
      case 'writeReport':
        return await runWriteReport(writeReport, invocation.arguments.target);
    }
  } catch (error) {
    if (!(error instanceof ToolError)) throw error;
    return { outcome: { type: 'failure', text: error.message } };
  }
}
