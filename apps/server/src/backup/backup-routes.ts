import {
  BACKUP_PROVIDERS,
  providerListResponseSchema,
  providerTokensSchema,
  tokenRefreshRequestSchema,
} from '@habit/core';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { CreateRateLimiter } from '../database/rate-limiter';
import type { BackupConfig } from './backup-config';
import { createBackupGuards } from './backup-guards';
import { refreshDriveTokens } from './drive/drive-authorization';
import { registerDriveRoutes } from './drive/drive-routes';
import { registerFileRoutes } from './file-routes';
import { refreshGithubTokens } from './github/github-authorization';
import { registerGithubRoutes } from './github/github-routes';

interface BackupRouteDependencies {
  backupConfig: BackupConfig;
  createRateLimiter: CreateRateLimiter;
}

/** Registers /v1/backup. These routes need no app account, and store no token and no content. */
export const registerBackupRoutes: FastifyPluginAsyncZod<BackupRouteDependencies> = async (
  app,
  { backupConfig, createRateLimiter },
) => {
  const guards = createBackupGuards(backupConfig, createRateLimiter);

  app.get(
    '/v1/backup/providers',
    { schema: { response: { 200: providerListResponseSchema } } },
    () => ({
      providers: BACKUP_PROVIDERS.filter((provider) => backupConfig[provider] !== null),
    }),
  );

  app.post(
    '/v1/backup/tokens/refresh',
    {
      onRequest: guards.limitRequests,
      schema: { body: tokenRefreshRequestSchema, response: { 200: providerTokensSchema } },
    },
    ({ body: { provider, refreshToken } }) =>
      provider === 'github'
        ? refreshGithubTokens(guards.getProviderConfig('github'), refreshToken)
        : refreshDriveTokens(guards.getProviderConfig('drive'), refreshToken),
  );

  app.register(registerGithubRoutes, guards);
  app.register(registerDriveRoutes, guards);
  app.register(registerFileRoutes, guards);
};
