import fc from 'fast-check';
import { expect, test } from 'vitest';
import { userDataArbitrary } from '../../../../test/support/arbitraries';
import { buildRecord, buildUserData } from '../../../../test/support/builders';
import { toDayNumber } from '../calendar';
import { DEFAULT_SETTINGS, EMPTY_USER_DATA, getDayState, listMarks } from '../habits';
import { FileError, MAX_FILE_BYTES } from './file-error';
import { parseBackup, parseBackupFile } from './parse-backup';
import { serializeBackup } from './serialize-backup';

const today = toDayNumber('2026-06-10');
const habit = { id: 'h1', name: 'Walk', kind: 'build', scheduleType: 'daily' };
const mark = { habitId: 'h1', date: '2024-06-09', state: 'done' };

const parseSections = (sections) =>
  parseBackup(
    JSON.stringify({ schemaVersion: 1, habits: [habit], marks: [mark], ...sections }),
    today,
  );

const buildNullFields = (names) => Object.fromEntries(names.map((name) => [name, null]));

test('export then restore returns identical data', () => {
  fc.assert(
    fc.property(userDataArbitrary, (data) => {
      expect(parseBackup(serializeBackup(data), today)).toEqual(data);
    }),
  );
});

test('a file with only a habit and a mark gets defaults', () => {
  const { records, settings } = parseSections({});

  expect(records[0].habit).toMatchObject({
    name: 'Walk',
    createdAt: '2024-06-09',
    archivedAt: null,
  });
  expect(getDayState(records[0].marks, toDayNumber('2024-06-09'))).toBe('done');
  expect(settings).toEqual(DEFAULT_SETTINGS);
});

test.each([
  [
    'habits',
    habit,
    'kind color scheduleType weekdays timesPerWeek createdAt archivedAt archivedPeriods sortOrder',
  ],
  ['marks', mark, 'updatedAt source'],
  ['reflections', { habitId: 'h1', date: '2024-06-10' }, 'id tags note dismissed createdAt'],
  ['patternReports', { habitId: 'h1', text: 'Time leads.' }, 'basedOnCount createdAt'],
])('a null in %s reads as absent', (section, item, fieldNames) => {
  const itemWithNulls = { ...item, ...buildNullFields(fieldNames.split(' ')) };

  expect(parseSections({ [section]: [itemWithNulls] })).toEqual(
    parseSections({ [section]: [item] }),
  );
});

test('a null setting takes its default', () => {
  const settings = buildNullFields(Object.keys(DEFAULT_SETTINGS));

  expect(parseSections({ settings }).settings).toEqual(DEFAULT_SETTINGS);
});

test('a null section reads as absent', () => {
  const sectionNames = ['habits', 'marks', 'reflections', 'patternReports', 'settings'];

  expect(parseSections(buildNullFields(sectionNames))).toEqual(EMPTY_USER_DATA);
});

test('a habit with no start and no mark starts today', () => {
  expect(parseSections({ marks: [] }).records[0].habit.createdAt).toBe('2026-06-10');
});

test('a start after the earliest mark moves back to it', () => {
  const { records } = parseSections({ habits: [{ ...habit, createdAt: '2025-01-01' }] });

  expect(records[0].habit.createdAt).toBe('2024-06-09');
});

test('a repeated mark counts once', () => {
  expect(listMarks(parseSections({ marks: [mark, mark] }).records[0].marks)).toHaveLength(1);
});

test('a repeated active name gets a number', () => {
  const { records } = parseSections({ habits: [habit, { ...habit, id: 'h2', name: 'walk' }] });

  expect(records.map((record) => record.habit.name)).toEqual(['Walk', 'walk 2']);
});

test('a byte-order mark is ignored', () => {
  const data = buildUserData([buildRecord({ name: '阅读', days: 'd' })]);

  expect(
    parseBackupFile(new TextEncoder().encode(`\uFEFF${serializeBackup(data)}`), today),
  ).toEqual(data);
});

test.each([
  [
    'an impossible date',
    { marks: [{ ...mark, date: '2024-02-30' }] },
    'impossible date, "2024-02-30"',
  ],
  [
    'an impossible start',
    { habits: [{ ...habit, createdAt: '2024-02-30' }] },
    'habits › 1 › createdAt',
  ],
  ['a null name', { habits: [{ ...habit, name: null }] }, 'habits › 1 › name'],
  ['a duplicate id', { habits: [habit, habit] }, 'share the id “h1”'],
  ['a mark with no habit', { marks: [{ ...mark, habitId: 'h9' }] }, 'isn’t in the file'],
  [
    'a reflection with no habit',
    { reflections: [{ ...mark, habitId: 'h9' }] },
    'isn’t in the file',
  ],
  ['a slip on a build habit', { marks: [{ ...mark, state: 'slip' }] }, 'doesn’t fit “Walk”'],
  ['two states on one day', { marks: [mark, { ...mark, state: 'rest' }] }, 'contradicts'],
  ['no schemaVersion', { schemaVersion: undefined }, 'isn’t a backup from this app'],
])('a file with %s is unreadable, with the cause', (_description, sections, cause) => {
  expect(() => parseSections(sections)).toThrow(
    expect.objectContaining({
      title: 'Backup file unreadable',
      detail: expect.stringContaining(cause),
    }),
  );
});

test('a newer schemaVersion asks for an update', () => {
  expect(() => parseSections({ schemaVersion: 2, habits: 'unknown shape' })).toThrow(
    'Update the app',
  );
});

test('a file over the size limit is refused', () => {
  expect(() => parseBackupFile(new Uint8Array(MAX_FILE_BYTES + 1), today)).toThrow('up to 50 MB');
});

test('every truncation of a backup is refused', () => {
  const text = serializeBackup(buildUserData([buildRecord({ days: 'dr' })])).trim();

  for (let length = 0; length < text.length; length += 1) {
    expect(() => parseBackup(text.slice(0, length), today)).toThrow('Backup file unreadable');
  }
});

test('a backup with any one value replaced is read, or refused with a message', () => {
  const record = buildRecord({ days: 'dr', reflections: [{ date: '2026-06-03', tags: ['time'] }] });
  const text = serializeBackup(buildUserData([record]));

  fc.assert(
    fc.property(fc.nat(50), fc.jsonValue(), (targetIndex, replacement) => {
      let index = 0;
      const mutated = JSON.parse(text, (_key, value) =>
        index++ === targetIndex ? replacement : value,
      );
      try {
        const data = parseBackup(JSON.stringify(mutated), today);
        expect(parseBackup(serializeBackup(data), today).records).toHaveLength(data.records.length);
      } catch (error) {
        expect(error).toBeInstanceOf(FileError);
      }
    }),
    { numRuns: 1000 },
  );
});

test('a section named in another letter case is refused', () => {
  expect(() => parseSections({ Marks: [] })).toThrow('Its “Marks” section must be named “marks”.');
});
