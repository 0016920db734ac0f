import fc from 'fast-check';
import { strToU8 } from 'fflate';
import { expect, test } from 'vitest';
import { userDataArbitrary } from '../../../../../test/support/arbitraries';
import { buildRecord, buildUserData } from '../../../../../test/support/builders';
import { buildTextFile } from '../../../../../test/support/import-files';
import { importFile } from '../../../../../test/support/import-steps';
import { serializeCsv } from '../../export';

const HEADER = 'Habit,Date,State,Kind,Schedule';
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
