/**
 * Validates the backend's address, and returns it without a trailing slash.
 * A release build accepts only HTTPS, since requests carry tokens and the user's text.
 */
export function parseServerUrl(
  url: string | undefined,
  { isRelease }: { isRelease: boolean },
): string {
  const pattern = isRelease ? /^https:\/\/[^\s/]/ : /^https?:\/\/[^\s/]/;
  if (url === undefined || !pattern.test(url)) {
    const schemes = isRelease ? 'https://' : 'http:// or https://';
    throw new Error(`EXPO_PUBLIC_SERVER_URL must start with ${schemes}; received "${url ?? ''}"`);
  }
  return url.replace(/\/+$/, '');
}
