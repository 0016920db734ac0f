import { assistantTurnSchema, MAX_USER_TEXT_LENGTH, toolInvocationSchema } from '@habit/core';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { buildChatRequest } from '../../../../../test/support/assistant-requests';
import { buildRecord } from '../../../../../test/support/builders';
import { openDialogue } from '../../../../../test/support/built-in-dialogue';
import { createBuiltInModel } from './built-in-model';
import { trainLanguageModel } from './intents/language-model';

const RECORDS = [
  ...['Walk', 'Gym', 'Floss', 'Take vitamins', 'Sunday reset'].map((name) => buildRecord({ name })),
  ...['No alcohol', 'Coffee'].map((name) => buildRecord({ name, kind: 'break' })),
];

async function listCalls(message: string) {
  const dialogue = openDialogue(RECORDS);
  dialogue.writeReport.mockResolvedValue({ status: 'written', url: 'https://example.com' });
  return (await dialogue.sendMessages(message)).calls;
}

function createTurn(messages, habitContext = buildChatRequest().habitContext) {
  const { signal } = new AbortController();
  return createBuiltInModel().createTurn({ messages, habitContext, channel: 'chat', signal });
}

describe('marks', () => {
  test.each([
    ['Check in my walk on Sunday', ['Walk done Sun 7']],
    ['Mark Floss done yesterday', ['Floss done Tue 9']],
    ['I slipped on No alcohol yesterday', ['No alcohol slip Tue 9']],
    ['Two lattes this morning', ['Coffee slip Wed 10']],
    ['Sober yesterday', ['No alcohol clear Tue 9']],
    ['No alcohol yesterday', ['No alcohol clear Tue 9']],
    ['Untick floss and gym for Monday', ['Floss clear Mon 8', 'Gym clear Mon 8']],
    ['Mark walk and gym as rest days', ['Walk rest Wed 10', 'Gym rest Wed 10']],
    ['Yesterday I flossed and had a beer', ['Floss done Tue 9', 'No alcohol slip Tue 9']],
    ['I was ill on Monday, so give the gym a rest day', ['Gym rest Mon 8']],
    ['I walked to the gym', ['Walk done Wed 10']],
    ['Did my Sunday reset on Monday', ['Sunday reset done Mon 8']],
    ['Move Monday’s walk to Tuesday', ['Walk clear Mon 8', 'Walk done Tue 9']],
    ['I ticked gym on Monday but it was actually Sunday', ['Gym clear Mon 8', 'Gym done Sun 7']],
    ['Walked today, will do the gym tomorrow', ['Walk done Wed 10']],
  ])('"%s" gives %j', async (message, expectedCalls) => {
    expect(await listCalls(message)).toEqual(expectedCalls);
  });
});

test.each([
  ['I avoided sugar', ['No sugar done Wed 10']],
  ['I ate sugar', []],
])('for a build habit named as a ban, "%s" gives %j', async (message, expectedCalls) => {
  const dialogue = openDialogue([buildRecord({ name: 'No sugar', kind: 'build' })]);
  expect((await dialogue.sendMessages(message)).calls).toEqual(expectedCalls);
});

describe('a recogniser’s transcript', () => {
  test.each([
    ['um so i uh flossed three days ago', ['Floss done Sun 7']],
    ['i walked on friday no wait saturday', ['Walk done Sat 6']],
    ['mark floss i mean vitamins done', ['Take vitamins done Wed 10']],
    ['walk done gym rest', ['Walk done Wed 10', 'Gym rest Wed 10']],
    ['i went to the jim on the second', ['Gym done Tue 2']],
    ['i had a beer last night can you log that', ['No alcohol slip Tue 9']],
    ['add rowing two no three times a week', ['addHabit Rowing build weeklyCount 3']],
    ['send a report to get hub', ['writeReport github']],
  ])('"%s" gives %j', async (message, expectedCalls) => {
    expect(await listCalls(message)).toEqual(expectedCalls);
  });
});

describe('new habits', () => {
  test.each([
    ['add yoga daily', ['addHabit Yoga build daily']],
    ['Add yoga three times a week', ['addHabit Yoga build weeklyCount 3']],
    ['New habit: bonsai care, Tuesdays and Fridays', ['addHabit Bonsai care build weekdays 2,5']],
    ['I need to stop biting my nails, please track it', ['addHabit Biting my nails break daily']],
    ['Add a habit called "Track spending"', ['addHabit Track spending build daily']],
    [
      'Add rowing and pilates, twice a week',
      ['addHabit Rowing build weeklyCount 2', 'addHabit Pilates build weeklyCount 2'],
    ],
  ])('"%s" gives %j', async (message, expectedCalls) => {
    expect(await listCalls(message)).toEqual(expectedCalls);
  });
});

