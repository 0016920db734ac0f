/** Intents that can change a day. `mark-states.ts` maps each to a state for each kind of habit. */
export const MARK_INTENTS = [
  /** The user performed the activity: "I swam", "had a cigarette". */
  'performed',
  /** The habit is reported as done: "tick off my walk". */
  'completed',
  /** The user held to the habit: "stuck to it", "stayed clean". */
  'kept',
  /** A request to record that names no state: "log a walk". */
  'record',
  /** The user did not perform the activity: "no sugar today", "missed the gym". */
  'omitted',
  'slip',
  'rest',
  'clear',
  /** Only habits and dates, with no verb. */
  'fragment',
] as const;

/** Intents that are answered with fixed text. */
const REMARK_INTENTS = [
  'plan',
  /** A request to leave the record alone. */
  'hold',
  /** Describes what the board already shows: "I ticked Monday". */
  'alreadyMarked',
  'otherPerson',
  'removeHabit',
  'editHabit',
  'reminder',
  'settings',
  'explain',
  'help',
  'greeting',
  'thanks',
  'farewell',
  'other',
] as const;

export const INTENTS = [
  ...MARK_INTENTS,
  ...REMARK_INTENTS,
  /** A mark belongs to another day or habit. */
  'move',
  'add',
  /** A wish to begin or quit something, with no request to track it. */
  'resolution',
  'summary',
  'report',
] as const;

export type Intent = (typeof INTENTS)[number];
export type MarkIntent = (typeof MARK_INTENTS)[number];
export type RemarkIntent = (typeof REMARK_INTENTS)[number];

export function isMarkIntent(intent: Intent): intent is MarkIntent {
  return MARK_INTENTS.some((candidate) => candidate === intent);
}

export function isRemarkIntent(intent: Intent): intent is RemarkIntent {
  return REMARK_INTENTS.some((candidate) => candidate === intent);
}
