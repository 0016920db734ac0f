import type { SessionGuard } from '../auth/session-guard';
import type { CreateRateLimiter } from '../database/rate-limiter';
import type { AssistantConfig } from './assistant-config';
import type { AssistantModel } from './assistant-model';

/** What the chat routes and the call routes both receive. */
export interface AssistantRouteDependencies {
  assistantConfig: AssistantConfig;
  assistantModel: AssistantModel;
  requireSession: SessionGuard;
  createRateLimiter: CreateRateLimiter;
}
