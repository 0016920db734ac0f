import { expect, test } from 'vitest';
import { buildTextFile, STREAKS_HEADER } from '../../../../../test/support/import-files';
import { getStatesByDate, importFile } from '../../../../../test/support/import-steps';

const importRows = (...rows) => importFile(buildTextFile(STREAKS_HEADER, ...rows));

test('maps completed, skipped and missed entries', async () => {
  const { record } = await importRows(
    'p1,Walk,completed_manually,20260601,,0,0',
    'p1,Walk,completed_auto,20260602,,0,0',
    'p1,Walk,skipped_manually,20260603,,0,0',
    'p1,Walk,missed_auto,20260604,,0,0',
  );
  expect(getStatesByDate(record)).toEqual({
    '2026-06-01': 'done',
    '2026-06-02': 'done',
    '2026-06-03': 'rest',
  });
});

test('dates an entry by entry_date, not by its timestamp', async () => {
  const { record } = await importRows(
    'p1,Walk,completed_manually,20260601,2026-06-02T08:00:00Z,0,0',
  );
  expect(getStatesByDate(record)).toEqual({ '2026-06-01': 'done' });
});

test('keeps a completed day that is also missed and skipped', async () => {
  const { record } = await importRows(
    'p1,Walk,completed_manually,20260601,,0,0',
    'p1,Walk,missed_auto,20260601,,0,0',
    'p1,Walk,skipped_manually,20260601,,0,0',
  );
  expect(getStatesByDate(record)).toEqual({ '2026-06-01': 'done' });
});

test('keeps two tasks with one title apart', async () => {
  const { names } = await importRows(
    'p1,Walk,completed_manually,20260601,,0,0',
    'p2,Walk,completed_manually,20260601,,0,1',
  );
  expect(names).toEqual(['Walk', 'Walk 2']);
});

test('reports entries of an unknown type', async () => {
  const { notices } = await importRows('p1,Walk,timer_manually,20260601,,0,0');
  expect(notices).toContainEqual(expect.stringContaining('1 row of type “timer_manually”'));
});
