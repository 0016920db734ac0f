import type { BackupErrorCode, DeviceCode, DeviceTokenResponse, ProviderTokens } from '@habit/core';
import { createDeviceCode, exchangeDeviceCode } from '@octokit/oauth-methods';
import * as z from 'zod';
import type { GithubConfig } from '../backup-config';
import { BackupError } from '../backup-error';
import { oauthErrorSchema, parseOauthTokens, parseProviderBody } from '../provider-http';
import {
  createGithubRequest,
  getGithubBody,
  getGithubResponse,
  type GithubResponse,
} from './github-request';

/** Any other OAuth error, such as `device_flow_disabled`, is a fault in the operator's settings. */
const ERROR_CODES_BY_OAUTH_ERROR: Partial<Record<string, BackupErrorCode>> = {
  access_denied: 'authorization_denied',
  expired_token: 'authorization_expired',
  token_expired: 'authorization_expired',
  incorrect_device_code: 'authorization_expired',
  bad_refresh_token: 'token_rejected',
};

const pendingErrorSchema = z.object({ error: z.literal('authorization_pending') });
const slowDownErrorSchema = z.object({ error: z.literal('slow_down'), interval: z.number() });

const deviceCodeBodySchema = z.object({
  device_code: z.string(),
  user_code: z.string(),
  verification_uri: z.string(),
  expires_in: z.number(),
  interval: z.number(),
});

/** OAuth errors arrive with status 200. */
function getOauthBody(response: GithubResponse): unknown {
  const oauthError = oauthErrorSchema.safeParse(response.data);
  if (!oauthError.success) return getGithubBody(response);
  const { error } = oauthError.data;
  const errorCode = ERROR_CODES_BY_OAUTH_ERROR[error] ?? 'provider_misconfigured';
  throw new BackupError(errorCode, `GitHub responded with the OAuth error ${error}`);
}

function getClientOptions({ clientId, webUrl }: GithubConfig) {
  return { clientType: 'github-app', clientId, request: createGithubRequest(webUrl) } as const;
}

export async function requestDeviceCode(config: GithubConfig): Promise<DeviceCode> {
  const response = await getGithubResponse(createDeviceCode(getClientOptions(config)));
  const body = parseProviderBody(deviceCodeBodySchema, getOauthBody(response));
  return {
    deviceCode: body.device_code,
    userCode: body.user_code,
    verificationUrl: body.verification_uri,
    expiresInSeconds: body.expires_in,
    intervalSeconds: body.interval,
  };
}

/** Polls once. The app repeats the call, so that the server holds no state between polls. */
export async function pollDeviceCode(
  config: GithubConfig,
  deviceCode: string,
): Promise<DeviceTokenResponse> {
  const response = await getGithubResponse(
    exchangeDeviceCode({ ...getClientOptions(config), code: deviceCode }),
  );
  if (pendingErrorSchema.safeParse(response.data).success) return { status: 'pending' };
  const slowDown = slowDownErrorSchema.safeParse(response.data);
  if (slowDown.success) return { status: 'slowDown', intervalSeconds: slowDown.data.interval };
  return { status: 'authorized', tokens: parseOauthTokens(getOauthBody(response)) };
}

/** Octokit's `refreshToken` demands a client secret, which a device-flow token does not need. */
export async function refreshGithubTokens(
  config: GithubConfig,
  refreshToken: string,
): Promise<ProviderTokens> {
  const response = await getGithubResponse(
    createGithubRequest(config.webUrl)('POST /login/oauth/access_token', {
      headers: { accept: 'application/json' },
      client_id: config.clientId,
      grant_type: 'refresh_token',
      refresh_token: refreshToken,
    }),
  );
  return parseOauthTokens(getOauthBody(response));
}
