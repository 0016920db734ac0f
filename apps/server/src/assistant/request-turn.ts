import { countToolRounds, MAX_TOOL_ROUND_COUNT, type AssistantTurn } from '@habit/core';
import type { AssistantModel, TurnRequest } from './assistant-model';

const TOOL_LIMIT_TURN: AssistantTurn = {
  text: "I couldn't finish that. Try asking for one thing at a time.",
  toolCalls: [],
};

/** Returns `model`'s next turn, ending the tool loop after `MAX_TOOL_ROUND_COUNT` rounds. */
export async function requestTurn(
  model: AssistantModel,
  request: TurnRequest,
): Promise<AssistantTurn> {
  const turn = await model.createTurn(request);
  const isOverLimit =
    turn.toolCalls.length > 0 && countToolRounds(request.messages) >= MAX_TOOL_ROUND_COUNT;
  return isOverLimit ? TOOL_LIMIT_TURN : turn;
}
