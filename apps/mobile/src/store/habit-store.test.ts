import {
  createHabitDraft,
  EMPTY_USER_DATA,
  getHabitStatistics,
  getMark,
  toDayNumber,
} from '@habit/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { BASE_DAY, userDataArbitrary } from '../../../../test/support/arbitraries';
import { buildContext, buildRecord, buildUserData } from '../../../../test/support/builders';
import { openTestStore } from '../../../../test/support/store-harness';

const today = toDayNumber('2026-06-10');
const markToday = { habitId: 'walk', day: today, state: 'done' };
const buildData = (...names) =>
  buildUserData(names.map((name) => buildRecord({ name, days: 'dd' })));
const listNames = (store) => store.getState().data.records.map(({ habit }) => habit.name);

test('a habit added on a fresh install is there after a relaunch', () => {
  const { store, relaunch } = openTestStore(null);

  store.addHabit({ ...createHabitDraft(EMPTY_USER_DATA, today), name: ' Walk ' });

  expect(listNames(relaunch())).toEqual(['Walk']);
});

test('any stored data loads unchanged', () => {
  fc.assert(
    fc.property(userDataArbitrary, (data) => {
      expect(openTestStore(data).store.getState().data).toEqual(data);
    }),
  );
});

test('after any sequence of marks, a relaunch loads what was in memory', () => {
  const changeArbitrary = fc.record({
    habitId: fc.constantFrom('walk', 'read'),
    day: fc.integer({ min: BASE_DAY + 43, max: BASE_DAY + 50 }),
    state: fc.constantFrom('done', 'rest', 'clear'),
    source: fc.constantFrom('tap', 'assistant'),
  });
  const records = ['Walk', 'Read'].map((name) => buildRecord({ name, createdAt: '2025-11-15' }));

  fc.assert(
    fc.property(fc.array(fc.array(changeArbitrary), { minLength: 1 }), (batches) => {
      const { store, relaunch, clock } = openTestStore(buildUserData(records));

      batches.forEach((changes, index) => {
        clock.today = `2026-06-${10 + index}`;
        store.setMarks(changes);
      });

      expect(relaunch().getState().data).toEqual(store.getState().data);
    }),
    { numRuns: 300 },
  );
});

test('a mark is in storage before subscribers see it', () => {
  const { store, relaunch } = openTestStore(buildData('Walk'));
  let storedMark = null;
  store.state.subscribe(() => {
    storedMark = getMark(relaunch().getState().data.records[0].marks, today);
  });

  store.setMarks([markToday]);

  expect(storedMark).toMatchObject({ state: 'done', source: 'tap' });
});

test('a tap on ten years of history rewrites one key of under 6 KB', () => {
  const walk = buildRecord({ createdAt: '2016-06-10', days: 'd'.repeat(3650) });
  const { store, dataStorage } = openTestStore(buildUserData([walk]));

  store.setMarks([{ habitId: 'walk', day: toDayNumber('2020-05-05'), state: 'rest' }]);

  expect(dataStorage.writtenKeys).toEqual(['g1/habit/walk/2020']);
  expect(dataStorage.getString('g1/habit/walk/2020').length).toBeLessThan(6000);
});

test('a mark keeps the identity of the other habits’ records', () => {
  const { store } = openTestStore(buildData('Walk', 'Read'));
  const readRecord = store.getState().data.records[1];

  store.setMarks([markToday]);

  expect(store.getState().data.records[1]).toBe(readRecord);
});

test.each([
  ['future', { day: today + 1 }],
  ['beforeStart', { day: toDayNumber('2026-05-31') }],
  ['wrongKind', { state: 'slip' }],
  ['archived', { habitId: 'swim' }],
])('refuses a mark for the violation %s', (violation, fields) => {
  const swim = buildRecord({ name: 'Swim', archivedAt: '2026-06-05' });
  const { store } = openTestStore(buildUserData([buildRecord(), swim]));

  expect(() => store.setMarks([{ ...markToday, ...fields }])).toThrow(violation);
});

test('a habit restored after months resumes its run', () => {
  const { store, clock } = openTestStore(buildData('Walk'), '2026-06-03');
  store.archiveHabit('walk');
  clock.today = '2026-10-01';
  store.refreshToday();

  store.unarchiveHabit('walk');

  const [record] = store.getState().data.records;
  expect(getHabitStatistics(record, buildContext('2026-10-01')).currentStreak).toBe(2);
});

test('refuses to restore an archived habit into a name clash', () => {
  const archived = buildRecord({ id: 'old', name: 'Walk', archivedAt: '2026-06-05' });
  const { store } = openTestStore(buildUserData([archived, buildRecord({ name: 'walk' })]));

  expect(() => store.unarchiveHabit('old')).toThrow('belongs to an active habit');
});

test('deleting a habit removes its keys', () => {
  const { store, dataStorage } = openTestStore(buildData('Walk', 'Read'));

  store.deleteHabit('walk');

  expect(dataStorage.getAllKeys().filter((key) => key.includes('walk'))).toEqual([]);
});

test('a new order survives a relaunch', () => {
  const { store, relaunch } = openTestStore(buildData('Walk', 'Read', 'Swim'));

  store.reorderHabits(['swim', 'walk']);

  expect(listNames(relaunch())).toEqual(['Swim', 'Walk', 'Read']);
});

test('a second reflection for a date replaces the first', () => {
  const { store } = openTestStore(buildData('Walk'));
  const input = { habitId: 'walk', date: '2026-06-03', tags: [], note: '', dismissed: true };
  store.saveReflections([input]);

  store.saveReflections([{ ...input, tags: ['energy'], dismissed: false }]);

  expect(store.getState().data.records[0].reflections).toMatchObject([{ tags: ['energy'] }]);
});

test('a restore can be undone after a relaunch', () => {
  const { store, relaunch } = openTestStore(buildData('Walk'));
  store.replaceData(buildData('Read'), 'restore');

  relaunch().undoReplacement();

  expect(relaunch().getState().data).toEqual(buildData('Walk'));
});

test('a second undo brings back the changes made since the restore', () => {
  const { store } = openTestStore(buildData('Read'));
  store.replaceData(buildData('Walk'), 'restore');
  store.setMarks([markToday]);
  const changedData = store.getState().data;

  store.undoReplacement();
  store.undoReplacement();

  expect(store.getState().data).toEqual(changedData);
});

test('a restore keeps this phone’s backup link', () => {
  const { store } = openTestStore(buildUserData([], { backupTarget: 'github' }));

  store.replaceData(buildUserData([], { backupTarget: 'drive', weekStart: 0 }), 'restore');

  expect(store.getState().data.settings).toMatchObject({ backupTarget: 'github', weekStart: 0 });
});

test('storage holds no more than the current data and the undo copy', () => {
  const { store, dataStorage } = openTestStore(buildData('Walk'));

  for (const name of ['Read', 'Swim', 'Yoga']) store.replaceData(buildData(name), 'restore');

  expect(dataStorage.getAllKeys().filter((key) => key.endsWith('/settings'))).toHaveLength(2);
});
