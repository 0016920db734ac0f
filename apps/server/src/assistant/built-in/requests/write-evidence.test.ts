import { describe, expect, test } from 'vitest';
import { buildRecord } from '../../../../../../test/support/builders';
import { openDialogue } from '../../../../../../test/support/built-in-dialogue';

const RECORDS = [
  ...['Swim', 'Piano', 'Chess', 'Walk the dog', 'Cold shower', '10k steps', 'Bed by 11'].map(
    (name) => buildRecord({ name }),
  ),
  ...['Coffee', 'Vaping', 'Late snacks'].map((name) => buildRecord({ name, kind: 'break' })),
];

function sendMessages(texts: string[], records = RECORDS) {
  const dialogue = openDialogue(records);
  dialogue.writeReport.mockResolvedValue({ status: 'written', url: 'https://example.com' });
  return dialogue.sendMessages(...texts);
}

async function listWrites(text: string, records = RECORDS) {
  const { calls } = await sendMessages([text], records);
  return calls.filter((call) => !call.startsWith('getSummary'));
}

describe('a report is written', () => {
  test.each([
    ['the habit as its verb', 'Swam at the lido on Monday', 'Swim done Mon 8'],
    ['the habit as its object', 'Spent twenty minutes at the piano', 'Piano done Wed 10'],
    ['the habit as its topic', 'Piano was great yesterday', 'Piano done Tue 9'],
    ['an unlisted container', 'Had a thermos of coffee', 'Coffee slip Wed 10'],
    ['an amount above the target', 'Got 12,000 steps yesterday', '10k steps done Tue 9'],
    ['a mark that is missing', 'I never ticked piano on Monday but I did it', 'Piano done Mon 8'],
    ['a corrected habit', 'Mark chess, no, piano done', 'Piano done Wed 10'],
  ])('with %s', async (_, text, expectedCall) => {
    expect(await listWrites(text)).toEqual([expectedCall]);
  });
});

describe('no mark is written', () => {
  test.each([
    ['a verb that does not perform the habit', 'I moved the piano on Sunday'],
    ['an object other than the habit', 'I took a photo of my coffee'],
    ['a compound noun', 'Piano tuner came on Monday'],
    ['a description of a thing', 'The piano in that film was beautiful'],
    ['another agent', 'The dog was walked by Sam'],
    ['another beneficiary', 'Made coffee for my guests this morning'],
    ['a present-tense "have"', 'I have piano today'],
    ['an achievement on a habit to break', 'Nailed vaping today'],
    ['an unknown word in a command', 'Record the piano concert tonight'],
    ['a command with no tracking word', 'Remove coffee'],
    ['an unknown word in another member of a list', 'Delete coffee and chess from my basket today'],
    ['a question', 'Should I rest from piano today'],
    ['a hedge', 'I swam on Monday, or maybe not'],
    ['dictated text', 'Tell Jake I went for a swim'],
    ['a substitute', 'I had a decaf coffee'],
    ['an unresolved time', 'I swam on payday'],
    ['a date that is only compared', 'Swam faster than on Monday'],
    ['two dates in one clause', 'Today I want to log chess for Monday'],
    ['a date that no mark uses', 'Played chess. Monday was awful'],
    ['a day that has only a name', 'Swam on Founders Day'],
    ['a date after a relative clause', 'Played a chess opening I like in chess yesterday'],
    ['a date inside a relative clause', 'Swam at the pool that opened on Monday'],
    ['a verb that is also a weekday', 'Sat and played piano'],
    ['a noun that is also a weekday', 'Sun was out so I swam'],
    ['a borrowed date beside an unused one', 'Monday was busy and I swam, Tuesday was awful'],
    ['a denial after a request to wait', 'Wait before marking chess, I haven’t played'],
    ['a denial of a mark that was never made', 'I haven’t ticked piano because I haven’t played'],
    ['a postponed change', 'Mark piano done, actually hold fire'],
    ['a choice of habits', 'Mark chess or piano'],
    ['a later denial', 'Swam yesterday, no I didn’t'],
    ['an attempt that came to nothing', 'Went for a swim but it was cancelled'],
    ['a revised day', 'Swam Monday, well Tuesday really'],
    ['a negated day', 'Swam not on Monday but on Tuesday'],
    ['an exception', 'No coffee yesterday except one cup'],
    ['a negated opinion', 'I didn’t like the coffee yesterday'],
    ['a negation limited to a place', 'I didn’t vape at the office'],
    ['an amount below the target', 'Got 6,000 steps yesterday'],
    ['a missed deadline', 'Went to bed at 1am last night'],
    ['the opposite of a word in the name', 'Had a hot shower this morning'],
  ])('for %s', async (_, text) => {
    expect(await listWrites(text)).toEqual([]);
  });
});

