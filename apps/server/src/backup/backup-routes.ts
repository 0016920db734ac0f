import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { RouteDependencies } from '../route-dependencies';
import type { BackupConfig } from './backup-config';

interface BackupRouteDependencies extends RouteDependencies {
  backupConfig: BackupConfig;
}

export const registerBackupRoutes: FastifyPluginAsyncZod<BackupRouteDependencies> = async () => {};