describe('no write', () => {
  test.each([
    ['a plan', 'I’ll floss before bed'],
    ['a wish', 'I wish I had gone to the gym'],
    ['a near miss', 'I almost had a beer'],
    ['another person’s deed', 'My brother walked and went to the gym'],
    ['a retraction', 'I had a coffee, but don’t log it'],
    ['a shopping list', 'Add coffee to my shopping list'],
    ['a calendar event', 'Set up a budget call with Finance every Friday, in my calendar'],
    ['a timer', 'Set a timer for my walk'],
    ['a compound noun', 'I saw a gym advert yesterday'],
    ['an idiom', 'We ran out of coffee'],
    ['a vague day', 'I flossed a few days ago'],
    ['an impossible day', 'I flossed on 31 April'],
    ['another app’s file', 'Save this photo to Google Drive'],
  ])('follows %s', async (_, message) => {
    const calls = await listCalls(message);
    expect(calls.filter((call) => !call.startsWith('getSummary'))).toEqual([]);
  });

  test('follows a request for more marks than one turn can hold', async () => {
    expect(await listCalls('I walked and flossed every day from 1 April to today')).toEqual([]);
  });
});

describe('any input', () => {
  const WORDS =
    `i walk walked gym add habit no not wait and to from every day days ago last week monday
    sundays 31 0 3rd 400 february 2026-02-30 9/9 undo rest move both github twice a how ? , . " constructor
    __proto__ except before the since 💧`.split(/\s+/);
  const textArbitrary = fc
    .oneof(
      fc.array(fc.constantFrom(...WORDS), { maxLength: 14 }).map((words) => words.join(' ')),
      fc.string({ unit: 'grapheme' }),
    )
    .filter((text) => text.trim() !== '');

  test('gets a reply in a conversation, with only valid tool calls', async () => {
    await fc.assert(
      fc.asyncProperty(fc.array(textArbitrary, { minLength: 1, maxLength: 3 }), async (texts) => {
        const dialogue = openDialogue(RECORDS);
        dialogue.writeReport.mockResolvedValue({ status: 'notLinked' });
        const { text } = await dialogue.sendMessages(...texts);
        const calls = dialogue.conversation
          .getMessages()
          .flatMap((message) => message.toolCalls ?? []);
        expect(text).not.toBe('');
        expect(calls.filter((call) => !toolInvocationSchema.safeParse(call).success)).toEqual([]);
      }),
      { numRuns: 300 },
    );
  });

  test('gets a valid turn whatever the habits are called', async () => {
    const nameArbitrary = textArbitrary.map((text) =>
      [...text.trim()].slice(0, 40).join('').trim(),
    );
    await fc.assert(
      fc.asyncProperty(nameArbitrary, async (name) => {
        const habitContext = {
          ...buildChatRequest().habitContext,
          habits: [{ name, kind: 'build', scheduleType: 'daily' }],
        };
        const turn = await createTurn([{ role: 'user', text: `Mark ${name} done` }], habitContext);
        expect(assistantTurnSchema.safeParse(turn).success).toBe(true);
      }),
    );
  });

  test('gets a valid turn at the limits of length and habit count', async () => {
    const habits = Array.from({ length: 200 }, (_, index) => ({
      name: `Walk ${'x'.repeat(30)} ${index}`,
      kind: 'build',
      scheduleType: 'daily',
    }));
    const text = 'walked Monday, rest day for walk on Friday, '
      .repeat(30)
      .slice(0, MAX_USER_TEXT_LENGTH);
    const turn = await createTurn([{ role: 'user', text }], {
      ...buildChatRequest().habitContext,
      habits,
    });
    expect(assistantTurnSchema.safeParse(turn).success).toBe(true);
  });

  test('is read without a dialogue state that is malformed', async () => {
    const turn = await createTurn([
      { role: 'user', text: 'walk' },
      {
        role: 'assistant',
        text: 'Should I?',
        toolCalls: [],
        dialogueState: { openRequests: [{ type: 'mark', days: [1e30] }] },
      },
      { role: 'user', text: 'yes' },
    ]);
    expect(turn.toolCalls).toEqual([]);
  });
});

test('training is deterministic', () => {
  const [first, second] = [trainLanguageModel(), trainLanguageModel()].map((model) =>
    model.classifyIntent(['habit tracked', 'stem before HABIT']),
  );
  expect(first).toEqual(second);
});
