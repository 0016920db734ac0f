import { FileError } from '../backup';

const MAX_QUOTED_LENGTH = 40;

/** Quotes a value from the file for a message to the user. */
export function quoteText(text: string): string {
  const isLong = text.length > MAX_QUOTED_LENGTH;
  return `“${isLong ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text}”`;
}

/** The file is in a known format, and `detail` names what is wrong with it. */
export function createUnreadableFileError(detail: string): FileError {
  return new FileError('We couldn’t read this file', detail);
}

/** The file is not one that can be imported, and `detail` says which file to choose. */
export function createWrongFileError(detail: string): FileError {
  return new FileError('We need a different file', detail);
}

/** The file has nothing in it to add, and `detail` says what is missing. */
export function createEmptyFileError(detail: string): FileError {
  return new FileError('Nothing to import', detail);
}
