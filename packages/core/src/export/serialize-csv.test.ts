import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { userDataArbitrary } from '../../../../test/support/arbitraries';
import { buildRecord, buildUserData } from '../../../../test/support/builders';
import { serializeCsv } from './serialize-csv';

function exportRows(...records) {
  return Papa.parse(serializeCsv(buildUserData(records)), { header: true, skipEmptyLines: true })
    .data;
}

test('writes the marks of active and archived habits, years apart', () => {
  const rows = exportRows(
    buildRecord({ name: 'Walk', createdAt: '2019-03-01', days: 'd.r' }),
    buildRecord({ name: 'Sugar', kind: 'break', days: 's', archivedAt: '2026-06-02' }),
  );
  expect(rows).toMatchObject([
    { Habit: 'Walk', Date: '2019-03-01', State: 'done' },
    { Habit: 'Walk', Date: '2019-03-03', State: 'rest' },
    { Habit: 'Sugar', Date: '2026-06-01', State: 'slip', 'Archived on': '2026-06-02' },
  ]);
});

test('writes one undated row for a habit without marks', () => {
  const rows = exportRows(buildRecord({ scheduleType: 'weekdays', weekdays: [0, 2] }));
  expect(rows).toMatchObject([{ Habit: 'Walk', Date: '', Schedule: 'Tue Sun' }]);
});

test('writes a reflection on an unmarked day', () => {
  const reflections = [{ date: '2026-06-01', tags: ['time', 'mood'], note: 'Long day' }];
  expect(exportRows(buildRecord({ reflections }))).toMatchObject([
    { State: '', Reflection: 'answered', Reasons: 'time mood', Note: 'Long day' },
  ]);
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '\t=1', '=1\n+1'])('keeps %j as text', (note) => {
  const [row] = exportRows(buildRecord({ reflections: [{ date: '2026-06-01', note }] }));
  expect(row.Note).toBe(`'${note}`);
});

test('starts with a byte-order mark', () => {
  expect(serializeCsv(buildUserData([]))).toMatch(/^\uFEFFHabit,/);
});

test('writes rows of equal length', () => {
  fc.assert(
    fc.property(userDataArbitrary, (data) => {
      const rows = Papa.parse(serializeCsv(data), { delimiter: ',', skipEmptyLines: true }).data;
      expect(new Set(rows.map((row) => row.length)).size).toBe(1);
    }),
    { numRuns: 40 },
  );
});
