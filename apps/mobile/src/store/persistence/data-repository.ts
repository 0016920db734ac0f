import { EMPTY_USER_DATA, type UserData } from '@habit/core';
import type { Clock, KeyValueStorage } from '../../services/device-services';
import { decodeEntries } from './decode-entries';
import {
  initializeStorage,
  readGeneration,
  readPointer,
  switchPointer,
  updateGeneration,
  writeGeneration,
  type Pointer,
  type UndoCopy,
} from './generations';
import { JOURNAL_KEY } from './journal';
import { getFormatVersion, NewerFormatError, STORAGE_FORMAT_VERSION } from './migrations';
import { hasLastGoodCopy, preserveRawData } from './recovery-copies';

export type LoadFailure = 'unreadable' | 'newerFormat';

export interface RepositoryState {
  /** Empty while `loadFailure` is set. */
  data: UserData;
  undoCopy: UndoCopy | null;
  loadFailure: LoadFailure | null;
}

export interface RepositoryServices {
  dataStorage: KeyValueStorage;
  recoveryStorage: KeyValueStorage;
  clock: Clock;
}

/** Keeps the user's data in storage. Each write commits whole, or throws and changes nothing. */
export class DataRepository {
  private data = EMPTY_USER_DATA;
  private loadFailure: LoadFailure | null = null;
  /** Null on a fresh install, and while storage is unreadable. */
  private pointer: Pointer | null = null;
  private isFormatCurrent = true;

  constructor(private readonly services: RepositoryServices) {
    const { dataStorage, recoveryStorage } = services;
    try {
      // MMKV can discard a damaged file whole, which only the last good copy then reveals.
      if (dataStorage.getAllKeys().length === 0 && !hasLastGoodCopy(recoveryStorage)) return;
      const pointer = readPointer(dataStorage);
      const entries = readGeneration(dataStorage, pointer.generation);
      this.data = decodeEntries(entries);
      this.pointer = pointer;
      this.isFormatCurrent = getFormatVersion(entries) === STORAGE_FORMAT_VERSION;
    } catch (error) {
      this.loadFailure = error instanceof NewerFormatError ? 'newerFormat' : 'unreadable';
    }
  }

  getState(): RepositoryState {
    const { data, loadFailure } = this;
    return { data, loadFailure, undoCopy: this.pointer?.undoCopy ?? null };
  }

  /** Writes only the keys in which `data` differs from the current data. */
  save(data: UserData): void {
    const { dataStorage } = this.services;
    if (this.loadFailure !== null) throw new Error(`cannot save: storage is ${this.loadFailure}`);
    if (this.pointer === null) this.pointer = initializeStorage(dataStorage, data);
    else if (!this.isFormatCurrent) this.writeAndSwitch(data, this.pointer.undoCopy);
    else updateGeneration(dataStorage, this.pointer.generation, this.data, data);
    this.data = data;
  }

  /** Makes `data` current, and keeps the data that it replaces as the undo copy. */
  replace(data: UserData, reason: UndoCopy['reason']): void {
    const { dataStorage, recoveryStorage, clock } = this.services;
    if (this.loadFailure === 'newerFormat')
      throw new Error('cannot replace data of a newer format');
    if (this.loadFailure === 'unreadable') {
      preserveRawData(dataStorage, recoveryStorage, clock.getTimestamp());
      dataStorage.remove(JOURNAL_KEY);
      this.writeAndSwitch(data, null);
      this.loadFailure = null;
      return;
    }
    this.pointer ??= initializeStorage(dataStorage, this.data);
    const { generation } = this.pointer;
    this.writeAndSwitch(data, { generation, reason, replacedAt: clock.getTimestamp() });
  }

  readUndoData(): UserData {
    const undoCopy = this.pointer?.undoCopy;
    if (!undoCopy) throw new Error('pointer.undoCopy is null');
    return decodeEntries(readGeneration(this.services.dataStorage, undoCopy.generation));
  }

  discardUndoCopy(): void {
    if (this.pointer === null) return;
    this.pointer = switchPointer(this.services.dataStorage, { ...this.pointer, undoCopy: null });
  }

  private writeAndSwitch(data: UserData, undoCopy: UndoCopy | null): void {
    const { dataStorage } = this.services;
    const generation = writeGeneration(dataStorage, data);
    this.pointer = switchPointer(dataStorage, { generation, undoCopy });
    this.isFormatCurrent = true;
    this.data = data;
  }
}
