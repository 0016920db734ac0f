import { zipSync } from 'fflate';
import { expect, test } from 'vitest';
import {
  buildTextFile,
  buildZip,
  LOOP_HABITS_HEADER,
} from '../../../../../test/support/import-files';
import { getStatesByDate, importFile } from '../../../../../test/support/import-steps';
import { MAX_FILE_BYTES } from '../../backup';

const HEADER_1_8 = 'Position,Name,Description,NumRepetitions,Interval,Color';
const HEADER_2_0 = 'Position,Name,Question,Description,NumRepetitions,Interval,Color';
const WALK_ROW = '001,Walk,YES_NO,,,1,1,#388E3C,,,,false';

function buildLoopZip(habitRow, checkmarkRows = []) {
  return buildZip({
    'Habits.csv': [LOOP_HABITS_HEADER, habitRow],
    '001 Walk/Checkmarks.csv': ['Date,Value,Notes', ...checkmarkRows],
  });
}

test('maps the value names of Loop 2.3.1', async () => {
  const { record } = await importFile(
    buildLoopZip(WALK_ROW, [
      '2026-06-05,YES_MANUAL,',
      '2026-06-04,YES_AUTO,',
      '2026-06-03,NO,',
      '2026-06-02,SKIP,',
      '2026-06-01,UNKNOWN,',
    ]),
  );
  expect(getStatesByDate(record)).toEqual({ '2026-06-02': 'rest', '2026-06-05': 'done' });
});

test.each([
  ['1.8', HEADER_1_8, '001,Walk,,1,1,#388E3C'],
  ['2.0', HEADER_2_0, '001,Walk,,,1,1,#388E3C'],
])('maps the headerless integers of Loop %s', async (_version, header, habitRow) => {
  const { record } = await importFile(
    buildZip({
      'Habits.csv': [header, habitRow],
      '001 Walk/Checkmarks.csv': ['2026-06-04,2', '2026-06-03,1', '2026-06-02,3', '2026-06-01,500'],
    }),
  );
  expect(getStatesByDate(record)).toEqual({
    '2026-06-01': 'done',
    '2026-06-02': 'rest',
    '2026-06-04': 'done',
  });
});

test('marks the amounts that reach an at-least target', async () => {
  const { record } = await importFile(
    buildLoopZip('001,Read,NUMERICAL,,,1,1,#388E3C,pages,AT_LEAST,2.5,false', [
      '2026-06-02,2500,',
      '2026-06-01,2499,',
    ]),
  );
  expect(getStatesByDate(record)).toEqual({ '2026-06-02': 'done' });
});

test('marks the known amounts within an at-most target, zero included', async () => {
  const { record } = await importFile(
    buildLoopZip('001,Coffee,NUMERICAL,,,1,1,#388E3C,cups,AT_MOST,2.0,false', [
      '2026-06-04,3000,',
      '2026-06-03,2000,',
      '2026-06-02,NO,',
      '2026-06-01,UNKNOWN,',
    ]),
  );
  expect(getStatesByDate(record)).toEqual({ '2026-06-02': 'done', '2026-06-03': 'done' });
});

test.each([
  ['3,7', 3],
  ['2,3', 5],
  ['3,14', 2],
  ['1,30', 1],
])('converts the frequency %s to %i a week', async (frequency, timesPerWeek) => {
  const { record } = await importFile(
    buildLoopZip(`001,Walk,YES_NO,,,${frequency},#388E3C,,,,false`),
  );
  expect(record.habit).toMatchObject({ scheduleType: 'weeklyCount', timesPerWeek });
});

test('names each conversion and omission of a habit', async () => {
  const { plan } = await importFile(
    buildLoopZip('001,Read,NUMERICAL,,,2,3,#388E3C,pages,AT_LEAST,10,false', [
      '2026-06-02,12000,"Good, long"',
      '2026-06-01,4000,',
    ]),
  );
  expect(plan.habits[0].notices.map(({ text }) => text)).toEqual([
    'Twice in 3 days becomes 5 times a week.',
    'At least 10 pages counts as done.',
    'Left out: the amounts themselves.',
    'Left out: 1 day that missed the target.',
    'Left out: 1 note.',
  ]);
});

test('archives a habit on the day after its last mark', async () => {
  const { record } = await importFile(
    buildLoopZip('001,Walk,YES_NO,,,1,1,#388E3C,,,,true', ['2026-06-02,YES_MANUAL,']),
  );
  expect(record.habit.archivedAt).toBe('2026-06-03');
});

