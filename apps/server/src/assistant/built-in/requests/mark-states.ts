import type { DayState, HabitKind } from '@habit/core';
import type { MarkIntent } from '../intents/intent';

/** `miss` needs no mark, because an unmarked day is one. `unclear` needs a question. */
export type MarkOutcome = DayState | 'miss' | 'unclear';

/** `negatedBreak` is a break habit that the user called by a name such as "No sugar". */
const OUTCOMES: Record<MarkIntent, Record<HabitKind | 'negatedBreak', MarkOutcome>> = {
  performed: { build: 'done', break: 'slip', negatedBreak: 'clear' },
  completed: { build: 'done', break: 'unclear', negatedBreak: 'clear' },
  kept: { build: 'done', break: 'clear', negatedBreak: 'clear' },
  record: { build: 'done', break: 'slip', negatedBreak: 'unclear' },
  omitted: { build: 'miss', break: 'clear', negatedBreak: 'clear' },
  slip: { build: 'miss', break: 'slip', negatedBreak: 'slip' },
  rest: { build: 'rest', break: 'rest', negatedBreak: 'rest' },
  clear: { build: 'clear', break: 'clear', negatedBreak: 'clear' },
  fragment: { build: 'done', break: 'slip', negatedBreak: 'clear' },
};

export function getMarkOutcome(
  intent: MarkIntent,
  kind: HabitKind,
  isNegated: boolean,
): MarkOutcome {
  return OUTCOMES[intent][kind === 'break' && isNegated ? 'negatedBreak' : kind];
}

/** Returns an intent whose outcome is `state`. */
export function getIntentForState(state: DayState): MarkIntent {
  return state === 'done' ? 'completed' : state;
}
