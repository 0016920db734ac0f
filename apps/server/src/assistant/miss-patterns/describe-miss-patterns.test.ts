import { REFLECTION_TAGS, toDayNumber, toIsoDate, WEEKDAY_NAMES } from '@habit/core';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { describeMissPatterns } from './describe-miss-patterns';
import { MAX_FALSE_CLUSTER_RATE } from './weekday-cluster';
import { REASON_PHRASES } from './wording';

const MONDAY = toDayNumber('2026-06-01');
const DAILY_HABIT = { kind: 'build', scheduleType: 'daily' };

/** Dates default to consecutive days, which form no weekday cluster. */
function describeAnswers(answers, habit = DAILY_HABIT) {
  const reflections = answers.map(({ dayOffset, tags = [], note = '' }, index) => ({
    date: toIsoDate(MONDAY + (dayOffset ?? index)),
    tags,
    note,
  }));
  return describeMissPatterns({ habit, reflections });
}

const withTags = (...tags) => tags.map((tag) => ({ tags: [tag] }));
const withNotes = (...notes) => notes.map((note) => ({ note }));
const withDayOffsets = (...dayOffsets) => dayOffsets.map((dayOffset) => ({ dayOffset }));

describe('reasons', () => {
  test('names the leading reason and suggests a remedy for it', () => {
    expect(describeAnswers(withTags('energy', 'time', 'energy'))).toBe(
      'Low energy is behind 2 of these 3 misses. Try doing it earlier, while you still have energy.',
    );
  });

  test('names both reasons of a tie', () => {
    expect(describeAnswers(withTags('time', 'mood', 'time', 'mood'))).toContain(
      'Lack of time and mood are each behind 2 of these 4 misses.',
    );
  });

  test('reports no pattern when every reason differs', () => {
    expect(describeAnswers(withTags('time', 'mood', 'travel'))).toMatch(/^No clear pattern yet/);
  });

  test('does not treat "other" as a reason', () => {
    expect(describeAnswers(withTags('other', 'other', 'other'))).toMatch(/^No clear pattern yet/);
  });

  test('words a break habit as slips, with its own suggestion', () => {
    const habit = { kind: 'break', scheduleType: 'daily' };

    expect(describeAnswers(withTags('social', 'social', 'social'), habit)).toBe(
      'Social life is behind all 3 of these slips. Try deciding on your answer before you meet people.',
    );
  });
});

describe('change over time', () => {
  const answers = withTags('time', 'time', 'time', 'mood', 'mood', 'mood');

  test('reports a growing reason', () => {
    expect(describeAnswers(answers)).toContain(
      'Mood comes up more lately: in 3 of the last 3, against none of the first 3.',
    );
  });

  test('addresses the growing reason in the suggestion', () => {
    expect(describeAnswers(answers)).toMatch(/only the first two minutes\.$/);
  });

  test('orders reflections by date, not by position in the request', () => {
    const reversed = answers.map((answer, index) => ({ ...answer, dayOffset: -index }));

    expect(describeAnswers(reversed)).toContain('Lack of time comes up more lately');
  });
});

describe('weekday clusters', () => {
  test('reports one weekday', () => {
    expect(describeAnswers(withDayOffsets(0, 7, 14))).toContain(
      'All 3 of these misses fell on a Monday.',
    );
  });

  test('reports a weekend', () => {
    expect(describeAnswers(withDayOffsets(5, 6, 12, 13, 19, 20, 23))).toContain(
      '6 of these 7 misses fell on a Saturday or Sunday.',
    );
  });

  test('ignores a cluster that the schedule explains', () => {
    const habit = { kind: 'build', scheduleType: 'weekdays', weekdays: [1, 4] };

    expect(describeAnswers(withDayOffsets(0, 7, 14), habit)).not.toContain('Monday');
  });

  test('ignores the weekday of a weekly habit, whose misses all end a week', () => {
    const habit = { kind: 'build', scheduleType: 'weeklyCount', timesPerWeek: 3 };

    expect(describeAnswers(withDayOffsets(6, 13, 20, 27), habit)).not.toContain('Sunday');
  });

  test('finds a cluster among the largest accepted number of reflections', () => {
    const mondays = Array.from({ length: 500 }, (_, index) => index * 7);

    expect(describeAnswers(withDayOffsets(...mondays))).toContain('fell on a Monday.');
  });

  test.each([3, 5, 10, 30])('rarely finds a cluster in %i evenly spread misses', (missCount) => {
    const dayOffsets = fc.array(fc.noBias(fc.nat(699)), {
      minLength: missCount,
      maxLength: missCount,
    });
    const samples = fc.sample(dayOffsets, 500);

    const clustered = samples.filter((sample) =>
      describeAnswers(withDayOffsets(...sample)).includes('fell on'),
    );

    expect(clustered.length / samples.length).toBeLessThanOrEqual(MAX_FALSE_CLUSTER_RATE);
  });
});

