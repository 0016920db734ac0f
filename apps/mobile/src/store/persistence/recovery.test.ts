import { toDayNumber } from '@habit/core';
import { expect, test } from 'vitest';
import { buildRecord, buildUserData } from '../../../../../test/support/builders';
import { openTestStore } from '../../../../../test/support/store-harness';

const data = buildUserData([buildRecord({ days: 'dd' })]);
const storedKeys = openTestStore(data).dataStorage.getAllKeys();
const markToday = { habitId: 'walk', day: toDayNumber('2026-06-10'), state: 'done' };

test.each(storedKeys)('storage that has lost the key %s is unreadable', (key) => {
  const { dataStorage, relaunch } = openTestStore(data);

  dataStorage.remove(key);

  expect(relaunch().getState().loadFailure).toBe('unreadable');
});

test.each(storedKeys)('storage with a damaged value at %s is unreadable', (key) => {
  const { dataStorage, relaunch } = openTestStore(data);

  dataStorage.set(key, '{"damaged');

  expect(relaunch().getState().loadFailure).toBe('unreadable');
});

test('storage that was discarded whole does not look like a fresh install', () => {
  const { store, dataStorage, relaunch } = openTestStore(data);
  store.setMarks([markToday]);

  dataStorage.values.clear();

  expect(relaunch().getState().loadFailure).toBe('unreadable');
});

test('the last good copy holds the data as it was last saved', () => {
  const { store, dataStorage, relaunch } = openTestStore(data);
  store.setMarks([markToday]);
  store.updateSettings({ weekStart: 0 });
  store.saveLastGoodCopy();

  dataStorage.values.clear();

  expect(relaunch().readLastGoodCopy().data).toEqual(store.getState().data);
});

test('an ordinary change cannot overwrite unreadable storage', () => {
  const { dataStorage, relaunch } = openTestStore(data);
  dataStorage.set('pointer', 'damaged');

  expect(relaunch().updateSettings({ weekStart: 0 })).toBe(false);
});

test('a restore makes storage with a damaged journal readable again', () => {
  const { dataStorage, relaunch } = openTestStore(data);
  dataStorage.set('journal', 'damaged');

  relaunch().replaceData(data, 'restore');

  expect(relaunch().getState()).toMatchObject({ loadFailure: null, data });
});

test('a restore preserves the unreadable values', () => {
  const { dataStorage, relaunch } = openTestStore(data);
  dataStorage.set('g1/habitIds', 'damaged-value');

  relaunch().replaceData(data, 'restore');

  expect(relaunch().exportRawData()).toContain('damaged-value');
});

test('storage from a newer release is told apart from damage', () => {
  const { dataStorage, relaunch } = openTestStore(data);

  dataStorage.set('g1/version', '99');

  expect(relaunch().getState().loadFailure).toBe('newerFormat');
});

test('a restore cannot overwrite storage from a newer release', () => {
  const { dataStorage, relaunch } = openTestStore(data);
  dataStorage.set('g1/version', '99');

  expect(relaunch().replaceData(data, 'restore')).toBe(false);
});
