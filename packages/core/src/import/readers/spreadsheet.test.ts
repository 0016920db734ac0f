import { expect, test } from 'vitest';
import { buildTextFile } from '../../../../../test/support/import-files';
import { getStatesByDate, importFile } from '../../../../../test/support/import-steps';

const importLines = (...lines) => importFile(buildTextFile(...lines));

test.each([
  ['Yes', 'done'],
  ['TRUE', 'done'],
  ['✔️', 'done'],
  ['x', 'done'],
  ['2.5', 'done'],
  ['rest', 'rest'],
  ['no', undefined],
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

test('leaves out columns of text, totals and weekdays', async () => {
  const { names } = await importLines('Day,Date,Walk,Weather,Total', 'Mon,2026-06-01,1,Sunny,1');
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

test('skips a totals row', async () => {
  const { record } = await importLines('Date,Walk', '2026-06-01,1', 'Total,1');
  expect(getStatesByDate(record)).toEqual({ '2026-06-01': 'done' });
});

test('refuses an unknown word in a habit column', async () => {
  await expect(importLines('Date,Walk', '2026-06-01,yes', '2026-06-02,partly')).rejects.toThrow(
    'Row 3 has “partly” under “Walk”',
  );
});

test('refuses a table with dates and no marks', async () => {
  await expect(importLines('Date,Walk', '2026-06-01,')).rejects.toThrow('Nothing to import');
});
