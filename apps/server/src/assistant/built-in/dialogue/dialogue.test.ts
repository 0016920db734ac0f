import { describe, expect, test } from 'vitest';
import { buildRecord } from '../../../../../../test/support/builders';
import { openDialogue } from '../../../../../../test/support/built-in-dialogue';

describe('an ambiguous habit', () => {
  const MESSAGE = 'Tick off my practice for Monday';

  test('leads to a question that offers the candidates', async () => {
    expect(await openDialogue().sendMessages(MESSAGE)).toEqual({
      calls: [],
      text: 'Do you mean Piano practice or Guitar practice?',
      suggestedReplies: ['Piano practice', 'Guitar practice'],
    });
  });

  test.each([
    'Guitar practice',
    'the guitar one',
    'gitar',
    'the second one',
    'the second',
    'not piano',
    'I played guitar',
  ])('is resolved by "%s", and keeps its day', async (answer) => {
    const { calls } = await openDialogue().sendMessages(MESSAGE, answer);
    expect(calls).toEqual(['Guitar practice done Mon 8']);
  });

  test('is resolved to every candidate by "both"', async () => {
    const { calls } = await openDialogue().sendMessages(MESSAGE, 'both');
    expect(calls).toEqual(['Piano practice done Mon 8', 'Guitar practice done Mon 8']);
  });

  test('is asked about again after "yes"', async () => {
    const { text } = await openDialogue().sendMessages(MESSAGE, 'yes');
    expect(text).toBe('Do you mean Piano practice or Guitar practice?');
  });

  test.each(['never mind', 'neither', 'no', 'forget it'])('is dropped by "%s"', async (answer) => {
    expect(await openDialogue().sendMessages(MESSAGE, answer)).toMatchObject({
      calls: [],
      text: 'Okay, I’ve left that as it is.',
    });
  });

  test('is dropped when the user changes the subject', async () => {
    const { calls } = await openDialogue().sendMessages(MESSAGE, 'I went to the gym today');
    expect(calls).toEqual(['Gym done Wed 10']);
  });

  test('is not revived by a name after a change of subject', async () => {
    const { calls } = await openDialogue().sendMessages(MESSAGE, 'How is my walk going?', 'guitar');
    expect(calls).not.toContain('Guitar practice done Mon 8');
  });

  test('is asked about after the clear part of the message is written', async () => {
    const { calls, text } = await openDialogue().sendMessages('I walked today and did my practice');
    expect(calls).toEqual(['Walk done Wed 10']);
    expect(text).toMatch(/Do you mean Piano practice or Guitar practice\?$/);
  });

  test('in a question about the record keeps that question', async () => {
    const { text } = await openDialogue().sendMessages('Did I do my practice on Monday?', 'piano');
    expect(text).toBe('Piano practice isn’t marked done on Monday.');
  });
});

describe('a missing detail', () => {
  test.each([
    ['habit', ['Rest day yesterday', 'gym'], ['Gym rest Tue 9']],
    ['day', ['I walked the other day', 'Sunday'], ['Walk done Sun 7']],
    ['day within a period', ['I walked last week', 'Tuesday'], ['Walk done Tue 2']],
    ['pair of days', ['I walked at the weekend', 'both'], ['Walk done Sat 6', 'Walk done Sun 7']],
    ['slip', ['Tick alcohol for Monday', 'I slipped'], ['No alcohol slip Mon 8']],
    ['clean day', ['Tick alcohol for Monday', 'I stayed clean'], ['No alcohol clear Mon 8']],
    [
      'name',
      ['Add a new habit', 'Juggling, twice a week'],
      ['addHabit Juggling build weeklyCount 2'],
    ],
    [
      'schedule',
      ['Add rowing every other day', '3 times a week'],
      ['addHabit Rowing build weeklyCount 3'],
    ],
    ['target', ['Write a summary', 'Google Drive'], ['writeReport drive']],
  ])('is asked for and filled in: %s', async (_, messages, expectedCalls) => {
    const dialogue = openDialogue();
    dialogue.writeReport.mockResolvedValue({ status: 'written', url: 'https://example.com' });
    expect((await dialogue.sendMessages(messages[0])).calls).toEqual([]);
    expect((await dialogue.sendMessages(messages[1])).calls).toEqual(expectedCalls);
  });
});

