import {
  findRecord,
  type CalendarContext,
  type DayNumber,
  type HabitRecord,
  type Settings,
} from '@habit/core';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { createRequiredContext } from '../services';
import type { HabitStore, HabitStoreState } from './habit-store';

export const [HabitStoreContext, useHabitStore] =
  createRequiredContext<HabitStore>('HabitStoreContext');

/** Re-renders when the result of `selector` changes. Arrays and objects are compared shallowly. */
export function useStoreState<Selection>(
  selector: (state: HabitStoreState) => Selection,
): Selection {
  return useStore(useHabitStore().state, useShallow(selector));
}

export function selectCalendarContext({ today, data }: HabitStoreState): CalendarContext {
  return { today, weekStart: data.settings.weekStart };
}

export function useCalendarContext(): CalendarContext {
  return useStoreState(selectCalendarContext);
}

export function useToday(): DayNumber {
  return useStoreState((state) => state.today);
}

export function useSettings(): Settings {
  return useStoreState((state) => state.data.settings);
}

export function useRecord(habitId: string): HabitRecord | undefined {
  return useStoreState((state) => findRecord(state.data, habitId));
}
