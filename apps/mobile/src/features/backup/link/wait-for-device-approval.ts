import type { DeviceCode, DeviceTokenResponse, ProviderTokens } from '@habit/core';
import type { BackupApi } from '../target/backup-api';
import { BackupError, hasErrorCode, isConnectionError } from '../target/backup-error';

function waitSeconds(seconds: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, seconds * 1000));
}

/** The system can cut the app's connections while the browser is in front, so those failures wait. */
async function pollOnce(api: BackupApi, deviceCode: string): Promise<DeviceTokenResponse> {
  try {
    return await api.pollDeviceCode(deviceCode);
  } catch (error) {
    if (isConnectionError(error) || hasErrorCode(error, 'provider_unreachable')) {
      return { status: 'pending' };
    }
    throw error;
  }
}

/**
 * Polls until the user approves `code` on GitHub. Resolves with null once `signal` aborts, and
 * rejects on denial or expiry.
 */
export async function waitForDeviceApproval(
  api: BackupApi,
  code: DeviceCode,
  signal: AbortSignal,
): Promise<ProviderTokens | null> {
  let { intervalSeconds } = code;
  let elapsedSeconds = 0;
  while (elapsedSeconds < code.expiresInSeconds) {
    await waitSeconds(intervalSeconds);
    elapsedSeconds += intervalSeconds;
    if (signal.aborted) return null;

    const response = await pollOnce(api, code.deviceCode);
    if (signal.aborted) return null;
    if (response.status === 'authorized') return response.tokens;
    if (response.status === 'slowDown') intervalSeconds = response.intervalSeconds;
  }
  throw new BackupError('authorization_expired', 'code.expiresInSeconds elapsed without approval');
}