describe('a request for confirmation', () => {
  test.each(['yes', 'Yes please', 'yeah go on', 'sure', 'yep, do it'])(
    'is granted by "%s"',
    async (answer) => {
      expect((await openDialogue().sendMessages('gym', answer)).calls).toEqual(['Gym done Wed 10']);
    },
  );

  test('is refused by "no"', async () => {
    expect((await openDialogue().sendMessages('gym', 'no')).calls).toEqual([]);
  });

  test('takes another day from "no, Tuesday"', async () => {
    expect((await openDialogue().sendMessages('gym', 'no, Tuesday')).calls).toEqual([
      'Gym done Tue 9',
    ]);
  });

  test('takes another state from "no, a rest day"', async () => {
    expect((await openDialogue().sendMessages('gym', 'no, a rest day')).calls).toEqual([
      'Gym rest Wed 10',
    ]);
  });

  test('follows a miss, as the offer of a rest day', async () => {
    const { calls } = await openDialogue().sendMessages('I missed the gym on Monday', 'yes');
    expect(calls).toEqual(['Gym rest Mon 8']);
  });

  test('follows a wish to quit something', async () => {
    const { calls } = await openDialogue().sendMessages('I want to quit gambling', 'yes');
    expect(calls).toEqual(['addHabit Gambling break daily']);
  });
});

describe('after a mark', () => {
  test.each([
    ['and yesterday too', ['Walk done Tue 9']],
    ['same for Sunday', ['Walk done Sun 7']],
    ['and the gym', ['Gym done Mon 8']],
    ['gym as well', ['Gym done Mon 8']],
    ['no, Tuesday', ['Walk clear Mon 8', 'Walk done Tue 9']],
    ['sorry I meant Sunday', ['Walk clear Mon 8', 'Walk done Sun 7']],
    ['no, I meant the gym', ['Walk clear Mon 8', 'Gym done Mon 8']],
    ['actually make it a rest day', ['Walk rest Mon 8']],
    ['undo that', ['Walk clear Mon 8']],
    ['what’s my streak?', ['getSummary Walk']],
    ['how am I doing?', ['getSummary']],
    ['I went to the gym too', ['Gym done Wed 10']],
    ['thanks', []],
    ['and tomorrow too', []],
    ['no beer today', ['No alcohol clear Wed 10']],
    ['no, that’s all for today', []],
    ['sorry, it was raining yesterday', []],
    ['and I feel great today', []],
  ])('"%s" gives %j', async (followUp, expectedCalls) => {
    expect((await openDialogue().sendMessages('I walked on Monday', followUp)).calls).toEqual(
      expectedCalls,
    );
  });

  test('undo restores the state that was replaced', async () => {
    const dialogue = openDialogue([buildRecord({ days: '....... r' })]);
    await dialogue.sendMessages('I walked on Monday', 'undo');
    expect(dialogue.getStoredMark('2026-06-08')).toMatchObject({ state: 'rest' });
  });

  test('undo reaches past a question about the record', async () => {
    const { calls } = await openDialogue().sendMessages(
      'I walked on Monday',
      'How was my week?',
      'undo that',
    );
    expect(calls).toEqual(['Walk clear Mon 8']);
  });

  test('a second correction moves only the corrected mark', async () => {
    const { calls } = await openDialogue().sendMessages(
      'I walked on Monday',
      'no, Tuesday',
      'no, Sunday',
    );
    expect(calls).toEqual(['Walk clear Tue 9', 'Walk done Sun 7']);
  });

  test('an added day gets the state of each earlier mark', async () => {
    const { calls } = await openDialogue().sendMessages(
      'Walked today, and rest day for gym',
      'same for yesterday',
    );
    expect(calls).toEqual(['Walk done Tue 9', 'Gym rest Tue 9']);
  });
});

describe('after a question about the record', () => {
  test('"what about" keeps the question for another habit', async () => {
    const { text } = await openDialogue().sendMessages(
      'Did I walk on Monday?',
      'what about the gym?',
    );
    expect(text).toBe('Gym isn’t marked done on Monday.');
  });

  test('"and" keeps the habit for another day', async () => {
    const { text } = await openDialogue().sendMessages('Did I walk on Monday?', 'and Sunday?');
    expect(text).toBe('Walk isn’t marked done on Sunday.');
  });

  test('"mark it done" uses its habit and day', async () => {
    const { calls } = await openDialogue().sendMessages('Did I walk on Monday?', 'mark it done');
    expect(calls).toEqual(['Walk done Mon 8']);
  });
});

describe('after a new habit', () => {
  test('"it" is that habit', async () => {
    const { calls } = await openDialogue().sendMessages(
      'Add rowing daily',
      'mark it done for today',
    );
    expect(calls).toEqual(['Rowing done Wed 10']);
  });

  test('undo points to the chip', async () => {
    const { calls, text } = await openDialogue().sendMessages(
      'I walked',
      'Add rowing daily',
      'undo that',
    );
    expect(calls).toEqual([]);
    expect(text).toContain('Tap Undo');
  });
});
