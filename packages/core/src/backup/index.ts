export {
  assertFileSize,
  FileError,
  formatJsonPath,
  MAX_FILE_BYTES,
  MAX_FILE_MEGABYTES,
} from './file-error';
export * from './parse-backup';
export * from './serialize-backup';