describe('a second habit is not marked', () => {
  const records = ['Swim', 'Run', 'Clean'].map((name) => buildRecord({ name }));

  test.each([
    ['an idiom that spans clauses', 'Swam today and got up and running'],
    ['a related word with no date or amount', 'Swam and mopped up'],
  ])('for %s', async (_, text) => {
    expect(await listWrites(text, records)).toEqual(['Swim done Wed 10']);
  });
});

test('a denied abstention is offered as a slip', async () => {
  const { text } = await sendMessages(['Didn’t stay off the vape yesterday']);
  expect(text).toBe('Should I mark Vaping as a slip yesterday?');
});

test('"yes" writes the mark that the question named', async () => {
  const { calls } = await sendMessages(['I had a decaf coffee yesterday', 'yes']);
  expect(calls).toEqual(['Coffee slip Tue 9']);
});

test('a dated habit does not take the state of the next statement', async () => {
  expect(await listWrites('Chess Monday and piano rest Tuesday')).toEqual([
    'Chess done Mon 8',
    'Piano rest Tue 9',
  ]);
});

describe('a word that two names share', () => {
  const records = ['Torah study', 'Study for GRE', 'Vitamins AM', 'Vitamins PM'].map((name) =>
    buildRecord({ name }),
  );

  test('leads to a question on its own', async () => {
    const { text } = await sendMessages(['Studied yesterday'], records);
    expect(text).toBe('Do you mean Torah study or Study for GRE?');
  });

  test('refers only to the habit that another word selects', async () => {
    expect(await listWrites('Studied hard for the GRE', records)).toEqual([
      'Study for GRE done Wed 10',
    ]);
  });

  test('is resolved by the time of day', async () => {
    expect(await listWrites('Took my bedtime vitamins', records)).toEqual([
      'Vitamins PM done Wed 10',
    ]);
  });
});

describe('no habit is added', () => {
  test.each([
    ['a name that stops mid-phrase', 'Add learning to play the banjo properly twice a week'],
    ['a name with a time of day', 'Add yoga at 7am on weekdays'],
    ['a name that ends in a preposition', 'Put judo in for Mondays as a new habit'],
    ['a name that is a destination', 'Add paprika to groceries'],
    ['a break marker about something else', 'Add stretching so I stop getting injured, daily'],
    ['a break marker that can be in the name', 'Add kick boxing on Tuesdays'],
    ['no evidence of the kind', 'Track my pizza'],
    ['leftover schedule words', 'Add yoga most days'],
    ['conflicting schedules', 'Add rowing 3 times a week, ideally Mondays'],
    ['a period in place of a schedule', 'Add hiking on the weekend'],
    ['a past day in place of a schedule', 'Add tennis, I played on Monday'],
    ['a correction inside the name', 'Add French no Spanish every day'],
    ['a purpose with a break marker', 'Add meditation daily so I stress less'],
    ['a destination after a pronoun', 'Add this to my party mix'],
    ['a schedule word that can be in the name', 'New habit weekly budget on Sundays'],
    ['an activity that only modifies a noun', 'Add cooking oil'],
    ['a single item', 'Add a workout'],
    ['an activity with another destination', 'Add yoga for the brochure'],
    ['an object of another app', 'Add contact'],
    ['a withdrawal', 'Add flossing, actually no don’t'],
    ['a verb that other apps share', 'Start the dishwasher every night'],
  ])('for %s', async (_, text) => {
    expect(await listWrites(text)).toEqual([]);
  });
});

describe('no progress report is written', () => {
  test.each([
    ['another document', 'Upload the lab report to Drive'],
    ['an unnamed document', 'Save this to Drive'],
    ['a narrative', 'I sent the report to Drive yesterday'],
    ['a question', 'Did you send the report to GitHub?'],
  ])('for %s', async (_, text) => {
    expect(await listWrites(text)).toEqual([]);
  });
});

test('"yes" writes the progress report that the question named', async () => {
  const { calls } = await sendMessages(['Save this to Drive', 'yes']);
  expect(calls).toEqual(['writeReport drive']);
});
