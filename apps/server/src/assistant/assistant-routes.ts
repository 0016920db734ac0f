import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { RouteDependencies } from '../route-dependencies';
import type { AssistantConfig } from './assistant-config';
import type { AssistantModel } from './assistant-model';

interface AssistantRouteDependencies extends RouteDependencies {
  assistantConfig: AssistantConfig;
  assistantModel: AssistantModel;
}

export const registerAssistantRoutes: FastifyPluginAsyncZod<
  AssistantRouteDependencies
> = async () => {};
