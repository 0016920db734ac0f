import type { DayNumber } from '@habit/core';
import { useServices } from '../../services';
import { selectCalendarContext, useHabitStore, type HabitStore } from '../../store';
import { createAbsenceTracker, type AbsenceTracker } from './absence-tracker';
import { getFirstStep, type PromptStep } from './prompt-steps';

/** Grants one run of the prompt sheet per app open: a launch, or the first foreground of a day. */
class PromptScheduler {
  private lastOpenDay: DayNumber | null = null;
  private isSheetDue = false;

  constructor(
    private readonly store: HabitStore,
    readonly absenceTracker: AbsenceTracker,
  ) {}

  getFirstStep(): PromptStep | null {
    const state = this.store.getState();
    return getFirstStep(state.data, selectCalendarContext(state), this.absenceTracker.getAbsence());
  }

  recordVisit(): void {
    this.store.refreshToday();
    this.absenceTracker.recordVisit(this.store.getState().today);
  }

  /** Decides here, so that a miss created later by a tap, an edit or an import opens no sheet. */
  recordForeground(): void {
    this.recordVisit();
    const { today } = this.store.getState();
    if (today === this.lastOpenDay) return;
    this.lastOpenDay = today;
    const firstStep = this.getFirstStep();
    this.isSheetDue = firstStep !== null;
    // Otherwise a later import or edit could create a miss in it, and offer a break weeks late.
    if (firstStep?.type !== 'breakOffer') this.absenceTracker.clearAbsence();
  }

  /** Returns true at most once per app open, and only while a step remains. */
  claimSheet(): boolean {
    const wasSheetDue = this.isSheetDue;
    this.isSheetDue = false;
    return wasSheetDue && this.getFirstStep() !== null;
  }
}

// A store lasts for one launch, whereas the Board can mount more than once.
const schedulersByStore = new WeakMap<HabitStore, PromptScheduler>();

export function usePromptScheduler(): PromptScheduler {
  const store = useHabitStore();
  const { deviceStorage } = useServices();
  const scheduler =
    schedulersByStore.get(store) ?? new PromptScheduler(store, createAbsenceTracker(deviceStorage));
  schedulersByStore.set(store, scheduler);
  return scheduler;
}
