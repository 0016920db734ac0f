import { DRIVE_RETURN_URL, type ProviderTokens } from '@habit/core';
import { encodeHex } from '../../../services/create-id';
import type { Services } from '../../../services/services-context';
import type { BackupApi } from '../target/backup-api';
import { BackupError } from '../target/backup-error';

const SECRET_BYTE_COUNT = 32;

function encodeBase64Url(bytes: Uint8Array): string {
  return btoa(String.fromCharCode(...bytes))
    .replace(/\+/g, '-')
    .replace(/\//g, '_')
    .replace(/=/g, '');
}

/** Runs Google's consent page with PKCE. Resolves with null when the user closes the browser. */
export async function authorizeDrive(
  api: BackupApi,
  { cryptography, system }: Pick<Services, 'cryptography' | 'system'>,
): Promise<ProviderTokens | null> {
  const state = encodeHex(cryptography.createRandomBytes(SECRET_BYTE_COUNT));
  const codeVerifier = encodeHex(cryptography.createRandomBytes(SECRET_BYTE_COUNT));
  const verifierDigest = await cryptography.computeSha256(new TextEncoder().encode(codeVerifier));
  const { authorizationUrl } = await api.createDriveAuthorization({
    state,
    codeChallenge: encodeBase64Url(verifierDigest),
  });

  const redirectUrl = await system.openAuthSession(authorizationUrl, DRIVE_RETURN_URL);
  if (redirectUrl === null) return null;

  const query = new URL(redirectUrl).searchParams;
  if (query.get('state') !== state) {
    throw new BackupError('authorization_expired', 'redirectUrl has the state of another request');
  }
  const code = query.get('code');
  if (code === null) throw new BackupError('authorization_denied', 'redirectUrl has no code');
  return api.exchangeDriveCode({ code, codeVerifier });
}