test('takes the nearest colour', async () => {
  const { record } = await importFile(buildLoopZip('001,Walk,YES_NO,,,1,1,#D81B60,,,,false'));
  expect(record.habit.color).toBe('pink');
});

test('joins a directory without a name to its habit by position', async () => {
  const { data } = await importFile(
    buildZip({
      'Habits.csv': [HEADER_2_0, '001,散步,,,1,1,#388E3C', '002,Чтение,,,1,1,#388E3C'],
      '002/Checkmarks.csv': ['2026-06-02,2'],
      '001/Checkmarks.csv': ['2026-06-01,2'],
    }),
  );
  expect(data.records.map(getStatesByDate)).toEqual([
    { '2026-06-01': 'done' },
    { '2026-06-02': 'done' },
  ]);
});

test('reads a zip that was re-made with a parent directory and re-saved files', async () => {
  const { record } = await importFile(
    buildZip({
      'Loop/Habits.csv': [`\uFEFF${HEADER_2_0.replaceAll(',', ';')}`, '1;Walk;;;1;1;#388E3C'],
      'Loop/001 Walk/Checkmarks.csv': ['\uFEFF31-05-2026;2'],
      '__MACOSX/Loop/._Habits.csv': ['metadata'],
    }),
  );
  expect(getStatesByDate(record)).toEqual({ '2026-05-31': 'done' });
});

test.each([
  ['backslashes', 'Loop\\Habits.csv', 'Loop\\001 Walk\\Checkmarks.csv'],
  ['lower case', 'habits.csv', '001 walk/checkmarks.csv'],
])('reads a zip whose paths have %s', async (_label, habitsPath, checkmarksPath) => {
  const { record } = await importFile(
    buildZip({
      [habitsPath]: [LOOP_HABITS_HEADER, WALK_ROW],
      [checkmarksPath]: ['2026-06-01,YES_MANUAL,'],
    }),
  );
  expect(getStatesByDate(record)).toEqual({ '2026-06-01': 'done' });
});

test.each([
  ['integers', '2026-06-01,0,2,'],
  [
    'Loop 2.0.3 entries',
    '2026-06-01,Entry(timestamp=2026-06-01, value=0),Entry(timestamp=2026-06-01, value=2),',
  ],
])('reads %s from the combined file when a name has a comma', async (_label, row) => {
  const { data } = await importFile(
    buildZip({
      'Habits.csv': [HEADER_2_0, '001,"Read, slowly",,,1,1,#388E3C', '002,Walk,,,1,1,#388E3C'],
      'Checkmarks.csv': ['Date,Read, slowly,Walk,', row],
    }),
  );
  expect(data.records.map(getStatesByDate)).toEqual([{}, { '2026-06-01': 'done' }]);
});

test('says when the export holds no days for a listed habit', async () => {
  const { notices } = await importFile(buildZip({ 'Habits.csv': [LOOP_HABITS_HEADER, WALK_ROW] }));
  expect(notices).toContain('This export holds none of its days.');
});

test('refuses an unknown value, naming its file and row', async () => {
  await expect(importFile(buildLoopZip(WALK_ROW, ['2026-06-01,MAYBE,']))).rejects.toThrow(
    'Row 2 of “001 Walk/Checkmarks.csv” has “MAYBE”',
  );
});

test('refuses a zip that is cut short', async () => {
  await expect(importFile(buildLoopZip(WALK_ROW).slice(0, 100))).rejects.toThrow('damaged');
});

test('refuses a zip by its declared size, without unpacking it', async () => {
  const zip = zipSync({ 'Habits.csv': new Uint8Array(100_000) }, { level: 0 });
  const view = new DataView(zip.buffer);
  const directoryOffset = view.getUint32(zip.length - 6, true);
  view.setUint32(directoryOffset + 24, MAX_FILE_BYTES + 1, true);

  await expect(importFile(zip)).rejects.toThrow('File too large');
});

test.each([
  ['Habits.csv', [LOOP_HABITS_HEADER, WALK_ROW]],
  ['Checkmarks.csv with integers', ['Date,Walk,', '2026-06-02,1,', '2026-06-01,-1,']],
  ['Checkmarks.csv with names', ['Date,Value,Notes', '2026-06-01,YES_MANUAL,']],
  ['Scores.csv', ['Date,Walk,', '2026-06-02,0.1011,', '2026-06-01,0.0519,']],
])('asks for the whole zip when given %s', async (_label, lines) => {
  await expect(importFile(buildTextFile(...lines))).rejects.toThrow('Choose the whole zip');
});
