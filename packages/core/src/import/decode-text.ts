import { createWrongFileError } from './import-errors';

/** Decodes UTF-8 and drops a byte-order mark. Any other encoding is refused. */
export function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw createWrongFileError(
      'This file isn’t UTF-8 text. If it came from a spreadsheet, save it as “CSV UTF-8”.',
    );
  }
}
