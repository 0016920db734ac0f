import type { AssistantConfig } from './assistant/assistant-config';
import type { AssistantModel } from './assistant/assistant-model';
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

/** What the chat routes and the call routes both receive. */
export interface AssistantRouteDependencies extends RouteDependencies {
  assistantConfig: AssistantConfig;
  assistantModel: AssistantModel;
}
