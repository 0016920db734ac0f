import { describe, expect, test } from 'vitest';
import { buildRecord } from '../../../../../../test/support/builders';
import { openDialogue } from '../../../../../../test/support/built-in-dialogue';

// Each history starts on Monday 1 June, and today is Wednesday 10 June.
const RECORDS = [
  buildRecord({ name: 'Walk', days: 'dddd.rd dd.' }),
  buildRecord({ name: 'Gym', scheduleType: 'weeklyCount', timesPerWeek: 3, days: 'd.d.d.. d..' }),
  buildRecord({ name: 'Swim', scheduleType: 'weekdays', weekdays: [2, 4], days: '.d.d... .d.' }),
  buildRecord({ name: 'Sugar', kind: 'break', days: '.....s. ...' }),
];

describe('a question about one habit', () => {
  test.each([
    ['Did I walk on Monday?', 'You did Walk on Monday.'],
    ['Did I walk on Friday?', 'Walk isn’t marked done on Friday.'],
    ['Have I walked today?', 'Walk isn’t marked done today yet.'],
    ['Did I swim on Monday?', 'Swim wasn’t due on Monday, and isn’t marked.'],
    ['Did I have sugar on Saturday?', 'You slipped on Sugar on Saturday.'],
    ['Did I walk on 20 May?', 'Walk wasn’t on your board yet on Wed 20 May.'],
    ['How is swimming going?', 'Swim is at 3 days in a row, your best run so far.'],
    ['What’s my walk streak?', 'Walk is at 3 days in a row. Your best run is 4 days.'],
    ['What’s my best run for Walk?', 'Your best run for Walk is 4 days, and you’re at 3 now.'],
    [
      'How long have I been off sugar?',
      'Sugar is at 3 clean days in a row. Your best run is 5 clean days.',
    ],
    ['When did I last go to the gym?', 'You last did Gym on Monday.'],
    ['How many times did I walk last week?', 'Last week, you did Walk 5 times.'],
    [
      'How many times have I been to the gym this week?',
      'This week, you did Gym once, on Monday. 2 more to reach your goal.',
    ],
    ['How many times have I walked?', 'You’ve done Walk 7 times in all.'],
    ['Which days did I miss my walk?', 'In the last 14 days, you missed Walk once, on Friday.'],
    [
      'Are my walk streaks getting longer?',
      'You’ve restarted Walk once. Your recent runs have been shorter than the ones before.',
    ],
    ['What days is swim scheduled?', 'Swim is due on Tuesdays and Thursdays.'],
  ])('"%s" is answered with "%s"', async (question, answer) => {
    expect((await openDialogue(RECORDS).sendMessages(question)).text).toBe(answer);
  });

  test('about a day older than the summary says so', async () => {
    const dialogue = openDialogue([buildRecord({ createdAt: '2026-01-01', days: 'ddd' })]);
    expect((await dialogue.sendMessages('Did I walk on 2 January?')).text).toMatch(
      /^I can only see single days for the last 9 weeks/,
    );
  });
});

describe('a question about the board', () => {
  test.each([
    ['What’s left today?', 'Still open today: Walk and Gym.'],
    ['What did I do yesterday?', 'Yesterday, you did Walk and Swim.'],
    [
      'Which habit is going best?',
      'Swim is going best: you kept it 100% of the time in the last 28 days.',
    ],
    ['What did I miss last week?', 'Misses or slips last week: Walk once and Sugar once.'],
    [
      'How was my week?',
      'This week, you had 4 check-ins. You kept up Walk, Swim and Sugar throughout.',
    ],
  ])('"%s" is answered with "%s"', async (question, answer) => {
    expect((await openDialogue(RECORDS).sendMessages(question)).text).toBe(answer);
  });

  test('with no habits suggests adding one', async () => {
    expect((await openDialogue([]).sendMessages('How am I doing?')).text).toMatch(
      /^Your board is empty/,
    );
  });
});

describe('a change', () => {
  test('in typed chat is followed by the streak, since a chip shows the change', async () => {
    expect((await openDialogue(RECORDS).sendMessages('I walked')).text).toBe(
      'Walk is at 4 days, your best run so far.',
    );
  });

  test('in a call is spoken', async () => {
    const { text } = await openDialogue(RECORDS, 'call').sendMessages('i walked');
    expect(text).toBe('Marked Walk done today. That makes 4 days in a row, your best run so far.');
  });

  test('in a call has no abbreviated date', async () => {
    const { text } = await openDialogue(RECORDS, 'call').sendMessages(
      'rest day for gym on the second of june',
    );
    expect(text).toMatch(/^Marked Gym as a rest day on Tuesday the 2nd of June\./);
  });

  test('that was already made says so', async () => {
    expect((await openDialogue(RECORDS).sendMessages('I walked on Monday')).text).toMatch(
      /^Walk was already marked done on Monday\./,
    );
  });

  test('on a day that was not due says that the streak stays', async () => {
    expect((await openDialogue(RECORDS).sendMessages('I swam on Monday')).text).toContain(
      'wasn’t due',
    );
  });
});

describe('a failure', () => {
  test('of a mark is explained', async () => {
    const { text } = await openDialogue(RECORDS).sendMessages('I walked on 20 May');
    expect(text).toMatch(/Walk.*1 Jun/);
  });

  test('of a report is explained', async () => {
    const dialogue = openDialogue(RECORDS);
    dialogue.writeReport.mockResolvedValue({ status: 'notLinked' });
    expect((await dialogue.sendMessages('Write a summary to GitHub')).text).toMatch(
      /^GitHub isn’t linked yet/,
    );
  });
});

describe('a request that no tool can do', () => {
  test.each([
    ['Delete my swim habit', 'archive or delete'],
    ['Rename Walk to Hike', 'change its name'],
    ['Change gym to twice a week', 'schedule'],
    ['Remind me at 8 every evening', 'daily reminder'],
    ['Export my data', 'Settings'],
    ['Mark my walk done tomorrow', 'today or earlier'],
    ['Add walk every day', 'already on your board'],
    ['What is a rest day?', 'neither adds to your streak nor breaks it'],
    ['What can you do?', 'mark Walk done yesterday'],
  ])('"%s" calls nothing and mentions "%s"', async (message, phrase) => {
    const { calls, text } = await openDialogue(RECORDS).sendMessages(message);
    expect(calls).toEqual([]);
    expect(text).toContain(phrase);
  });
});
