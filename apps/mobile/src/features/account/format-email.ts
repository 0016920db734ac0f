/** Adds a zero-width space before the "@", so that a long address wraps there. For display only. */
export function formatEmail(email: string): string {
  return email.replace('@', '\u200b@');
}
