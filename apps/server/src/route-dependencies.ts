import type { SessionGuard } from './auth/session-guard';
import type { Clock } from './clock';
import type { Database } from './database/database';
import type { CreateRateLimiter } from './database/rate-limiter';

/** What `createServer` hands to every feature's routes. */
export interface RouteDependencies {
  database: Database;
  requireSession: SessionGuard;
  createRateLimiter: CreateRateLimiter;
  getCurrentTime: Clock;
}
