import { REFLECTION_TAGS, toIsoDate, type DayNumber, type HabitRecord } from '@habit/core';
import { buildRecord } from './builders';

const RUN_COUNT = 300;

/**
 * Returns a daily habit with 300 runs over about ten years, the last of them current. Every second
 * miss has an answer, and none is recent enough for a prompt.
 */
export function buildTenYearRecord(today: DayNumber, name = 'Walk'): HabitRecord {
  const runLengths = Array.from({ length: RUN_COUNT }, (_, index) =>
    index === RUN_COUNT - 1 ? 23 : 1 + ((index * 7) % 11) + Math.floor(index / 27),
  );
  const days = runLengths.map((length) => 'd'.repeat(length)).join('.');
  const startDay = today - days.length + 1;
  const missDays = [...days].flatMap((symbol, offset) => (symbol === '.' ? startDay + offset : []));
  const reflections = missDays
    .filter((_, index) => index % 2 === 0)
    .map((day, index) => ({
      date: toIsoDate(day),
      tags: REFLECTION_TAGS.filter(
        (_, tagIndex) => tagIndex === (index * index) % REFLECTION_TAGS.length,
      ),
      note: index % 3 === 0 ? 'Home late, and it was already dark' : '',
    }));
  return buildRecord({ name, createdAt: toIsoDate(startDay), days, reflections });
}
