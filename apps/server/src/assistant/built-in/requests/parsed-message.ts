import type { HabitOutline } from '@habit/core';
import type { Clause } from '../intents/clauses';
import type { Intent } from '../intents/intent';
import type { Calendar, HabitMention } from '../text/annotations';
import type { Token } from '../text/token';

export interface UserContext extends Calendar {
  habits: readonly HabitOutline[];
}

export interface ParsedClause extends Clause {
  intent: Intent;
  probabilities: ReadonlyMap<Intent, number>;
  /** The user's habits that the clause is about. */
  mentions: HabitMention[];
}

export interface ParsedMessage {
  text: string;
  /** All tokens, with separators and after self-corrections. */
  tokens: Token[];
  clauses: ParsedClause[];
}
