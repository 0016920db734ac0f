import {
  deviceCodeSchema,
  deviceTokenRequestSchema,
  deviceTokenResponseSchema,
  repositoryPageQuerySchema,
  repositoryPageSchema,
} from '@habit/core';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { getAccessToken, type BackupGuards } from '../backup-guards';
import { pollDeviceCode, requestDeviceCode } from './github-authorization';
import { listRepositories } from './github-repositories';

/** Registers the routes that link GitHub: the device flow and the repository list. */
export const registerGithubRoutes: FastifyPluginAsyncZod<BackupGuards> = async (
  app,
  { getProviderConfig, limitRequests, limitDeviceCodes, limitDevicePolls },
) => {
  app.post(
    '/v1/backup/github/device-codes',
    { onRequest: limitDeviceCodes, schema: { response: { 200: deviceCodeSchema } } },
    () => requestDeviceCode(getProviderConfig('github')),
  );

  app.post(
    '/v1/backup/github/tokens',
    {
      onRequest: limitDevicePolls,
      schema: { body: deviceTokenRequestSchema, response: { 200: deviceTokenResponseSchema } },
    },
    ({ body }) => pollDeviceCode(getProviderConfig('github'), body.deviceCode),
  );

  app.get(
    '/v1/backup/github/repositories',
    {
      onRequest: limitRequests,
      schema: { querystring: repositoryPageQuerySchema, response: { 200: repositoryPageSchema } },
    },
    (request) =>
      listRepositories(getProviderConfig('github'), getAccessToken(request), request.query.page),
  );
};
