/**
 * Validates the backend's address, and returns it without a trailing slash.
 * app.config.js restricts a release to HTTPS when it is built.
 */
export function parseServerUrl(url: string | undefined): string {
  if (url === undefined || !/^https?:\/\/[^\s/]/.test(url)) {
    throw new Error(
      `EXPO_PUBLIC_SERVER_URL must start with http:// or https://; received "${url ?? ''}"`,
    );
  }
  return url.replace(/\/+$/, '');
}
