import * as z from 'zod';
import { httpUrlSchema, parseEnvironment, type Environment } from '../environment';

const baseUrlSchema = httpUrlSchema.transform((url) => url.replace(/\/$/, ''));

const githubConfigSchema = z
  .object({
    GITHUB_CLIENT_ID: z.string(),
    GITHUB_APP_SLUG: z.string(),
    GITHUB_WEB_URL: baseUrlSchema,
    GITHUB_API_URL: baseUrlSchema,
  })
  .transform((settings) => ({
    clientId: settings.GITHUB_CLIENT_ID,
    appSlug: settings.GITHUB_APP_SLUG,
    webUrl: settings.GITHUB_WEB_URL,
    apiUrl: settings.GITHUB_API_URL,
  }));

const driveConfigSchema = z
  .object({
    GOOGLE_CLIENT_ID: z.string(),
    GOOGLE_CLIENT_SECRET: z.string(),
    GOOGLE_REDIRECT_URL: httpUrlSchema,
    GOOGLE_AUTHORIZATION_URL: httpUrlSchema,
    GOOGLE_TOKEN_URL: httpUrlSchema,
    GOOGLE_API_URL: baseUrlSchema,
  })
  .transform((settings) => ({
    clientId: settings.GOOGLE_CLIENT_ID,
    clientSecret: settings.GOOGLE_CLIENT_SECRET,
    redirectUrl: settings.GOOGLE_REDIRECT_URL,
    authorizationUrl: settings.GOOGLE_AUTHORIZATION_URL,
    tokenUrl: settings.GOOGLE_TOKEN_URL,
    apiUrl: settings.GOOGLE_API_URL,
  }));

const limitSettingsSchema = z.object({
  BACKUP_CLIENT_LIMIT: z.coerce.number().int().min(1).default(120),
  BACKUP_LINK_CLIENT_LIMIT: z.coerce.number().int().min(1).default(10),
});

export type GithubConfig = z.output<typeof githubConfigSchema>;
export type DriveConfig = z.output<typeof driveConfigSchema>;
export type BackupConfig = ReturnType<typeof readBackupConfig>;

/**
 * Reads the settings that docs/backups.md describes. A provider is null without its client ID, and
 * needs all its other settings with one.
 */
export function readBackupConfig(environment: Environment) {
  const limits = parseEnvironment(limitSettingsSchema, environment);
  return {
    github: environment.GITHUB_CLIENT_ID ? parseEnvironment(githubConfigSchema, environment) : null,
    drive: environment.GOOGLE_CLIENT_ID ? parseEnvironment(driveConfigSchema, environment) : null,
    clientLimit: limits.BACKUP_CLIENT_LIMIT,
    linkClientLimit: limits.BACKUP_LINK_CLIENT_LIMIT,
  };
}
