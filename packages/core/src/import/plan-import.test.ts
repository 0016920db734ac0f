import { expect, test } from 'vitest';
import { buildRecord, buildUserData } from '../../../../test/support/builders';
import { buildTextFile } from '../../../../test/support/import-files';
import { getStatesByDate, importFile } from '../../../../test/support/import-steps';
import { EMPTY_USER_DATA } from '../habits';
import { applyImport } from './plan-import';

const WALK_FILE = buildTextFile('Date,Walk', '2026-05-30,1', '2026-06-01,1');

function importInto(record, file = WALK_FILE) {
  return importFile(file, { data: buildUserData([record]) });
}

function editFirstHabit(data, changes) {
  return buildUserData([{ ...data.records[0], habit: { ...data.records[0].habit, ...changes } }]);
}

test('starts a new habit on its earliest mark', async () => {
  expect((await importFile(WALK_FILE)).record.habit.createdAt).toBe('2026-05-30');
});

test('starts a habit today when its marks are all later', async () => {
  const { record } = await importFile(WALK_FILE, { today: '2026-05-01' });
  expect(record.habit.createdAt).toBe('2026-05-01');
});

test('keeps a mark dated after today', async () => {
  const { record } = await importFile(WALK_FILE, { today: '2026-05-31' });
  expect(getStatesByDate(record)).toHaveProperty('2026-06-01');
});

test('adds to a habit with the same name, ignoring case', async () => {
  expect((await importInto(buildRecord({ name: 'WALK' }))).names).toEqual(['WALK']);
});

test('keeps a stored mark that the file contradicts', async () => {
  const { record } = await importInto(buildRecord({ createdAt: '2026-06-01', days: 'r' }));
  expect(getStatesByDate(record)).toEqual({ '2026-05-30': 'done', '2026-06-01': 'rest' });
});

test('reports a stored mark that the file contradicts', async () => {
  const { notices } = await importInto(buildRecord({ createdAt: '2026-06-01', days: 'r' }));
  expect(notices).toContain('Left out: 1 day that you marked differently here.');
});

test('changes only the start date of a stored habit', async () => {
  const stored = buildRecord({ createdAt: '2026-06-01', scheduleType: 'weekdays', weekdays: [1] });
  expect((await importInto(stored)).record.habit).toEqual({
    ...stored.habit,
    createdAt: '2026-05-30',
  });
});

test('numbers a habit whose name belongs to a habit of the other kind', async () => {
  expect((await importInto(buildRecord({ kind: 'break' }))).names).toEqual(['Walk', 'Walk 2']);
});

test('finds a numbered habit again on a second import', async () => {
  const { data } = await importInto(buildRecord({ kind: 'break' }));
  expect((await importFile(WALK_FILE, { data })).data).toEqual(data);
});

test('finds a renamed habit again on a second import', async () => {
  const data = editFirstHabit((await importFile(WALK_FILE)).data, { name: 'Morning walk' });
  expect((await importFile(WALK_FILE, { data })).names).toEqual(['Morning walk']);
});

test('does not add done marks to an imported habit that became a break habit', async () => {
  const importedId = (await importFile(WALK_FILE)).record.habit.id;
  const { data } = await importInto(buildRecord({ id: importedId, kind: 'break' }));
  expect(data.records.map(({ marks }) => marks.codes)).toEqual(['', 'd.d']);
});

test('leaves an archived habit read-only', async () => {
  const stored = buildRecord({ archivedAt: '2026-06-05' });
  expect((await importInto(stored)).data.records).toEqual([stored]);
});

test('shortens a long name and numbers its repeat', async () => {
  const name = 'a'.repeat(45);
  const { names } = await importFile(buildTextFile(`Date,${name},${name}`, '2026-06-01,1,1'));
  expect(names).toEqual(['a'.repeat(40), `${'a'.repeat(38)} 2`]);
});

test('puts a name with a line break on one line', async () => {
  const { names } = await importFile(buildTextFile('Date,"Long\nwalk"', '2026-06-01,1'));
  expect(names).toEqual(['Long walk']);
});

test('gives a new habit a colour that is not in use', async () => {
  const { data } = await importInto(buildRecord({ name: 'Read', color: 'green' }));
  expect(data.records[1].habit.color).not.toBe('green');
});

test('applies only the selected habits', async () => {
  const { plan } = await importFile(buildTextFile('Date,Walk,Read', '2026-06-01,1,1'));
  const { records } = applyImport(EMPTY_USER_DATA, [plan.habits[1]]);
  expect(records.map(({ habit }) => habit.name)).toEqual(['Read']);
});
