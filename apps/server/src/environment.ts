import * as z from 'zod';

export type Environment = Readonly<Record<string, string | undefined>>;

export const httpUrlSchema = z
  .string()
  .pipe(z.url({ protocol: /^https?$/, error: 'must be an http(s):// URL' }));

/** Invalid settings. The message names each setting and never holds its value. */
class ConfigError extends Error {
  override name = 'ConfigError';
}

/** Validates `environment` against `schema`. An empty value counts as unset. */
export function parseEnvironment<Schema extends z.ZodType>(
  schema: Schema,
  environment: Environment,
): z.output<Schema> {
  const settings = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(settings, {
    error: (issue) => (issue.input === undefined ? 'is required' : undefined),
  });
  if (result.success) return result.data;

  const problems = result.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`);
  throw new ConfigError(['Invalid configuration', ...problems].join('\n  '));
}
