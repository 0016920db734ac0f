import fc from 'fast-check';
import { strToU8 } from 'fflate';
import { describe, expect, test } from 'vitest';
import { buildRecord, buildUserData } from '../../../../test/support/builders';
import {
  buildHabitKitFile,
  buildTextFile,
  buildZip,
  HABITBULL_HEADER,
  LOOP_HABITS_HEADER,
  STREAKS_HEADER,
} from '../../../../test/support/import-files';
import { getStatesByDate, importFile } from '../../../../test/support/import-steps';
import { FileError, MAX_FILE_BYTES, parseBackup, serializeBackup } from '../backup';
import { toDayNumber, toIsoDate } from '../calendar';
import { serializeCsv } from '../export';
import { AmbiguousDatesError } from './day-reader';
import { readImportFile } from './read-import-file';

const TODAY = toDayNumber('2026-06-30');
const STORED_DATA = buildUserData([
  buildRecord({ days: 'rd.d', reflections: [{ date: '2026-06-03', tags: ['time'] }] }),
]);

const FILES_BY_FORMAT = {
  loop: buildZip({
    'Habits.csv': [LOOP_HABITS_HEADER, '001,Walk,YES_NO,,,3,7,#388E3C,,,,false'],
    '001 Walk/Checkmarks.csv': ['Date,Value,Notes', '2026-06-01,YES_MANUAL,'],
  }),
  habitBull: buildTextFile(HABITBULL_HEADER, 'Walk,,,6/13/2026,1,', 'Read,,,6/1/2026,20,"a, b"'),
  streaks: buildTextFile(STREAKS_HEADER, 'p1,"Walk",completed_manually,20260601,,0,0'),
  habitKit: buildHabitKitFile({ completions: [{ date: '2026-06-01T00:00:00Z' }], intervals: [{}] }),
  spreadsheet: buildTextFile('Date,Walk,Read', '2026-06-01,x,', '2026-06-02,rest,3'),
  csvExport: strToU8(serializeCsv(STORED_DATA)),
  backup: strToU8(serializeBackup(STORED_DATA)),
};

describe.each(Object.entries(FILES_BY_FORMAT))('%s', (format, bytes) => {
  const editArbitrary = fc.record({
    index: fc.nat(bytes.length - 1),
    deleteCount: fc.constantFrom(0, 1, 1, 5, 1000),
    insertion: fc.oneof(
      fc.uint8Array({ maxLength: 2 }),
      fc.constantFrom(...'019,;"\n-/ {[').map((character) => strToU8(character)),
    ),
  });
  const mutatedFileArbitrary = fc
    .array(editArbitrary, { minLength: 1, maxLength: 3 })
    .map((edits) => {
      const content = [...bytes];
      for (const edit of edits) content.splice(edit.index, edit.deleteCount, ...edit.insertion);
      return Uint8Array.from(content);
    });

  test('is recognised by content', async () => {
    expect((await importFile(bytes)).plan.format).toBe(format);
  });

  test('adds nothing the second time', async () => {
    const { data } = await importFile(bytes, { data: STORED_DATA });
    expect((await importFile(bytes, { data })).data).toEqual(data);
  });

  test('when mutated, gives valid data or a message, and leaves the stored data intact', async () => {
    const data = structuredClone(STORED_DATA);
    await fc.assert(
      fc.asyncProperty(mutatedFileArbitrary, async (mutatedFile) => {
        const result = await importFile(mutatedFile, { data }).catch((error) => {
          if (error instanceof FileError || error instanceof AmbiguousDatesError) return null;
          throw error;
        });
        if (result !== null) {
          expect(parseBackup(serializeBackup(result.data), TODAY)).toEqual(result.data);
        }
        expect(data).toEqual(STORED_DATA);
      }),
      { numRuns: 200 },
    );
  });
});

