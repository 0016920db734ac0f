import { listDays, toDayNumber, toIsoDate } from '@habit/core';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { joinWords } from '../text/phrases';
import { tokenize } from '../text/tokenize';
import { annotateTokens } from './annotate';
import { applyDateExclusions } from './date-exclusions';
import { listDates, listSchedules } from './entity';
import { listTrackedMentions } from './habit-mentions';
import { createHabitProfile } from './habit-profile';
import { applySelfCorrections } from './self-corrections';

const WEDNESDAY = { today: toDayNumber('2026-06-10'), weekStart: 1 };

function annotate(text: string, habitNames = [], calendar = WEDNESDAY) {
  const profiles = habitNames.map((name) =>
    createHabitProfile({ name, kind: 'build', scheduleType: 'daily' }),
  );
  return applyDateExclusions(
    applySelfCorrections(annotateTokens(tokenize(text), profiles, calendar)),
  );
}

function listMonthDays(text: string, calendar = WEDNESDAY) {
  return listDates(annotate(text, [], calendar)).flatMap(({ days }) =>
    days.map((day) => toIsoDate(day).slice(5)),
  );
}

describe('dates', () => {
  test.each([
    ['last night', ['06-09']],
    ['Wednesday', ['06-10']],
    ['last Wednesday', ['06-03']],
    ['on Thursday', ['06-04']],
    ['Monday last week', ['06-01']],
    ['two Sundays ago', ['05-31']],
    ['the day before yesterday', ['06-08']],
    ['the 12th', ['05-12']],
    ['May twenty first', ['05-21']],
    ['the last day of May', ['05-31']],
    ['the 31st of last month', ['05-31']],
    ['2026-06-02', ['06-02']],
    ['25/5', ['05-25']],
    ['Sat-Mon', ['06-06', '06-07', '06-08']],
    ['3 to 5 June', ['06-03', '06-04', '06-05']],
    ['June 2, 4 and 7', ['06-02', '06-04', '06-07']],
    ['between Friday and Sunday', ['06-05', '06-06', '06-07']],
    ['Friday to Sunday except Saturday', ['06-05', '06-07']],
    ['Friday to Sunday I swam, but not Saturday', ['06-05', '06-07']],
    ['yesterday and the day before', ['06-08', '06-09']],
    ['the last two days, not counting today', ['06-08', '06-09']],
    ['the 5th, no wait, sixth', ['06-06']],
    ['remove tuesdays swim', ['06-09']],
    ['I sat in the sun', []],
    ['the second time', []],
  ])('"%s" is %j', (text, expectedDays) => {
    expect(listMonthDays(text)).toEqual(expectedDays);
  });

  test.each([
    ['tomorrow', 'future'],
    ['next Monday', 'future'],
    ['20 June', 'future'],
    ['last week', 'period'],
    ['since Monday', 'period'],
    ['a few days ago', 'period'],
    ['30 February', 'period'],
    ['5/6', 'period'],
  ])('"%s" has the precision %s', (text, precision) => {
    expect(listDates(annotate(text))).toMatchObject([{ precision }]);
  });

  test('the 31st of last month is no day when that month had 30', () => {
    const july = { today: toDayNumber('2026-07-10'), weekStart: 1 };

    expect(listMonthDays('the 31st of last month', july)).toEqual([]);
  });

  test('a week follows weekStart', () => {
    expect(listMonthDays('this week', { ...WEDNESDAY, weekStart: 0 })[0]).toBe('06-07');
  });

  test('a date without a year can be in the previous year', () => {
    const [date] = listDates(
      annotate('30 December', [], { today: toDayNumber('2027-01-02'), weekStart: 1 }),
    );
    expect(date.days).toEqual([toDayNumber('2026-12-30')]);
  });

  test('a range of weekdays is consecutive and ends within the last seven days', () => {
    const weekday = fc.constantFrom(
      'Mon',
      'Tuesday',
      'Wednesday',
      'thurs',
      'Friday',
      'Saturday',
      'Sunday',
    );
    fc.assert(
      fc.property(
        fc.integer({ min: 15_000, max: 25_000 }),
        weekday,
        weekday,
        (today, start, end) => {
          const [{ days }] = listDates(
            annotate(`from ${start} to ${end}`, [], { today, weekStart: 1 }),
          );
          expect(days).toEqual(listDays({ startDay: days[0], endDay: days.at(-1) }));
          expect(today - days.at(-1)).toBeOneOf([0, 1, 2, 3, 4, 5, 6]);
        },
      ),
    );
  });
});

