import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { RouteDependencies } from '../route-dependencies';
import type { AssistantConfig } from '../assistant/assistant-config';
import type { AssistantModel } from '../assistant/assistant-model';

interface CallRouteDependencies extends RouteDependencies {
  assistantConfig: AssistantConfig;
  assistantModel: AssistantModel;
}

export const registerCallRoutes: FastifyPluginAsyncZod<CallRouteDependencies> = async () => {};
