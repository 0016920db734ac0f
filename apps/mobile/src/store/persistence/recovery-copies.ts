import type { UserData } from '@habit/core';
import * as z from 'zod';
import type { KeyValueStorage } from '../../services/device-services';
import { decodeEntries } from './decode-entries';
import { encodeEntries } from './encode-entries';

const LAST_GOOD_COPY_KEY = 'lastGoodCopy';

const lastGoodCopySchema = z.object({
  savedAt: z.number(),
  entries: z.array(z.tuple([z.string(), z.string()])),
});

export interface LastGoodCopy {
  savedAt: number;
  data: UserData;
}

export function hasLastGoodCopy(recoveryStorage: KeyValueStorage): boolean {
  return recoveryStorage.getAllKeys().includes(LAST_GOOD_COPY_KEY);
}

export function writeLastGoodCopy(recoveryStorage: KeyValueStorage, copy: LastGoodCopy): void {
  const value = { savedAt: copy.savedAt, entries: encodeEntries(copy.data) };
  recoveryStorage.set(LAST_GOOD_COPY_KEY, JSON.stringify(value));
}

/** Returns null when the copy is absent or is itself unreadable. */
export function readLastGoodCopy(recoveryStorage: KeyValueStorage): LastGoodCopy | null {
  try {
    const text = recoveryStorage.getString(LAST_GOOD_COPY_KEY) ?? '';
    const { savedAt, entries } = lastGoodCopySchema.parse(JSON.parse(text));
    return { savedAt, data: decodeEntries(new Map(entries)) };
  } catch {
    return null;
  }
}

/** Returns every key of `storage` with its unparsed value. */
export function readRawData(storage: KeyValueStorage): Record<string, string | undefined> {
  return Object.fromEntries(storage.getAllKeys().map((key) => [key, storage.getString(key)]));
}

/** Copies unreadable `dataStorage` into `recoveryStorage`, before a recovery overwrites it. */
export function preserveRawData(
  dataStorage: KeyValueStorage,
  recoveryStorage: KeyValueStorage,
  timestamp: number,
): void {
  const rawData = JSON.stringify(readRawData(dataStorage));
  recoveryStorage.set(`unreadable/${timestamp}/${recoveryStorage.getAllKeys().length}`, rawData);
}