describe('schedules', () => {
  test.each([
    ['each morning', { scheduleType: 'daily' }],
    ['seven days a week', { scheduleType: 'daily' }],
    ['on weekends', { scheduleType: 'weekdays', weekdays: [0, 6] }],
    ['every Mon, Wed and Fri', { scheduleType: 'weekdays', weekdays: [1, 3, 5] }],
    ['Fridays to Sundays', { scheduleType: 'weekdays', weekdays: [0, 5, 6] }],
    ['daily except Sundays', { scheduleType: 'weekdays', weekdays: [1, 2, 3, 4, 5, 6] }],
    ['4x/wk', { scheduleType: 'weeklyCount', timesPerWeek: 4 }],
    ['twice a week, no, three', { scheduleType: 'weeklyCount', timesPerWeek: 3 }],
    ['once a month', null],
    ['9 times a week', null],
  ])('"%s" is %j', (text, schedule) => {
    expect(listSchedules(annotate(text))).toEqual([schedule]);
  });
});

describe('habits', () => {
  test.each([
    ['an irregular verb', 'I swam', ['Swimming'], [['Swimming']]],
    ['a derived noun', 'meditation', ['Meditate'], [['Meditate']]],
    ['a verb outside the lexicon', 'I vaped', ['No vaping'], [['No vaping']]],
    ['a synonym', 'went jogging', ['Morning run'], [['Morning run']]],
    ['a related word', 'a pint of cider', ['Alcohol'], [['Alcohol']]],
    ['a name with no vocabulary', 'did some bonsai', ['Bonsai care'], [['Bonsai care']]],
    ['a number in words', 'had my five a day', ['5 a day'], [['5 a day']]],
    ['a homophone', 'went to the jim', ['Gym'], [['Gym']]],
    ['a shared word', 'my run', ['Morning run', 'Evening run'], [['Morning run', 'Evening run']]],
    ['the time of day', 'ran this evening', ['Morning run', 'Evening run'], [['Evening run']]],
    ['the exact form', 'watered', ['Drink water', 'Water plants'], [['Water plants']]],
    [
      'a shortened name',
      'morning and evening meds',
      ['Morning meds', 'Evening meds'],
      [['Morning meds'], ['Evening meds']],
    ],
    ['no idiom', 'I ran late', ['Run'], []],
    ['no verb with another object', 'drank a smoothie', ['Alcohol'], []],
    ['no subject', 'mum went out', ['Call mum'], []],
  ])('match %s', (_, text, habitNames, expectedCandidates) => {
    const mentions = listTrackedMentions(annotate(text, habitNames));
    expect(mentions.map(({ candidates }) => candidates.map(({ name }) => name))).toEqual(
      expectedCandidates,
    );
  });

  test('a date inside a habit’s name is not a date', () => {
    expect(listDates(annotate('Sunday roast done', ['Sunday roast']))).toEqual([]);
  });
});

describe('self-corrections', () => {
  test('replace a habit', () => {
    expect(joinWords(annotate('log swim, I mean gym, please', ['Swim', 'Gym']))).toBe(
      'log gym , please',
    );
  });

  test('leave "no" before a habit alone', () => {
    expect(joinWords(annotate('swam, no sugar', ['Swim', 'Sugar']))).toBe('swam , no sugar');
  });
});
