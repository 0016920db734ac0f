import {
  getToday,
  settingsSchema,
  type DayNumber,
  type HabitDraft,
  type PatternReport,
  type Settings,
  type UserData,
} from '@habit/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createId } from '../services/create-id';
import type { Cryptography } from '../services/device-services';
import * as habitChanges from './habit-changes';
import { setMarks, type MarkChange } from './mark-changes';
import {
  DataRepository,
  type RepositoryServices,
  type RepositoryState,
} from './persistence/data-repository';
import type { UndoCopy } from './persistence/generations';
import {
  hasLastGoodCopy,
  readLastGoodCopy,
  readRawData,
  writeLastGoodCopy,
  type LastGoodCopy,
} from './persistence/recovery-copies';
import * as reflectionChanges from './reflection-changes';
import { updateRecord } from './update-record';

export interface HabitStoreState extends RepositoryState {
  today: DayNumber;
}

export type SaveFailure = 'change' | 'lastGoodCopy';

export interface HabitStoreServices extends RepositoryServices {
  cryptography: Cryptography;
}

/**
 * The only code that changes user data. A change is written to storage before subscribers see it.
 * When the write fails, the action changes nothing, calls `onSaveFailure` and returns false (or
 * null). An argument that breaks a product rule throws, so callers validate first.
 */
export class HabitStore {
  readonly state: StoreApi<HabitStoreState>;
  private readonly repository: DataRepository;
  private isLastGoodCopyStale = false;

  constructor(
    private readonly services: HabitStoreServices,
    private readonly onSaveFailure: (failure: SaveFailure) => void,
  ) {
    this.repository = new DataRepository(services);
    this.state = createStore(() => this.readState());
  }

  getState(): HabitStoreState {
    return this.state.getState();
  }

  refreshToday(): void {
    const state = this.readState();
    if (state.today !== this.getState().today) this.state.setState(state);
  }

  /** Returns the new habit's id. */
  addHabit(draft: HabitDraft): string | null {
    const id = createId(this.services.cryptography);
    return this.save((data, today) => habitChanges.addHabit(data, id, draft, today)) ? id : null;
  }

  updateHabit(habitId: string, draft: HabitDraft): boolean {
    return this.save((data, today) => habitChanges.updateHabit(data, habitId, draft, today));
  }

  archiveHabit(habitId: string): boolean {
    return this.save((data, today) => habitChanges.archiveHabit(data, habitId, today));
  }

  /** @param newName - Required when an active habit has taken the archived habit's name. */
  unarchiveHabit(habitId: string, newName?: string): boolean {
    return this.save((data, today) => habitChanges.unarchiveHabit(data, habitId, today, newName));
  }

  deleteHabit(habitId: string): boolean {
    return this.save((data) => habitChanges.deleteHabit(data, habitId));
  }

  reorderHabits(habitIds: readonly string[]): boolean {
    return this.save((data) => habitChanges.reorderHabits(data, habitIds));
  }

  /** Applies all of `changes`, or none. */
  setMarks(changes: readonly MarkChange[]): boolean {
    const timestamp = this.services.clock.getTimestamp();
    return this.save((data, today) => setMarks(data, changes, today, timestamp));
  }

  /** Saves all of `inputs`, or none. An input replaces the habit's reflection of the same date. */
  saveReflections(inputs: readonly reflectionChanges.ReflectionInput[]): boolean {
    const { clock, cryptography } = this.services;
    const createdAt = new Date(clock.getTimestamp()).toISOString();
    const reflections = inputs.map((input) => ({
      id: createId(cryptography),
      ...input,
      createdAt,
    }));
    return this.save((data) => reflections.reduce(reflectionChanges.saveReflection, data));
  }

  deleteReflection(habitId: string, reflectionId: string): boolean {
    return this.save((data) => reflectionChanges.deleteReflection(data, habitId, reflectionId));
  }

  savePatternReport(patternReport: PatternReport): boolean {
    return this.save((data) =>
      updateRecord(data, patternReport.habitId, () => ({ patternReport })),
    );
  }

  updateSettings(fields: Partial<Settings>): boolean {
    return this.save((data) => ({
      ...data,
      settings: settingsSchema.parse({ ...data.settings, ...fields }),
    }));
  }

  /** Replaces all data but this phone's backup link. It also ends a `loadFailure`. */
  replaceData(data: UserData, reason: 'restore' | 'import'): boolean {
    return this.write(() => this.replaceKeepingLink(data, reason));
  }

  /** Swaps the current data with the undo copy, so a second call reverses the first. */
  undoReplacement(): boolean {
    return this.write(() => this.replaceKeepingLink(this.repository.readUndoData(), 'undo'));
  }

  /** Returns what `undoReplacement` would bring back, or null if there is no readable copy. */
  readUndoData(): UserData | null {
    try {
      return this.repository.readUndoData();
    } catch {
      return null;
    }
  }

  discardUndoCopy(): boolean {
    return this.write(() => this.repository.discardUndoCopy());
  }

  /** Rewrites the whole second copy if the data has changed, so call it away from a tap. */
  saveLastGoodCopy(): void {
    if (!this.isLastGoodCopyStale) return;
    const { recoveryStorage, clock } = this.services;
    try {
      const copy = { savedAt: clock.getTimestamp(), data: this.getState().data };
      writeLastGoodCopy(recoveryStorage, copy);
      this.isLastGoodCopyStale = false;
    } catch {
      this.onSaveFailure('lastGoodCopy');
    }
  }

  readLastGoodCopy(): LastGoodCopy | null {
    return readLastGoodCopy(this.services.recoveryStorage);
  }

  /** Returns both storage files as JSON, without interpreting their values. */
  exportRawData(): string {
    const { dataStorage, recoveryStorage } = this.services;
    return JSON.stringify({
      data: readRawData(dataStorage),
      recovery: readRawData(recoveryStorage),
    });
  }

  private readState(): HabitStoreState {
    const { clock } = this.services;
    const state = this.repository.getState();
    const { dayStartHour } = state.data.settings;
    return { ...state, today: getToday(clock.getTimestamp(), clock.getTimeZone(), dayStartHour) };
  }

  private replaceKeepingLink(data: UserData, reason: UndoCopy['reason']): void {
    const { backupTarget, backupPath, lastBackupAt } = this.getState().data.settings;
    const settings = { ...data.settings, backupTarget, backupPath, lastBackupAt };
    this.repository.replace({ ...data, settings }, reason);
  }

  private save(applyChange: (data: UserData, today: DayNumber) => UserData): boolean {
    const { data, today } = this.getState();
    const nextData = applyChange(data, today);
    return nextData === data || this.write(() => this.repository.save(nextData));
  }

  private write(writeToRepository: () => void): boolean {
    try {
      writeToRepository();
    } catch {
      this.onSaveFailure('change');
      return false;
    }
    this.state.setState(this.readState());
    this.isLastGoodCopyStale = true;
    if (!hasLastGoodCopy(this.services.recoveryStorage)) this.saveLastGoodCopy();
    return true;
  }
}
