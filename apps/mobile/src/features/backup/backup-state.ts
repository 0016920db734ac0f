import { backupLocationSchema, type RemoteFile } from '@habit/core';
import * as z from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStorage } from '../../services/device-services';
import { createDeviceValue } from '../../services/device-value';
import type { BackupFailure } from './backup-failure';

const storedStateSchema = z.object({
  location: backupLocationSchema.nullable().default(null),
  isAutomatic: z.boolean().default(true),
  /** A requested backup waits for a connection. */
  isQueued: z.boolean().default(false),
  /** The data differs from the last backup written or restored. */
  hasChanges: z.boolean().default(true),
  lastBackupAt: z.iso.datetime({ offset: true }).nullable().default(null),
  /** The remote version that this phone last wrote or restored, and so may replace unasked. */
  knownVersion: z.string().nullable().default(null),
  /** SHA-256 of the last upload. It identifies that file if the response never arrived. */
  uploadDigest: z.string().nullable().default(null),
});

export type BackupActivity = 'checking' | 'copying' | 'uploading' | 'downloading';

export interface BackupState extends z.infer<typeof storedStateSchema> {
  isOnline: boolean;
  activity: BackupActivity | null;
  failure: BackupFailure | null;
  /** A remote backup that blocks writing until the user decides what happens to it. */
  conflict: RemoteFile | null;
}

export type BackupStateStore = StoreApi<BackupState>;

/** Creates the state. The fields of `storedStateSchema` persist in `deviceStorage`. */
export function createBackupStateStore(deviceStorage: KeyValueStorage): BackupStateStore {
  const defaultState = storedStateSchema.parse({});
  const storedState = createDeviceValue(deviceStorage, 'backup', storedStateSchema, defaultState);
  const store = createStore<BackupState>(() => ({
    ...storedState.read(),
    isOnline: true,
    activity: null,
    failure: null,
    conflict: null,
  }));
  store.subscribe((state) => storedState.write(storedStateSchema.parse(state)));
  return store;
}

/** True when backups stay stopped until the user acts. */
export function isAttentionNeeded({ conflict, failure }: BackupState): boolean {
  return conflict !== null || (failure !== null && failure.remedy !== 'wait');
}
