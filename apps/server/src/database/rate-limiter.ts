import type { Pool } from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { HashWithSecret } from '../auth/secrets';
import { HttpError } from '../http/http-error';

interface RateLimit {
  /** Unique among the server's limits. */
  name: string;
  maxRequests: number;
  windowSeconds: number;
}

/** A `subject` is a user ID, an email address or a client key. Only its keyed hash is stored. */
interface RateLimiter {
  /** Counts one request. Past the limit, throws a 429 `HttpError` with `rate_limited`. */
  consume(subject: string): Promise<void>;
  /** Takes back one counted request. */
  refund(subject: string): Promise<void>;
  reset(subject: string): Promise<void>;
}

export type CreateRateLimiter = (limit: RateLimit) => RateLimiter;

/** Creates fixed-window limiters whose counters every instance on the database shares. */
export function createRateLimiterFactory(pool: Pool, hashWithSecret: HashWithSecret) {
  const limiters: RateLimiter[] = [];

  const createRateLimiter: CreateRateLimiter = ({ name, maxRequests, windowSeconds }) => {
    const counters = new RateLimiterPostgres({
      storeClient: pool,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: name,
      points: maxRequests,
      duration: windowSeconds,
    });
    const limiter: RateLimiter = {
      async consume(subject) {
        try {
          await counters.consume(hashWithSecret(subject));
        } catch (rejection) {
          if (!(rejection instanceof RateLimiterRes)) throw rejection;
          const message = `Limit ${name} allows ${maxRequests} requests in ${windowSeconds} s`;
          throw new HttpError(429, 'rate_limited', message, {
            retryAfterSeconds: Math.max(1, Math.ceil(rejection.msBeforeNext / 1000)),
          });
        }
      },
      async refund(subject) {
        await counters.reward(hashWithSecret(subject));
      },
      async reset(subject) {
        await counters.delete(hashWithSecret(subject));
      },
    };
    limiters.push(limiter);
    return limiter;
  };

  /** Deletes the counters of `subject` in every limiter. */
  async function deleteCounters(subject: string): Promise<void> {
    for (const limiter of limiters) await limiter.reset(subject);
  }

  return { createRateLimiter, deleteCounters };
}
