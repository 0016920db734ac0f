import * as z from 'zod';
import { parseEnvironment, type Environment } from './environment';

const proxyAddressSchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
  error: 'must be an IP address or a CIDR range',
});

const serverSettingsSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(1).default(10),
  SMTP_URL: z.string().pipe(z.url({ protocol: /^smtps?$/, error: 'must be an smtp(s):// URL' })),
  MAIL_FROM: z.string().includes('@', 'must contain an email address'),
  AUTH_SECRET: z.string().min(32, 'must have at least 32 characters'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  TRUSTED_PROXIES: z
    .string()
    .transform((addresses) => addresses.split(',').map((address) => address.trim()))
    .pipe(z.array(proxyAddressSchema))
    .default([]),
  SIGN_IN_CLIENT_LIMIT: z.coerce.number().int().min(1).default(60),
  LOG_LEVEL: z.enum(['info', 'warn', 'error', 'silent']).default('info'),
});

export type ServerConfig = ReturnType<typeof readServerConfig>;

/** Reads the settings that docs/deployment.md describes. Throws `ConfigError` on invalid ones. */
export function readServerConfig(environment: Environment) {
  const settings = parseEnvironment(serverSettingsSchema, environment);
  return {
    databaseUrl: settings.DATABASE_URL,
    databasePoolSize: settings.DATABASE_POOL_SIZE,
    smtpUrl: settings.SMTP_URL,
    mailFrom: settings.MAIL_FROM,
    authSecret: settings.AUTH_SECRET,
    host: settings.HOST,
    port: settings.PORT,
    trustedProxies: settings.TRUSTED_PROXIES,
    signInClientLimit: settings.SIGN_IN_CLIENT_LIMIT,
    logLevel: settings.LOG_LEVEL,
  };
}
