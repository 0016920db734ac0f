import { accountSessionSchema, type AccountSession } from '@habit/core';
import * as z from 'zod';
import type { ApiClient } from '../../services/api-client';

/** Each method rejects with `ApiError`. */
export interface AuthService {
  requestCode(email: string): Promise<void>;
  verifyCode(email: string, code: string): Promise<AccountSession>;
  revokeSession(sessionToken: string): Promise<void>;
  deleteAccount(sessionToken: string): Promise<void>;
}

export function createAuthService(apiClient: ApiClient): AuthService {
  function sendDelete(path: string, sessionToken: string): Promise<void> {
    return apiClient.sendRequest({
      method: 'DELETE',
      path,
      bearerToken: sessionToken,
      responseSchema: z.void(),
    });
  }

  return {
    requestCode: (email) =>
      apiClient.sendRequest({
        method: 'POST',
        path: '/v1/auth/codes',
        body: { email },
        responseSchema: z.void(),
      }),
    verifyCode: (email, code) =>
      apiClient.sendRequest({
        method: 'POST',
        path: '/v1/auth/sessions',
        body: { email, code },
        responseSchema: accountSessionSchema,
      }),
    revokeSession: (sessionToken) => sendDelete('/v1/auth/sessions/current', sessionToken),
    deleteAccount: (sessionToken) => sendDelete('/v1/account', sessionToken),
  };
}
