import { expect, test } from 'vitest';
import { createMemoryStorage } from '../../../../../dev/stand-ins/memory-storage';
import { createAbsenceTracker } from './absence-tracker';

function recordVisits(days, storage = createMemoryStorage()) {
  const tracker = createAbsenceTracker(storage);
  days.forEach((day) => tracker.recordVisit(day));
  return tracker;
}

test('a first visit is no absence', () => {
  expect(recordVisits([100]).getAbsence()).toBeNull();
});

test('visits three days apart are no absence', () => {
  expect(recordVisits([100, 103]).getAbsence()).toBeNull();
});

test('visits four days apart make an absence from the first to the day before the second', () => {
  expect(recordVisits([100, 104]).getAbsence()).toEqual({ startDay: 100, endDay: 103 });
});

test('an absence outlasts later visits', () => {
  expect(recordVisits([100, 104, 105]).getAbsence()).toEqual({ startDay: 100, endDay: 103 });
});

test('a cleared absence does not return', () => {
  const tracker = recordVisits([100, 104]);

  tracker.clearAbsence();
  tracker.recordVisit(104);

  expect(tracker.getAbsence()).toBeNull();
});

test('a storage failure loses the visit without throwing', () => {
  const storage = createMemoryStorage();
  storage.remainingWriteCount = 0;

  expect(recordVisits([100, 104], storage).getAbsence()).toBeNull();
});
