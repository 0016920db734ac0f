import {
  fileReadResponseSchema,
  fileRequestSchema,
  fileVersionResponseSchema,
  fileWriteRequestSchema,
  MAX_FILE_BYTES,
  writtenFileSchema,
  type BackupLocation,
} from '@habit/core';
import type { FastifyRequest } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { getAccessToken, type BackupGuards } from './backup-guards';
import { createDriveFileStore } from './drive/drive-file-store';
import type { FileStore } from './file-store';
import { createGithubFileStore } from './github/github-file-store';
import { assertTransferSize } from './provider-http';

/** JSON escapes a backup's quotes and line breaks, which adds under a quarter to its size. */
const MAX_WRITE_BODY_BYTES = MAX_FILE_BYTES * 1.25;

/** Registers the file routes. They use POST so that no path or repository name is in a URL. */
export const registerFileRoutes: FastifyPluginAsyncZod<BackupGuards> = async (
  app,
  { getProviderConfig, limitRequests },
) => {
  function createFileStore(request: FastifyRequest, location: BackupLocation): FileStore {
    const accessToken = getAccessToken(request);
    return location.provider === 'github'
      ? createGithubFileStore(getProviderConfig('github'), accessToken, location)
      : createDriveFileStore(getProviderConfig('drive'), accessToken, location);
  }

  app.addHook('onRequest', limitRequests);

  app.post(
    '/v1/backup/files/version',
    { schema: { body: fileRequestSchema, response: { 200: fileVersionResponseSchema } } },
    async (request) => {
      const { location, fileName } = request.body;
      return { version: await createFileStore(request, location).readVersion(fileName) };
    },
  );

  app.post(
    '/v1/backup/files/read',
    { schema: { body: fileRequestSchema, response: { 200: fileReadResponseSchema } } },
    async (request) => {
      const { location, fileName } = request.body;
      return { file: await createFileStore(request, location).read(fileName) };
    },
  );

  app.post(
    '/v1/backup/files/write',
    {
      bodyLimit: MAX_WRITE_BODY_BYTES,
      schema: { body: fileWriteRequestSchema, response: { 200: writtenFileSchema } },
    },
    (request) => {
      const { location, fileName, content, expectedVersion } = request.body;
      assertTransferSize(Buffer.byteLength(content));
      return createFileStore(request, location).write(fileName, content, expectedVersion);
    },
  );
};
