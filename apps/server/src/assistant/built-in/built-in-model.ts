import { randomUUID } from 'node:crypto';
import {
  MAX_ASSISTANT_TEXT_LENGTH,
  MAX_TOOL_CALLS_PER_TURN,
  toDayNumber,
  type AssistantTurn,
  type ToolInvocation,
  type ToolOutcome,
} from '@habit/core';
import type { AssistantModel, TurnRequest } from '../assistant-model';
import {
  createDialogueState,
  readDialogueState,
  type DialogueState,
} from './dialogue/dialogue-state';
import { interpretMessage, type Interpretation } from './dialogue/interpret-message';
import { decideRequest } from './dialogue/policy';
import { trainLanguageModel, type LanguageModel } from './intents/language-model';
import { answerBoardQuestion } from './replies/board-answers';
import { describeChanges } from './replies/change-replies';
import { answerHabitQuestion } from './replies/habit-answers';
import { joinSentences, type ReplyContext } from './replies/wording';

let languageModel: LanguageModel | undefined;

/** Returns a turn that says `sentences`, then asks about the first open request, if any. */
function createReply(
  sentences: readonly string[],
  state: DialogueState,
  context: ReplyContext,
): AssistantTurn {
  const decisions = state.openRequests.map((request) => decideRequest(request, context));
  const refusals = decisions.flatMap((decision) =>
    decision.type === 'decline' ? [decision.text] : [],
  );
  const question = decisions.find((decision) => decision.type === 'ask')?.question;
  const openRequests = state.openRequests.filter((_, index) => decisions[index]?.type === 'ask');
  return {
    text: joinSentences([...sentences, ...refusals, question?.text ?? '']).slice(
      0,
      MAX_ASSISTANT_TEXT_LENGTH,
    ),
    toolCalls: [],
    suggestedReplies: question?.suggestedReplies,
    dialogueState: { ...state, openRequests },
  };
}

/** Keeps the last call for each habit and day, and one of any other repeated call. */
function removeDuplicates(invocations: readonly ToolInvocation[]): ToolInvocation[] {
  const getKey = (invocation: ToolInvocation) =>
    JSON.stringify([invocation.name, { ...invocation.arguments, state: null }]);
  return [...new Map(invocations.map((invocation) => [getKey(invocation), invocation])).values()];
}

function respondToUser(
  { requests, remark }: Interpretation,
  state: DialogueState,
  context: ReplyContext,
): AssistantTurn {
  const decisions = requests.map((request) => decideRequest(request, context));
  const invocations = removeDuplicates(
    decisions.flatMap((decision) => (decision.type === 'call' ? decision.invocations : [])),
  );
  const readyRequests = requests.filter((_, index) => decisions[index]?.type === 'call');
  const openRequests = requests.filter((request) => !readyRequests.includes(request));
  if (invocations.length === 0) {
    return createReply([remark], createDialogueState(openRequests, state.recentRequests), context);
  }
  if (invocations.length > MAX_TOOL_CALLS_PER_TURN) {
    const text = `I can change up to ${MAX_TOOL_CALLS_PER_TURN} days at once, so I haven’t changed any. Try a shorter stretch.`;
    return createReply([text], createDialogueState([], []), context);
  }
  return {
    text: '',
    toolCalls: invocations.map((invocation) => ({ id: randomUUID(), ...invocation })),
    dialogueState: createDialogueState(openRequests, readyRequests),
  };
}

function respondToTools(
  outcomes: readonly ToolOutcome[],
  state: DialogueState,
  context: ReplyContext,
): AssistantTurn {
  const habits = outcomes.flatMap((outcome) => (outcome.type === 'summary' ? outcome.habits : []));
  const hasSummary = outcomes.some(({ type }) => type === 'summary');
  const answers = state.recentRequests.flatMap((request) => {
    if (request.type !== 'summary' || !hasSummary) return [];
    if (request.habitNames.length === 0) return answerBoardQuestion(habits, request, context);
    const habit = habits.find(({ name }) => name === request.habitNames[0]);
    return habit === undefined ? [] : answerHabitQuestion(habit, request, context);
  });
  return createReply(
    [joinSentences([describeChanges(outcomes, context), ...answers]) || 'Done.'],
    state,
    context,
  );
}

function createTurn(
  { messages, habitContext, channel }: TurnRequest,
  model: LanguageModel,
): AssistantTurn {
  const context = { ...habitContext, today: toDayNumber(habitContext.today), channel };
  const state = readDialogueState(messages, context);
  const message = messages.at(-1);
  if (message?.role === 'tool') {
    return respondToTools(
      message.results.map(({ outcome }) => outcome),
      state,
      context,
    );
  }
  return respondToUser(
    interpretMessage(message?.text ?? '', messages, state, context, model),
    state,
    context,
  );
}

/** Creates the default model. The first call in a process trains it, synchronously. */
export function createBuiltInModel(): AssistantModel {
  const model = (languageModel ??= trainLanguageModel());
  return { createTurn: async (request) => createTurn(request, model) };
}
