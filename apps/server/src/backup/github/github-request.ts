import { request } from '@octokit/request';
import * as z from 'zod';
import { BackupError } from '../backup-error';
import {
  createRateLimitError,
  createUnexpectedStatusError,
  createUnreachableError,
  fetchFromProvider,
} from '../provider-http';

const responseSchema = z.object({
  status: z.number(),
  headers: z.record(z.string(), z.unknown()),
  data: z.unknown(),
});
const requestErrorSchema = z.object({ response: responseSchema });
const errorBodySchema = z.object({ message: z.string() }).catch({ message: '' });

export type GithubResponse = z.infer<typeof responseSchema>;

export function createGithubRequest(baseUrl: string, accessToken?: string): typeof request {
  return request.defaults({
    baseUrl,
    headers: {
      'x-github-api-version': '2022-11-28',
      ...(accessToken !== undefined && { authorization: `Bearer ${accessToken}` }),
    },
    request: { fetch: fetchFromProvider },
  });
}

/** Resolves with GitHub's response whatever its status. Octokit's errors quote the request. */
export async function getGithubResponse(call: Promise<GithubResponse>): Promise<GithubResponse> {
  try {
    return await call;
  } catch (error) {
    const requestError = requestErrorSchema.safeParse(error);
    if (requestError.success) return requestError.data.response;
    throw createUnreachableError('The request to GitHub failed or timed out');
  }
}

/** GitHub uses status 403 for both missing permissions and rate limits. */
function isRateLimited({ status, headers, data }: GithubResponse): boolean {
  if (status !== 403) return status === 429;
  return (
    'retry-after' in headers ||
    headers['x-ratelimit-remaining'] === '0' ||
    /rate limit/i.test(errorBodySchema.parse(data).message)
  );
}

function getRetryAfterSeconds({ headers }: GithubResponse): number {
  if ('retry-after' in headers) return Number(headers['retry-after']);
  if (headers['x-ratelimit-remaining'] !== '0') return 0;
  return Number(headers['x-ratelimit-reset']) - Date.now() / 1000;
}

/** Returns the body of a successful `response`, and otherwise throws a `BackupError`. */
export function getGithubBody(response: GithubResponse): unknown {
  const { status, data } = response;
  if (status < 300) return data;
  if (isRateLimited(response)) throw createRateLimitError(getRetryAfterSeconds(response));
  if (status === 401) throw new BackupError('token_rejected', 'GitHub rejected the access token');
  if (status === 403) throw new BackupError('access_denied', 'GitHub denied the operation');
  throw createUnexpectedStatusError(status);
}
