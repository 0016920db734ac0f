import {
  DRIVE_RETURN_URL,
  driveAuthorizationRequestSchema,
  driveAuthorizationResponseSchema,
  driveDirectoryListSchema,
  driveTokenRequestSchema,
  providerTokensSchema,
} from '@habit/core';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import * as z from 'zod';
import { getAccessToken, type BackupGuards } from '../backup-guards';
import { createAuthorizationUrl, exchangeAuthorizationCode } from './drive-authorization';
import { createDriveRequest } from './drive-request';
import { listDirectoryNames } from './drive-search';

const callbackQuerySchema = z.union([
  z.object({ state: z.string(), code: z.string() }),
  z.object({ state: z.string(), error: z.string() }),
]);

/** Registers the routes that link Google Drive: the PKCE flow and the directory list. */
export const registerDriveRoutes: FastifyPluginAsyncZod<BackupGuards> = async (
  app,
  { getProviderConfig, limitRequests },
) => {
  app.addHook('onRequest', limitRequests);

  app.post(
    '/v1/backup/drive/authorizations',
    {
      schema: {
        body: driveAuthorizationRequestSchema,
        response: { 200: driveAuthorizationResponseSchema },
      },
    },
    ({ body }) => ({ authorizationUrl: createAuthorizationUrl(getProviderConfig('drive'), body) }),
  );

  // Google redirects only to HTTPS. The code is useless without the verifier, which the app holds.
  app.get(
    '/v1/backup/drive/callback',
    { schema: { querystring: callbackQuerySchema } },
    ({ query }, reply) =>
      reply.redirect(`${DRIVE_RETURN_URL}?${new URLSearchParams(query).toString()}`),
  );

  app.post(
    '/v1/backup/drive/tokens',
    { schema: { body: driveTokenRequestSchema, response: { 200: providerTokensSchema } } },
    ({ body }) => exchangeAuthorizationCode(getProviderConfig('drive'), body),
  );

  app.get(
    '/v1/backup/drive/directories',
    { schema: { response: { 200: driveDirectoryListSchema } } },
    async (request) => {
      const driveRequest = createDriveRequest(getProviderConfig('drive'), getAccessToken(request));
      return { directories: await listDirectoryNames(driveRequest) };
    },
  );
};
