import type { BackupLocation, RemoteFile, WrittenFile } from '@habit/core';
import type { BackupApi } from './backup-api';
import type { ProviderSession } from './provider-session';

/** The linked directory in GitHub or Google Drive. A `path` is a file name in that directory. */
export interface BackupTarget {
  /** Resolves with null when the file does not exist. */
  read: (path: string) => Promise<RemoteFile | null>;
  /** `read` without the download. */
  readVersion: (path: string) => Promise<string | null>;
  /**
   * Rejects with `version_conflict` unless the file's current version is `expectedVersion`, so by
   * default it only creates.
   */
  write: (path: string, content: string, expectedVersion?: string | null) => Promise<WrittenFile>;
}

export function createBackupTarget(
  api: BackupApi,
  session: ProviderSession,
  location: BackupLocation,
): BackupTarget {
  return {
    async read(fileName) {
      const { file } = await session.callWithAccessToken((accessToken) =>
        api.readFile(accessToken, { location, fileName }),
      );
      return file;
    },

    async readVersion(fileName) {
      const { version } = await session.callWithAccessToken((accessToken) =>
        api.readFileVersion(accessToken, { location, fileName }),
      );
      return version;
    },

    write(fileName, content, expectedVersion = null) {
      return session.callWithAccessToken((accessToken) =>
        api.writeFile(accessToken, { location, fileName, content, expectedVersion }),
      );
    },
  };
}
