import type { UserData } from '@habit/core';
import { HabitStore, type SaveFailure } from '../../apps/mobile/src/store/habit-store';
import { DataRepository } from '../../apps/mobile/src/store/persistence/data-repository';
import { createMemoryStorage } from '../../dev/stand-ins/memory-storage';
import { nodeCryptography } from './node-cryptography';

/** Opens a store on in-memory storage that holds `data`. The clock says noon UTC on `today`. */
export function openTestStore(data: UserData | null, today = '2026-06-10') {
  const clock = {
    today,
    getTimestamp: () => Date.parse(`${clock.today}T12:00:00Z`),
    getTimeZone: () => 'UTC',
    uses24HourClock: () => true,
  };
  const services = {
    dataStorage: createMemoryStorage(),
    recoveryStorage: createMemoryStorage(),
    clock,
    cryptography: nodeCryptography,
  };
  if (data !== null) new DataRepository(services).save(data);
  services.dataStorage.writtenKeys.length = 0;
  const saveFailures: SaveFailure[] = [];
  /** Opens the same storage again, as the next launch does. */
  const relaunch = () => new HabitStore(services, (failure) => saveFailures.push(failure));
  return { ...services, store: relaunch(), relaunch, saveFailures };
}
