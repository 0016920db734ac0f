import { DRIVE_RETURN_URL } from '@habit/core';

/** Android also delivers the end of an authorisation as a link, which must not change the route. */
export function redirectSystemPath({ path }: { path: string }): string | null {
  return path.startsWith(DRIVE_RETURN_URL) ? null : path;
}
