import { MILLISECONDS_PER_MINUTE } from '@habit/core';
import { useEffect, useState, type ReactNode } from 'react';
import { useServices } from '../services';
import { useToast } from '../ui';
import { HabitStore, type SaveFailure } from './habit-store';
import { HabitStoreContext } from './store-hooks';

const SAVE_FAILURE_MESSAGES: Record<SaveFailure, string> = {
  change: 'That change wasn’t saved. Free up some space on your phone, then try again.',
  lastGoodCopy: 'Your data is saved, but its second copy isn’t. Free up some space on your phone.',
};

/** Loads the store before the first render, and keeps its `today` current. */
export function StoreProvider({ children }: { children: ReactNode }) {
  const services = useServices();
  const { showToast } = useToast();
  const [store] = useState(
    () =>
      new HabitStore(services, (failure) =>
        showToast({ message: SAVE_FAILURE_MESSAGES[failure], tone: 'error' }),
      ),
  );

  // Every zone's day boundary falls on a whole minute, also across clock and zone changes.
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function refreshEachMinute() {
      store.refreshToday();
      const elapsedMs = services.clock.getTimestamp() % MILLISECONDS_PER_MINUTE;
      timer = setTimeout(refreshEachMinute, MILLISECONDS_PER_MINUTE - elapsedMs);
    }
    refreshEachMinute();
    return () => clearTimeout(timer);
  }, [services, store]);

  useEffect(
    () =>
      services.lifecycle.subscribe((isForeground) => {
        if (isForeground) store.refreshToday();
        else store.saveLastGoodCopy();
      }),
    [services, store],
  );

  return <HabitStoreContext value={store}>{children}</HabitStoreContext>;
}
