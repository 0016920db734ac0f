import type {
  BackupErrorCode,
  DriveAuthorizationRequest,
  DriveTokenRequest,
  ProviderTokens,
} from '@habit/core';
import * as z from 'zod';
import type { DriveConfig } from '../backup-config';
import { BackupError } from '../backup-error';
import {
  createRateLimitError,
  createUnexpectedStatusError,
  fetchFromProvider,
  oauthErrorSchema,
  parseOauthTokens,
  parseProviderBody,
  readJsonBody,
} from '../provider-http';

const DRIVE_FILE_SCOPE = 'https://www.googleapis.com/auth/drive.file';

const grantedScopeSchema = z.object({ scope: z.string() });

export function createAuthorizationUrl(
  config: DriveConfig,
  { codeChallenge, state }: DriveAuthorizationRequest,
): string {
  const query = new URLSearchParams({
    client_id: config.clientId,
    redirect_uri: config.redirectUrl,
    response_type: 'code',
    scope: DRIVE_FILE_SCOPE,
    state,
    code_challenge: codeChallenge,
    code_challenge_method: 'S256',
    // Without both, a second phone would receive no refresh token.
    access_type: 'offline',
    prompt: 'consent',
  });
  return `${config.authorizationUrl}?${query.toString()}`;
}

/** @param invalidGrantCode - The meaning of Google's `invalid_grant` for this `grant`. */
async function requestTokens(
  config: DriveConfig,
  grant: Record<string, string>,
  invalidGrantCode: BackupErrorCode,
): Promise<unknown> {
  const response = await fetchFromProvider(config.tokenUrl, {
    method: 'POST',
    body: new URLSearchParams({
      ...grant,
      client_id: config.clientId,
      client_secret: config.clientSecret,
    }),
  });
  const body = await readJsonBody(response);
  if (response.ok) return body;
  if (response.status === 429) {
    throw createRateLimitError(Number(response.headers.get('retry-after')));
  }
  const oauthError = oauthErrorSchema.safeParse(body);
  if (response.status >= 500 || !oauthError.success) {
    throw createUnexpectedStatusError(response.status);
  }
  const { error } = oauthError.data;
  const errorCode = error === 'invalid_grant' ? invalidGrantCode : 'provider_misconfigured';
  throw new BackupError(errorCode, `Google responded with the OAuth error ${error}`);
}

export async function exchangeAuthorizationCode(
  config: DriveConfig,
  { code, codeVerifier }: DriveTokenRequest,
): Promise<ProviderTokens> {
  const grant = {
    grant_type: 'authorization_code',
    code,
    code_verifier: codeVerifier,
    redirect_uri: config.redirectUrl,
  };
  const body = await requestTokens(config, grant, 'authorization_expired');
  if (!parseProviderBody(grantedScopeSchema, body).scope.split(' ').includes(DRIVE_FILE_SCOPE)) {
    throw new BackupError('authorization_denied', 'The user did not grant the drive.file scope');
  }
  return parseOauthTokens(body);
}

/** Google usually omits the refresh token from its response, and `refreshToken` stays valid. */
export async function refreshDriveTokens(
  config: DriveConfig,
  refreshToken: string,
): Promise<ProviderTokens> {
  const grant = { grant_type: 'refresh_token', refresh_token: refreshToken };
  const tokens = parseOauthTokens(await requestTokens(config, grant, 'token_rejected'));
  return { ...tokens, refreshToken: tokens.refreshToken ?? refreshToken };
}
