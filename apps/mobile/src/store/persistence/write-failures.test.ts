import { createHabitDraft, EMPTY_USER_DATA, toDayNumber } from '@habit/core';
import { describe, expect, test } from 'vitest';
import { buildRecord, buildUserData } from '../../../../../test/support/builders';
import { openTestStore } from '../../../../../test/support/store-harness';

const today = toDayNumber('2026-06-10');
const buildData = (...names) =>
  buildUserData(names.map((name) => buildRecord({ name, createdAt: '2025-12-30', days: 'ddrd' })));
const restMarks = ['walk', 'read'].map((habitId) => ({ habitId, day: today, state: 'rest' }));

/** Returns a store with data and an undo copy. */
function openUsedStore() {
  const harness = openTestStore(buildData('Earlier'));
  harness.store.replaceData(buildData('Walk', 'Read'), 'restore');
  return harness;
}

const SCENARIOS = {
  'a restore': (store) => store.replaceData(buildData('Swim', 'Walk'), 'restore'),
  'an undo': (store) => store.undoReplacement(),
  'a delete': (store) => store.deleteHabit('walk'),
  'a reorder': (store) => store.reorderHabits(['read', 'walk']),
  'marks on two habits': (store) => store.setMarks(restMarks),
};

describe.each(Object.entries(SCENARIOS))(
  'with storage failing at each write of %s',
  (_name, runAction) => {
    const reference = openUsedStore();
    const oldData = reference.store.getState().data;
    reference.dataStorage.writtenKeys.length = 0;
    runAction(reference.store);
    const newData = reference.store.getState().data;

    function listInterruptedRuns() {
      return reference.dataStorage.writtenKeys.map((_key, successfulWriteCount) => {
        const harness = openUsedStore();
        harness.dataStorage.remainingWriteCount = successfulWriteCount;
        return { ...harness, isSaved: runAction(harness.store) };
      });
    }

    test('the next launch has the whole new data if it was saved, and otherwise the whole old data', () => {
      for (const { relaunch, isSaved } of listInterruptedRuns()) {
        expect(relaunch().getState().data).toEqual(isSaved ? newData : oldData);
      }
    });

    test('a change that was not saved is reported', () => {
      for (const { saveFailures, isSaved } of listInterruptedRuns()) {
        expect(saveFailures).toEqual(isSaved ? [] : ['change']);
      }
    });

    test('a later change is stored whole once storage works again', () => {
      for (const { store, relaunch, dataStorage } of listInterruptedRuns()) {
        dataStorage.remainingWriteCount = Infinity;

        store.setMarks([
          { habitId: store.getState().data.records[0].habit.id, day: today, state: 'done' },
        ]);

        expect(relaunch().getState().data).toEqual(store.getState().data);
      }
    });
  },
);

test.each([0, 1, 2, 3, 4, 5, 6, 7])(
  'a first save cut off after %i writes leaves readable storage',
  (writeCount) => {
    const { store, relaunch, dataStorage } = openTestStore(null);
    dataStorage.remainingWriteCount = writeCount;

    store.addHabit({ ...createHabitDraft(EMPTY_USER_DATA, today), name: 'Walk' });

    expect(relaunch().getState()).toMatchObject({ loadFailure: null, data: store.getState().data });
  },
);
