import { getWordList } from '../data/word-lists';
import { unmaskEntities } from '../entities/entity';
import { getNameTokens } from '../entities/habit-profile';
import type { HabitMention } from '../text/annotations';
import { containsPhrase } from '../text/phrases';
import { getWordAt, type Token } from '../text/token';

// A habit's name can set a condition: "10k steps", "Bed by 11", "Cold shower".

const SHORTFALL_WORDS = getWordList('shortfallWords');
const EARLY_WORDS = getWordList('earlyWords');
const LATE_WORDS = getWordList('lateWords');
const OPPOSITES = [
  [EARLY_WORDS, LATE_WORDS],
  [LATE_WORDS, EARLY_WORDS],
  [getWordList('coldWords'), getWordList('warmWords')],
] as const;

/** A bedtime with a lower hour than this is after midnight. */
const EARLIEST_HOUR = 4;
const HOURS_PER_HALF_DAY = 12;

interface Amount {
  value: number;
  unitStem: string | undefined;
}

function listAmounts(tokens: readonly Token[]): Amount[] {
  return tokens.flatMap(({ word, number }, index) => {
    const value = number?.value ?? Number.parseFloat(word.replace(',', '').replace(':', '.'));
    if (!Number.isFinite(value) || number?.isOrdinal) return [];
    const isInThousands = /^(k|thousand)$/.test(getWordAt(tokens, index + 1));
    return {
      value: isInThousands ? value * 1000 : value,
      unitStem: tokens[index + (isInThousands ? 2 : 1)]?.stem,
    };
  });
}

function missesDeadline(tokens: readonly Token[], deadlineHour: number): boolean {
  const toComparable = (hour: number) => (hour < EARLIEST_HOUR ? hour + HOURS_PER_HALF_DAY : hour);
  return (
    tokens.some(({ word }) => /^(late|after|past|midnight)$/.test(word)) ||
    listAmounts(tokens).some(({ value }) => toComparable(value) > toComparable(deadlineHour))
  );
}

function missesTarget(tokens: readonly Token[], nameTokens: readonly Token[]): boolean {
  const [target] = listAmounts(nameTokens);
  if (target === undefined) return false;
  if (nameTokens.some(({ word }) => word === 'by' || word === 'before'))
    return missesDeadline(tokens, target.value);
  return (
    containsPhrase(tokens, SHORTFALL_WORDS) ||
    listAmounts(tokens).some(
      ({ value, unitStem }) => unitStem === target.unitStem && value < target.value,
    )
  );
}

function hasOppositeWord(tokens: readonly Token[], nameTokens: readonly Token[]): boolean {
  const clauseTokens = unmaskEntities(tokens);
  return OPPOSITES.some(
    ([ownWords, oppositeWords]) =>
      containsPhrase(nameTokens, ownWords) &&
      containsPhrase(clauseTokens, oppositeWords) &&
      !containsPhrase(clauseTokens, ownWords),
  );
}

/** False when `tokens` report something that the name of the habit in `mention` does not count. */
export function meetsHabitConditions(tokens: readonly Token[], mention: HabitMention): boolean {
  return mention.candidates.every((habit) => {
    const nameTokens = getNameTokens(habit);
    return (
      !hasOppositeWord(tokens, nameTokens) &&
      !(habit.kind === 'build' && missesTarget(tokens, nameTokens))
    );
  });
}
