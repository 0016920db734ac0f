import type { ReportTarget } from '@habit/core';
import type { DateValue, EntityValue, Schedule } from '../text/annotations';
import type { Token } from '../text/token';

interface EntityMatch {
  value: EntityValue;
  /** Exclusive. */
  endIndex: number;
}

function getPlaceholder(value: EntityValue): string {
  const isFuture = value.type === 'date' && value.date.precision === 'future';
  return isFuture ? 'FUTURE' : value.type.toUpperCase();
}

/** Replaces each span that `matchEntity` recognises with a single placeholder token. */
export function maskEntities(
  tokens: readonly Token[],
  matchEntity: (index: number) => EntityMatch | null,
): Token[] {
  const results: Token[] = [];
  let nextIndex = 0;
  for (const [index, token] of tokens.entries()) {
    if (index < nextIndex) continue;
    const match = token.isLiteral ? null : matchEntity(index);
    if (match === null) {
      results.push(token);
      continue;
    }
    nextIndex = match.endIndex;
    const sourceTokens = tokens.slice(index, nextIndex);
    const word = getPlaceholder(match.value);
    const end = sourceTokens.at(-1)?.end ?? token.end;
    const entity = { ...match.value, sourceTokens };
    results.push({
      ...token,
      word,
      end,
      stem: word,
      form: 'base',
      partOfSpeech: word,
      number: undefined,
      entity,
    });
  }
  return results;
}

export function listDates(tokens: readonly Token[]): DateValue[] {
  return tokens.flatMap(({ entity }) => (entity?.type === 'date' ? [entity.date] : []));
}

export function listSchedules(tokens: readonly Token[]): (Schedule | null)[] {
  return tokens.flatMap(({ entity }) => (entity?.type === 'schedule' ? [entity.schedule] : []));
}

export function listTargets(tokens: readonly Token[]): ReportTarget[] {
  return tokens.flatMap(({ entity }) => (entity?.type === 'target' ? [entity.target] : []));
}

/** Returns `tokens` with each placeholder replaced by the words that it stands for. */
export function unmaskEntities(tokens: readonly Token[]): Token[] {
  return tokens.flatMap((token) => token.entity?.sourceTokens ?? [token]);
}
