import type { BackupProvider } from '@habit/core';
import type { FastifyRequest } from 'fastify';
import { HOUR_SECONDS } from '../clock';
import type { CreateRateLimiter } from '../database/rate-limiter';
import { getClientKey } from '../http/client-key';
import type { BackupConfig } from './backup-config';
import { BackupError } from './backup-error';

/** A device code lasts 15 minutes and is polled every 5 seconds. */
const MAX_POLLS_PER_DEVICE_CODE = 180;

type RequestHook = (request: FastifyRequest) => Promise<void>;

/** What the backup route modules share. The limits are `onRequest` hooks, which precede the body. */
export interface BackupGuards {
  getProviderConfig: <Provider extends BackupProvider>(
    provider: Provider,
  ) => NonNullable<BackupConfig[Provider]>;
  limitRequests: RequestHook;
  limitDeviceCodes: RequestHook;
  limitDevicePolls: RequestHook;
}

export function createBackupGuards(
  config: BackupConfig,
  createRateLimiter: CreateRateLimiter,
): BackupGuards {
  function createHourlyLimit(name: string, maxRequests: number): RequestHook {
    const limiter = createRateLimiter({ name, maxRequests, windowSeconds: HOUR_SECONDS });
    return (request) => limiter.consume(getClientKey(request));
  }

  return {
    getProviderConfig(provider) {
      const providerConfig = config[provider];
      if (providerConfig) return providerConfig;
      throw new BackupError('provider_not_configured', `The provider ${provider} has no client ID`);
    },
    limitRequests: createHourlyLimit('backup-requests', config.clientLimit),
    // GitHub accepts 50 device codes an hour for the whole app, so one client must not use them up.
    limitDeviceCodes: createHourlyLimit('backup-device-codes', config.linkClientLimit),
    limitDevicePolls: createHourlyLimit(
      'backup-device-polls',
      config.linkClientLimit * MAX_POLLS_PER_DEVICE_CODE,
    ),
  };
}

/** Returns the provider's access token, which the app sends as the bearer token. */
export function getAccessToken(request: FastifyRequest): string {
  const accessToken = /^Bearer ([\x21-\x7e]+)$/.exec(request.headers.authorization ?? '')?.[1];
  if (accessToken !== undefined) return accessToken;
  throw new BackupError('token_rejected', 'The authorization header holds no bearer token');
}
