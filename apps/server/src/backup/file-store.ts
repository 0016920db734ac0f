import type { RemoteFile, WrittenFile } from '@habit/core';

/** One directory at a provider, as one user. Every method can reject with a `BackupError`. */
export interface FileStore {
  /** Resolves with null when the file does not exist. */
  readVersion: (fileName: string) => Promise<string | null>;
  /** Resolves with null when the file does not exist. */
  read: (fileName: string) => Promise<RemoteFile | null>;
  /** Rejects with `version_conflict` unless the file's current version is `expectedVersion`. */
  write: (
    fileName: string,
    content: string,
    expectedVersion: string | null,
  ) => Promise<WrittenFile>;
}
