import { expect, test } from 'vitest';
import { buildTextFile, HABITBULL_HEADER } from '../../../../../test/support/import-files';
import { getStatesByDate, importFile } from '../../../../../test/support/import-steps';

const importRows = (...rows) => importFile(buildTextFile(HABITBULL_HEADER, ...rows));

test('marks the days with a value above 0', async () => {
  const { record } = await importRows(
    'Walk,,Health,2026-06-01,1,',
    'Walk,,Health,2026-06-02,0,',
    'Walk,,Health,2026-06-03,45,',
    'Walk,,Health,2026-06-04,-2150000000,',
  );
  expect(getStatesByDate(record)).toEqual({ '2026-06-01': 'done', '2026-06-03': 'done' });
});

test('reports a repeated row as counted once', async () => {
  const { notices } = await importRows('Walk,,,2026-06-01,1,', 'Walk,,,2026-06-01,1,');
  expect(notices).toContain('Counted once: 1 repeated row.');
});

test('treats names that differ by a no-break space as one habit', async () => {
  const { names } = await importRows('Long\u00A0walk,,,2026-06-01,1,', 'Long walk,,,2026-06-02,1,');
  expect(names).toEqual(['Long walk']);
});

test('treats names that differ by letter case as one habit', async () => {
  const { names } = await importRows('Walk,,,2026-06-01,1,', 'walk,,,2026-06-02,1,');
  expect(names).toEqual(['Walk']);
});

test('reports rows without a value', async () => {
  const { notices } = await importRows('Walk,,,2026-06-01,,');
  expect(notices).toContain('Left out: 1 row with no value.');
});

test('refuses a value that is not a number', async () => {
  await expect(importRows('Walk,,,2026-06-01,#REF!,')).rejects.toThrow('Row 2 has “#REF!”');
});

test('refuses a row without a habit name', async () => {
  await expect(importRows(',,,2026-06-01,1,')).rejects.toThrow('Row 2 has no habit name');
});

test('names a missing column instead of reading the file as a spreadsheet', async () => {
  const file = buildTextFile('HabitCategory,CalendarDate,Value', 'Health,2026-06-01,1');
  await expect(importFile(file)).rejects.toThrow('The “HabitName” column is missing');
});
