import { SIGN_IN_CODE_LENGTH } from '@habit/core';

const WHOLE_CODE_PATTERN = new RegExp(`\\d{${SIGN_IN_CODE_LENGTH}}(?!\\d)`);
/** Number pads in Arabic and Persian locales type these. Each block starts at a multiple of 16. */
const ARABIC_DIGIT_PATTERN = /[\u0660-\u0669\u06f0-\u06f9]/g;

/**
 * Returns the digits that the code field holds after its text changes from `previousCode` to
 * `text`. A pasted or autofilled code replaces the digits typed before it.
 */
export function readCodeText(text: string, previousCode: string): string {
  const latinText = text.replace(ARABIC_DIGIT_PATTERN, (digit) => String(digit.charCodeAt(0) % 16));
  const isPasted = text.length > previousCode.length + 1;
  const pastedCode = isPasted ? WHOLE_CODE_PATTERN.exec(latinText)?.[0] : undefined;
  return pastedCode ?? latinText.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
}