test.each([
  ['a byte-order mark', '\uFEFFDate,Walk\n2026-06-01,1'],
  ['semicolons', 'Date;Walk\n2026-06-01;1,5'],
  ['tabs', 'Date\tWalk\n2026-06-01\t1'],
  ['another header case', 'DATE,Walk\n2026-06-01,1'],
  ['empty rows', 'Date,Walk\n\n , \n2026-06-01,1\n,\n'],
  ['title rows', 'Habits, 2026\nDate;2026-06-30\n\nDate;Walk\n2026-06-01;1'],
  ['a title that names a date column', 'Date,June 2026\n\nDate,Walk\n2026-06-01,1'],
  ['a title in brackets', '[2026] Habits\nDate,Walk\n2026-06-01,1'],
  ['a repeated header', 'Date,Walk\n2026-05-31,0\n\nDate,Walk\n2026-06-01,1'],
  ['a separator line', 'sep=;\nDate;Walk\n2026-06-01;1'],
  ['mixed line ends', 'Date,Walk\r\n2026-06-01,1\n2026-06-02,0\r'],
])('reads a file with %s', async (_label, text) => {
  const { data } = await importFile(strToU8(text));
  expect(data.records.map((record) => [record.habit.name, getStatesByDate(record)])).toEqual([
    ['Walk', { '2026-06-01': 'done' }],
  ]);
});

test.each(['habitBull', 'streaks', 'spreadsheet', 'csvExport'])(
  'leaves out a totals row below a %s file',
  async (format) => {
    const bytes = FILES_BY_FORMAT[format];

    const { data, notices } = await importFile(
      Uint8Array.of(...bytes, ...buildTextFile('Grand total,,2')),
    );

    expect(data).toEqual((await importFile(bytes)).data);
    expect(notices).toContain('Totals are left out.');
  },
);

test.each([
  ['an empty file', new Uint8Array(), 'The file is empty'],
  ['a Loop database', strToU8('SQLite format 3\0'), 'tap “Export as CSV”'],
  ['a workbook', buildZip({ 'xl/workbook.xml': [''] }), 'Save the sheet as CSV'],
  ['UTF-16 text', Uint8Array.of(0xff, 0xfe, 0x44, 0), '“CSV UTF-8”'],
  ['a table without dates', buildTextFile('Name,Age', 'A,1'), 'needs a “Date” column'],
  ['an unclosed quotation', buildTextFile('Date,Walk', '2026-06-01,"1'), 'Row 2 has a quotation'],
  ['a shifted row', buildTextFile('Date,Walk', '2026-06-01,1,1'), 'Row 2 has more values'],
  ['a file over the size limit', new Uint8Array(MAX_FILE_BYTES + 1), 'File too large'],
  [
    'a file over the habit limit',
    buildTextFile(`Date${',Walk'.repeat(1001)}`, `2026-06-01${',1'.repeat(1001)}`),
    'Too many habits',
  ],
  [
    'histories that span centuries',
    buildTextFile(
      `Date${',Walk'.repeat(50)}`,
      `1900-01-01${',1'.repeat(50)}`,
      `2199-01-01${',1'.repeat(50)}`,
    ),
    'Too much history',
  ],
])('refuses %s', async (_label, bytes, expectedMessage) => {
  await expect(importFile(bytes)).rejects.toThrow(expectedMessage);
});

describe('a file of several chunks', () => {
  const rows = Array.from(
    { length: 8000 },
    (_, index) => `"Walk" ,,,${toIsoDate(TODAY - index)},1,"line one\nline ""two"""`,
  );
  const bytes = buildTextFile(HABITBULL_HEADER, ...rows);

  test('loses no row at a chunk boundary', async () => {
    const file = await readImportFile(bytes, { today: TODAY });
    expect(file.habits.map(({ statesByDay }) => statesByDay.size)).toEqual([8000]);
  });

  test('numbers the rows of a later chunk from the start of the file', async () => {
    const badFile = buildTextFile(HABITBULL_HEADER, ...rows, 'Walk,,,soon,1,');
    await expect(importFile(badFile)).rejects.toThrow('Row 8002 ');
  });

  test('reports progress that never decreases', async () => {
    const fractions = [];
    await readImportFile(bytes, {
      today: TODAY,
      onProgress: async (value) => void fractions.push(value),
    });
    expect(fractions.length).toBeGreaterThan(5);
    expect(fractions).toEqual([...fractions].sort((left, right) => left - right));
  });

  test('stops when the progress listener rejects', async () => {
    const onProgress = () => Promise.reject(new Error('cancelled'));
    await expect(readImportFile(bytes, { today: TODAY, onProgress })).rejects.toThrow('cancelled');
  });
});
