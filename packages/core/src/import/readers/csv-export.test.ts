import fc from 'fast-check';
import { strToU8 } from 'fflate';
import { expect, test } from 'vitest';
import { userDataArbitrary } from '../../../../../test/support/arbitraries';
import { buildRecord, buildUserData } from '../../../../../test/support/builders';
import { buildTextFile } from '../../../../../test/support/import-files';
import { getStatesByDate, importFile } from '../../../../../test/support/import-steps';
import { serializeCsv } from '../../export';

const HEADER = 'Habit,Date,State,Kind,Schedule';
const LONG_HEADER = `${HEADER},Start date,Archived on,Habit ID`;
const WALK_ROW = 'Walk,2026-06-01,done,build,daily,2026-05-01,,h1';
const reimportData = (data) => importFile(strToU8(serializeCsv(data)));

test('reads back every export', async () => {
  // The importer normalises Unicode, control characters and white space at the end of a cell.
  const normalizeText = (text) => text.normalize('NFC').replace(/[\p{Cc}\s]/gu, '');
  const dataArbitrary = userDataArbitrary
    .filter(({ records }) => records.length > 0)
    .map((data) => ({
      ...data,
      records: data.records.map((record) => ({
        ...record,
        habit: { ...record.habit, name: normalizeText(record.habit.name) },
        reflections: record.reflections.map((item) => ({
          ...item,
          note: normalizeText(item.note),
        })),
      })),
    }));
  await fc.assert(
    fc.asyncProperty(dataArbitrary, async (data) => {
      expect(serializeCsv((await reimportData(data)).data)).toBe(serializeCsv(data));
    }),
    { numRuns: 40 },
  );
});

test.each(['=1+1', "'=1+1", "'Tis", '-1', '@home', 'Read, "slowly"', '散步'])(
  'reads back the name %s',
  async (name) => {
    const { names } = await reimportData(buildUserData([buildRecord({ name })]));
    expect(names).toEqual([name]);
  },
);

test('reads back a note with a line break', async () => {
  const reflections = [{ date: '2026-06-01', note: 'Late train,\nthen "rain"' }];
  const { record } = await reimportData(buildUserData([buildRecord({ reflections })]));
  expect(record.reflections[0].note).toBe('Late train,\nthen "rain"');
});

test('keeps the name that an archived habit shares with an active one', async () => {
  const { names } = await reimportData(
    buildUserData([
      buildRecord({ id: 'old', archivedAt: '2026-06-05' }),
      buildRecord({ id: 'new' }),
    ]),
  );
  expect(names).toEqual(['Walk', 'Walk']);
});

test('reads back a habit without marks whose name looks like a totals label', async () => {
  const { names } = await reimportData(buildUserData([buildRecord({ name: 'Count calories' })]));
  expect(names).toEqual(['Count calories']);
});

test.each([
  ['no id or start date', 'Walk,2026-06-02,done,build,daily,,,'],
  ['another letter case', 'WALK,2026-06-02,Done,Build,Daily,2026-05-01,,h1'],
  ['another date spelling', 'Walk,2 June 2026,done,build,daily,1 May 2026,,h1'],
])('adds a row with %s to its habit', async (_label, row) => {
  const { data } = await importFile(buildTextFile(LONG_HEADER, WALK_ROW, row));
  expect(data.records.map(getStatesByDate)).toEqual([
    { '2026-06-01': 'done', '2026-06-02': 'done' },
  ]);
});

test('takes the fields of a habit from a row with its id, even below an added row', async () => {
  const { record } = await importFile(
    buildTextFile(LONG_HEADER, 'Walk,2026-06-02,done,build,daily,,,', WALK_ROW),
  );
  expect(record.habit).toMatchObject({ id: 'h1', createdAt: '2026-05-01' });
});

test.each([
  ['a state that does not fit the kind', 'Sugar,2026-06-01,done,break,daily', 'slip or rest'],
  ['an unknown kind', 'Walk,2026-06-01,done,grow,daily', 'build or break'],
  ['an unknown schedule', 'Walk,2026-06-01,done,build,often', 'under “Schedule”'],
  ['a mark without a date', 'Walk,,done,build,daily', 'has no date'],
])('refuses %s', async (_label, row, expectedMessage) => {
  await expect(importFile(buildTextFile(HEADER, row))).rejects.toThrow(expectedMessage);
});

test('refuses rows of one habit that disagree on its schedule', async () => {
  const file = buildTextFile(HEADER, 'Walk,2026-06-01,done,build,daily', 'Walk,,,build,Mon');
  await expect(importFile(file)).rejects.toThrow('as in row 2');
});

test('refuses rows of one habit that disagree on whether it is archived', async () => {
  const file = buildTextFile(LONG_HEADER, WALK_ROW, 'Walk,,,build,daily,2026-05-01,2026-06-05,h1');
  await expect(importFile(file)).rejects.toThrow('“Archived on”, which should be empty');
});
