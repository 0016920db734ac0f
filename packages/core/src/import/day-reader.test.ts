import { expect, test } from 'vitest';
import { buildTextFile } from '../../../../test/support/import-files';
import { getStatesByDate, importFile } from '../../../../test/support/import-steps';
import { toDayNumber } from '../calendar';

async function readDates(dates, dateOrder?) {
  const file = buildTextFile('Date,Walk', ...dates.map((date) => `${date},1`));
  return Object.keys(getStatesByDate((await importFile(file, { dateOrder })).record));
}

test('settles the order from any row of the file', async () => {
  expect(await readDates(['01/02/2026', '01/13/2026'])).toEqual(['2026-01-02', '2026-01-13']);
});

test('asks when every date fits both orders', async () => {
  await expect(readDates(['01/01/2026', '01/02/2026'])).rejects.toMatchObject({
    question: {
      exampleText: '01/02/2026',
      choices: [
        { order: 'dayFirst', exampleDay: toDayNumber('2026-02-01') },
        { order: 'monthFirst', exampleDay: toDayNumber('2026-01-02') },
      ],
    },
  });
});

test('applies the answer', async () => {
  expect(await readDates(['01/02/2026'], 'monthFirst')).toEqual(['2026-01-02']);
});

test('ignores an answer that the file contradicts', async () => {
  expect(await readDates(['13/02/2026'], 'monthFirst')).toEqual(['2026-02-13']);
});

test('does not ask when both orders give the same days', async () => {
  expect(await readDates(['03/03/2026'])).toEqual(['2026-03-03']);
});

test('asks when a two-digit year could come first', async () => {
  await expect(readDates(['24-06-16'])).rejects.toMatchObject({
    question: { choices: [{ order: 'dayFirst' }, { order: 'yearFirst' }] },
  });
});

test('rules out a leading two-digit year that is years ahead', async () => {
  expect(await readDates(['31-05-26'])).toEqual(['2026-05-31']);
});

test('refuses a file that mixes both orders', async () => {
  await expect(readDates(['13/01/2026', '14/01/2026', '01/15/2026'])).rejects.toThrow(
    'Row 4 has the date “01/15/2026”, but other rows put the day first',
  );
});

test('refuses an impossible date before asking about the order', async () => {
  await expect(readDates(['01/02/2026', '2026-02-30'])).rejects.toThrow('Row 3 has “2026-02-30”');
});
