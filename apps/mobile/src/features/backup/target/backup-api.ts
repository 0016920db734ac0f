import {
  deviceCodeSchema,
  deviceTokenResponseSchema,
  driveAuthorizationResponseSchema,
  driveDirectoryListSchema,
  fileReadResponseSchema,
  fileVersionResponseSchema,
  providerListResponseSchema,
  providerTokensSchema,
  repositoryPageSchema,
  writtenFileSchema,
  type BackupProvider,
  type DriveAuthorizationRequest,
  type DriveTokenRequest,
  type FileRequest,
  type FileWriteRequest,
} from '@habit/core';
import type * as z from 'zod';
import type { ApiClient } from '../../../services/api-client';

/** A file of several megabytes crosses a mobile network and then goes on to the provider. */
const TRANSFER_TIMEOUT_MS = 180_000;

interface RequestOptions {
  body?: object;
  accessToken?: string;
  timeoutMs?: number;
}

export type BackupApi = ReturnType<typeof createBackupApi>;

/** The client of the server's /v1/backup routes. Every method can reject with `ApiError`. */
export function createBackupApi(apiClient: ApiClient) {
  function sendRequest<Result>(
    method: 'GET' | 'POST',
    path: string,
    responseSchema: z.ZodType<Result>,
    { accessToken, ...options }: RequestOptions = {},
  ): Promise<Result> {
    return apiClient.sendRequest({
      ...options,
      method,
      path: `/v1/backup${path}`,
      responseSchema,
      bearerToken: accessToken,
    });
  }

  return {
    listProviders: () => sendRequest('GET', '/providers', providerListResponseSchema),

    refreshTokens: (provider: BackupProvider, refreshToken: string) =>
      sendRequest('POST', '/tokens/refresh', providerTokensSchema, {
        body: { provider, refreshToken },
      }),

    requestDeviceCode: () => sendRequest('POST', '/github/device-codes', deviceCodeSchema),

    pollDeviceCode: (deviceCode: string) =>
      sendRequest('POST', '/github/tokens', deviceTokenResponseSchema, { body: { deviceCode } }),

    listRepositories: (accessToken: string, page: number) =>
      sendRequest('GET', `/github/repositories?page=${page}`, repositoryPageSchema, {
        accessToken,
      }),

    createDriveAuthorization: (body: DriveAuthorizationRequest) =>
      sendRequest('POST', '/drive/authorizations', driveAuthorizationResponseSchema, { body }),

    exchangeDriveCode: (body: DriveTokenRequest) =>
      sendRequest('POST', '/drive/tokens', providerTokensSchema, { body }),

    listDriveDirectories: (accessToken: string) =>
      sendRequest('GET', '/drive/directories', driveDirectoryListSchema, { accessToken }),

    readFileVersion: (accessToken: string, body: FileRequest) =>
      sendRequest('POST', '/files/version', fileVersionResponseSchema, { body, accessToken }),

    readFile: (accessToken: string, body: FileRequest) =>
      sendRequest('POST', '/files/read', fileReadResponseSchema, {
        body,
        accessToken,
        timeoutMs: TRANSFER_TIMEOUT_MS,
      }),

    writeFile: (accessToken: string, body: FileWriteRequest) =>
      sendRequest('POST', '/files/write', writtenFileSchema, {
        body,
        accessToken,
        timeoutMs: TRANSFER_TIMEOUT_MS,
      }),
  };
}
