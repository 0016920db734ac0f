import type { UserData } from '@habit/core';
import { useRouter } from 'expo-router';
import { create } from 'zustand';

export interface RestoreRequest {
  data: UserData;
  /** When the backup was saved, in milliseconds since the epoch. */
  savedAt?: number;
  /** Called once `data` is stored. It is not called on a cancellation or a failed write. */
  onRestored?: () => void;
}

/** The argument of the restore sheet. Route parameters cannot carry a backup or a callback. */
export const useRestoreRequest = create<RestoreRequest | null>(() => null);

/**
 * Returns a function that opens the restore sheet, which closes itself when the user has decided.
 *
 * @param method - Pass `replace` from another sheet, so that sheets do not stack.
 */
export function useRestorePreview(method: 'navigate' | 'replace' = 'navigate') {
  const router = useRouter();
  return (request: RestoreRequest): void => {
    useRestoreRequest.setState(request, true);
    router[method]('/sheets/restore');
  };
}

/** Releases the backup of a closed sheet, unless a newer request has replaced it. */
export function clearRestoreRequest(request: RestoreRequest | null): void {
  if (useRestoreRequest.getState() === request) useRestoreRequest.setState(null, true);
}
