import { listTrackedMentions } from '../entities/habit-mentions';
import type { Intent } from '../intents/intent';
import type { Token } from '../text/token';
import type { ParsedClause } from './parsed-message';

/**
 * Rewrites "move Monday's walk to Tuesday" and "change today's run to a swim" as two clauses: one
 * clears the old mark, and the other sets the new one.
 */
export function expandMove(clause: ParsedClause): ParsedClause[] {
  if (clause.intent !== 'move') return [clause];
  const [oldMention, newMention] = listTrackedMentions(clause.tokens);
  const [oldDate, newDate] = clause.tokens.filter(({ entity }) => entity?.type === 'date');
  if (oldMention === undefined || (newMention === undefined && newDate === undefined)) {
    return [{ ...clause, intent: 'alreadyMarked' }];
  }
  const probability = clause.probabilities.get('move') ?? 0;
  const createClause = (intent: Intent, mention = oldMention, date?: Token): ParsedClause => ({
    tokens: clause.tokens.filter((token) => token.mention === mention || token === date),
    link: '.',
    intent,
    probabilities: new Map([[intent, probability]]),
    mentions: [mention],
  });
  return [
    createClause('clear', oldMention, oldDate),
    createClause('performed', newMention, newDate ?? oldDate),
  ];
}
