import * as z from 'zod';
import { parseEnvironment, type Environment } from '../environment';

const backupSettingsSchema = z.object({});

export type BackupConfig = ReturnType<typeof readBackupConfig>;

export function readBackupConfig(environment: Environment) {
  return parseEnvironment(backupSettingsSchema, environment);
}