describe('notes', () => {
  test('reports a phrase across its inflections', () => {
    const answers = withNotes('Worked late again', 'working late', 'I had to work late');

    expect(describeAnswers(answers)).toContain('You mention “worked late” in 3 notes.');
  });

  test('prefers a phrase to one of its words that is slightly more frequent', () => {
    const answers = withNotes('Worked late', 'Worked late', 'Worked late', 'Dinner ran late');

    expect(describeAnswers(answers)).toContain('You mention “worked late” in 3 notes.');
  });

  test('counts a word once per note', () => {
    expect(describeAnswers(withNotes('rain rain rain', 'dentist', ''))).not.toContain('rain');
  });

  test('ignores common words', () => {
    const answers = withNotes('I didn’t feel like it', 'I didn’t feel like it', 'just because');

    expect(describeAnswers(answers)).not.toContain('You mention');
  });
});

describe('for any reflections', () => {
  const NOTE_WORDS = ['rain', 'dentist', 'commute', 'football', 'the'];
  const answersArbitrary = fc.uniqueArray(
    fc.record({
      // Whole weeks plus a small weekday range make clusters common.
      dayOffset: fc.tuple(fc.nat(50), fc.nat(3)).map(([week, weekday]) => week * 7 + weekday),
      tags: fc.subarray([...REFLECTION_TAGS], { maxLength: 2 }),
      note: fc.shuffledSubarray(NOTE_WORDS, { maxLength: 2 }).map((words) => words.join(', ')),
    }),
    { minLength: 3, maxLength: 20, selector: ({ dayOffset }) => dayOffset },
  );
  const countTag = (answers, tag) => answers.filter(({ tags }) => tags.includes(tag)).length;
  const findTags = (text) =>
    Object.keys(REASON_PHRASES).filter((tag) => text.toLowerCase().includes(REASON_PHRASES[tag]));

  /** Runs `check` on every match of `pattern`, and fails if no generated paragraph has one. */
  function checkClaims(pattern, check) {
    let claimCount = 0;
    const property = fc.property(answersArbitrary, (answers) => {
      for (const match of describeAnswers(answers).matchAll(pattern)) {
        claimCount += 1;
        check(answers, match.groups);
      }
    });
    fc.assert(property, { numRuns: 500 });
    expect(claimCount).toBeGreaterThan(0);
  }

  test('a leading reason has the stated count, and no reason has more', () => {
    checkClaims(/^(?<subject>[^.]+) behind (all )?(?<count>\d+)/g, (answers, claim) => {
      const counts = Object.keys(REASON_PHRASES).map((tag) => countTag(answers, tag));
      const namedCounts = findTags(claim.subject).map((tag) => countTag(answers, tag));

      expect(new Set([...namedCounts, Math.max(...counts)])).toEqual(new Set([+claim.count]));
    });
  });

  test('a weekday cluster has the stated count', () => {
    checkClaims(/(?<count>\d+) of these [^.]* fell on a (?<names>[^.]+)/g, (answers, claim) => {
      const matching = answers.filter(({ dayOffset }) =>
        claim.names.includes(WEEKDAY_NAMES[(dayOffset + 1) % 7]),
      );

      expect(matching).toHaveLength(+claim.count);
    });
  });

  test('a quoted word is in the stated number of notes', () => {
    checkClaims(/“(?<word>[^”]+)” in (?<count>\d+)/g, (answers, claim) => {
      expect(answers.filter(({ note }) => note.includes(claim.word))).toHaveLength(+claim.count);
    });
  });

  test('a change over time has the stated counts', () => {
    const pattern =
      /(?<subject>[^.]+) comes up \w+ lately: in (?<later>\w+) of the last (?<size>\d+), against (?<earlier>\w+)/g;

    checkClaims(pattern, (answers, claim) => {
      const oldestFirst = [...answers].sort((left, right) => left.dayOffset - right.dayOffset);
      const [tag] = findTags(claim.subject);

      expect([
        countTag(oldestFirst.slice(0, +claim.size), tag),
        countTag(oldestFirst.slice(-claim.size), tag),
      ]).toEqual([+claim.earlier || 0, +claim.later || 0]);
    });
  });

  test('the paragraph has exactly one suggestion', () => {
    fc.assert(
      fc.property(answersArbitrary, (answers) => {
        expect(describeAnswers(answers).match(/Try /g)).toHaveLength(1);
      }),
    );
  });
});
