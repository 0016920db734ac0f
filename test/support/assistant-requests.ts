import type { AnalysisRequest, ChatMessage, ChatRequest, ToolOutcome } from '@habit/core';

/** Returns a request made on Wednesday 13 January 2027 by a user with one daily habit, Walk. */
export function buildChatRequest(messages: ChatMessage[] | string = 'Hello'): ChatRequest {
  return {
    messages: typeof messages === 'string' ? [{ role: 'user', text: messages }] : messages,
    habitContext: {
      today: '2027-01-13',
      weekStart: 1,
      habits: [{ name: 'Walk', kind: 'build', scheduleType: 'daily' }],
    },
  };
}

/** Returns one tool call and its result. */
export function buildToolRound(
  call = { name: 'getSummary', arguments: {} },
  outcome: ToolOutcome = { type: 'summary', habits: [] },
): ChatMessage[] {
  return [
    { role: 'assistant', text: '', toolCalls: [{ id: 'call-1', ...call }] },
    { role: 'tool', results: [{ toolCallId: 'call-1', outcome }] },
  ];
}

/** Returns three reflections that are tagged "energy" and hold `note`. */
export function buildAnalysisRequest(note = ''): AnalysisRequest {
  const dates = ['2027-01-04', '2027-01-06', '2027-01-08'];
  return {
    habit: { kind: 'build', scheduleType: 'daily' },
    reflections: dates.map((date) => ({ date, tags: ['energy'], note })),
  };
}
