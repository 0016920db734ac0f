import websocket from '@fastify/websocket';
import Fastify, { type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { readAssistantConfig } from './assistant/assistant-config';
import type { AssistantModel } from './assistant/assistant-model';
import { registerAssistantRoutes } from './assistant/assistant-routes';
import { createAssistantModel } from './assistant/create-assistant-model';
import { createAccountRepository } from './auth/account-repository';
import { registerAccountRoutes } from './auth/account-routes';
import { createCodeMailer } from './auth/code-mailer';
import { registerDeletionPage } from './auth/deletion-page';
import { createKeyedHash } from './auth/secrets';
import { createSessionGuard } from './auth/session-guard';
import { registerSignInRoutes } from './auth/sign-in-routes';
import { readBackupConfig } from './backup/backup-config';
import { registerBackupRoutes } from './backup/backup-routes';
import type { Clock } from './clock';
import { readServerConfig, type ServerConfig } from './config';
import { createDatabase, createPool, enforceCheckoutTimeout } from './database/database';
import { migrateDatabase } from './database/migrate-database';
import { schedulePurge } from './database/purge-expired-rows';
import { createRateLimiterFactory } from './database/rate-limiter';
import type { Environment } from './environment';
import { handleError, handleUnknownRoute } from './http/error-handler';
import { registerHealthRoutes } from './http/health-routes';
import { createLoggerOptions, logResponse, type LogStream } from './logging';
import { createCallCredentials } from './voice-call/call-credentials';
import { registerCallRoutes } from './voice-call/call-routes';

/** A route that takes more sets its own `bodyLimit`. */
const DEFAULT_BODY_LIMIT_BYTES = 16 * 1024;
const MAX_WEBSOCKET_MESSAGE_BYTES = 1024 * 1024;
/** The time that a client has to send a whole request, a backup upload included. */
const REQUEST_TIMEOUT_MS = 120_000;

export interface ServerDependencies {
  environment: Environment;
  getCurrentTime?: Clock;
  logStream?: LogStream;
  /** Replaces the model that `environment` selects. */
  assistantModel?: AssistantModel;
  /** Registers the entry point's own plugins, ahead of every route. */
  registerPlugins?: (app: FastifyInstance) => void;
}

function createApp(config: ServerConfig, logStream: LogStream): FastifyInstance {
  const app = Fastify({
    logger: createLoggerOptions(config.logLevel, logStream),
    bodyLimit: DEFAULT_BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: config.trustedProxies.length > 0 && config.trustedProxies,
    frameworkErrors: handleError,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(handleUnknownRoute);
  app.addHook('onSend', async (_request, reply) => {
    reply.headers({ 'cache-control': 'no-store', 'x-content-type-options': 'nosniff' });
    // A keep-alive connection whose request ends during shutdown would otherwise block `close()`.
    if (!app.server.listening) reply.header('connection', 'close');
  });
  app.addHook('onResponse', logResponse);
  app.register(websocket, { options: { maxPayload: MAX_WEBSOCKET_MESSAGE_BYTES } });
  return app;
}

/**
 * Validates `environment`, migrates the database and builds the server. The caller listens, and
 * `close()` releases the database connections.
 */
export async function createServer({
  environment,
  getCurrentTime = () => new Date(),
  logStream = process.stdout,
  assistantModel,
  registerPlugins,
}: ServerDependencies): Promise<FastifyInstance> {
  const config = readServerConfig(environment);
  const assistantConfig = readAssistantConfig(environment);
  const backupConfig = readBackupConfig(environment);
  await migrateDatabase(config.databaseUrl);

  const app = createApp(config, logStream);
  registerPlugins?.(app);

  const pool = createPool(config.databaseUrl, config.databasePoolSize);
  enforceCheckoutTimeout(pool);
  app.addHook('onClose', () => pool.end());
  const database = createDatabase(pool);
  schedulePurge(app, database, getCurrentTime);

  const hashWithSecret = createKeyedHash(config.authSecret);
  const accounts = createAccountRepository(database, hashWithSecret, getCurrentTime);
  const { createRateLimiter, deleteCounters } = createRateLimiterFactory(pool, hashWithSecret);
  const requireSession = createSessionGuard(database, getCurrentTime);
  const assistantDependencies = {
    requireSession,
    createRateLimiter,
    assistantConfig,
    assistantModel: assistantModel ?? createAssistantModel(assistantConfig),
  };

  app.register(registerHealthRoutes, { database });
  app.register(registerSignInRoutes, {
    accounts,
    sendCode: createCodeMailer(config.smtpUrl, config.mailFrom),
    createRateLimiter,
    clientLimit: config.signInClientLimit,
  });
  app.register(registerAccountRoutes, { accounts, requireSession, deleteCounters });
  app.register(registerDeletionPage);
  app.register(registerAssistantRoutes, assistantDependencies);
  app.register(registerCallRoutes, {
    ...assistantDependencies,
    credentials: createCallCredentials(database, getCurrentTime),
  });
  app.register(registerBackupRoutes, { backupConfig, createRateLimiter });
  return app;
}
