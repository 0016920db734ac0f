import type { DayNumber, DayRange } from '@habit/core';
import * as z from 'zod';
import type { KeyValueStorage } from '../../services/device-services';
import { createDeviceValue } from '../../services/device-value';

/** The fewest days between two visits that make an absence. */
const MIN_ABSENCE_DAYS = 4;

const visitStateSchema = z.object({
  lastVisitDay: z.int().nullable(),
  absence: z.object({ startDay: z.int(), endDay: z.int() }).nullable(),
});

export interface AbsenceTracker {
  recordVisit(today: DayNumber): void;
  /**
   * Returns the days of the latest absence, until `clearAbsence` is called. They include the day of
   * the last visit, which can have been too early in the day to mark it.
   */
  getAbsence(): DayRange | null;
  clearAbsence(): void;
}

export function createAbsenceTracker(storage: KeyValueStorage): AbsenceTracker {
  const visitState = createDeviceValue(storage, 'visits', visitStateSchema, {
    lastVisitDay: null,
    absence: null,
  });
  return {
    recordVisit(today) {
      const { lastVisitDay, absence } = visitState.read();
      if (lastVisitDay === today) return;
      const isAbsence = lastVisitDay !== null && today - lastVisitDay >= MIN_ABSENCE_DAYS;
      visitState.write({
        lastVisitDay: today,
        absence: isAbsence ? { startDay: lastVisitDay, endDay: today - 1 } : absence,
      });
    },
    getAbsence: () => visitState.read().absence,
    clearAbsence: () => visitState.write({ ...visitState.read(), absence: null }),
  };
}
