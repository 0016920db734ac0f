export const MAX_FILE_MEGABYTES = 50;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;

/** A refusal to read a file. `title` and `detail` are written for the user. */
export class FileError extends Error {
  constructor(
    readonly title: string,
    readonly detail: string,
  ) {
    super(`${title}: ${detail}`);
    this.name = 'FileError';
  }
}

/** Throws a `FileError` when `byteCount` exceeds `MAX_FILE_BYTES`. Call it before reading a file. */
export function assertFileSize(byteCount: number): void {
  if (byteCount > MAX_FILE_BYTES) {
    throw new FileError('File too large', `Files can be up to ${MAX_FILE_MEGABYTES} MB.`);
  }
}

export function createUnreadableBackupError(detail: string): FileError {
  return new FileError('Backup file unreadable', detail);
}

/** Returns "habits › 2 › createdAt" for the path of a value in a JSON file. Indexes count from 1. */
export function formatJsonPath(path: readonly PropertyKey[]): string {
  return path.map((key) => (typeof key === 'number' ? key + 1 : String(key))).join(' › ');
}
