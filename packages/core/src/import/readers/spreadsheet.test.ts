import { expect, test } from 'vitest';
import { buildTextFile } from '../../../../../test/support/import-files';
import { getStatesByDate, importFile } from '../../../../../test/support/import-steps';

const importLines = (...lines) => importFile(buildTextFile(...lines));

test.each([
  ['Yes', 'done'],
  ['TRUE', 'done'],
  ['WAHR', 'done'],
  ['✔️', 'done'],
  ['x', 'done'],
  ['2.5', 'done'],
  ['rest', 'rest'],
  ['no', undefined],
  ['FAUX', undefined],
  ['0', undefined],
  ['', undefined],
])('reads the cell "%s" as %s', async (cell, expectedState) => {
  const { record } = await importLines('Date,Walk,Read', `2026-06-01,${cell},1`);
  expect(getStatesByDate(record)['2026-06-01']).toBe(expectedState);
});

test('reads a cross as not done in a column that has ticks', async () => {
  const { record } = await importLines('Date,Walk', '2026-06-01,✓', '2026-06-02,x');
  expect(getStatesByDate(record)).toEqual({ '2026-06-01': 'done' });
});

test('reads a column of only crosses as not done when another has ticks and crosses', async () => {
  const { record } = await importLines('Date,Swim,Walk', '2026-06-01,x,✓', '2026-06-02,x,x');
  expect(getStatesByDate(record)).toEqual({});
});

test('reads a cross as done when no column has both ticks and crosses', async () => {
  const { record } = await importLines('Date,Swim,Walk', '2026-06-01,x,yes');
  expect(getStatesByDate(record)).toEqual({ '2026-06-01': 'done' });
});

test('keeps a habit whose name only ends in the letters of "total"', async () => {
  const { names } = await importLines('Date,Walk,Teetotal', '2026-06-01,1,1');
  expect(names).toEqual(['Walk', 'Teetotal']);
});

test('leaves out columns of text, totals and weekdays', async () => {
  const { names } = await importLines(
    'Day,Date,Walk,Weather,Total,Weekly total',
    'Mon,2026-06-01,1,Sunny,1,1',
  );
  expect(names).toEqual(['Walk']);
});

test('reports a column that it leaves out', async () => {
  const { notices } = await importLines('Date,Walk,Weather', '2026-06-01,1,Sunny');
  expect(notices).toContainEqual(expect.stringContaining('The “Weather” column'));
});

test('finds a date column by its values', async () => {
  const { names } = await importLines('Mes habitudes', 'Marche,Jour', '1,2026-06-01');
  expect(names).toEqual(['Marche']);
});

test.each(['Total,1', 'Success rate,100%', ',FALSE'])('skips the undated row %s', async (row) => {
  const { record } = await importLines('Date,Walk', '2026-06-01,1', row);
  expect(getStatesByDate(record)).toEqual({ '2026-06-01': 'done' });
});

test('reads rows of 0 and 1 that are newest first and end with a comma, as Loop’s do', async () => {
  const { record } = await importLines('Date,Walk,', '2026-06-02,0,', '2026-06-01,1,');
  expect(getStatesByDate(record)).toEqual({ '2026-06-01': 'done' });
});

test('refuses a mark without a date', async () => {
  await expect(importLines('Date,Walk', '2026-06-01,1', ',1')).rejects.toThrow('Row 3 has no date');
});

test('refuses a table with a row for each habit and date', async () => {
  await expect(
    importLines('Date,Habit,Done', '2026-06-01,Walk,1', '2026-06-01,Read,1'),
  ).rejects.toThrow('lists its habits down the “Habit” column');
});

test('reads a table with an activity in words on each date', async () => {
  const { names } = await importLines(
    'Date,Activity,Sport',
    '2026-06-01,Swim,1',
    '2026-06-02,Run,1',
  );
  expect(names).toEqual(['Sport']);
});

test('names the columns that it cannot read when they leave no marks', async () => {
  await expect(importLines('Date,Walk', '2026-06-01,30 min')).rejects.toThrow(
    'The “Walk” column holds text',
  );
});

test('refuses an unknown word in a habit column', async () => {
  await expect(importLines('Date,Walk', '2026-06-01,yes', '2026-06-02,partly')).rejects.toThrow(
    'Row 3 has “partly” under “Walk”',
  );
});

test('refuses a table with dates and no marks', async () => {
  await expect(importLines('Date,Walk', '2026-06-01,')).rejects.toThrow('Nothing to import');
});
