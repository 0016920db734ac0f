import * as z from 'zod';

export const BACKUP_PROVIDERS = ['github', 'drive'] as const;
const backupProviderSchema = z.enum(BACKUP_PROVIDERS);
export type BackupProvider = z.infer<typeof backupProviderSchema>;

const MAX_DIRECTORY_LENGTH = 100;

/** The app URL to which the server forwards the result of Google's consent page. */
export const DRIVE_RETURN_URL = 'habitboard://oauth';

export const backupErrorCodeSchema = z.enum([
  'provider_not_configured',
  'provider_misconfigured',
  'provider_unreachable',
  'provider_rate_limited',
  'authorization_denied',
  'authorization_expired',
  'token_rejected',
  'access_denied',
  'repository_not_found',
  'repository_public',
  'repository_read_only',
  'path_conflict',
  'version_conflict',
  'write_rejected',
  'storage_full',
  'file_too_large',
]);
export type BackupErrorCode = z.infer<typeof backupErrorCodeSchema>;

function isSafePathSegment(segment: string): boolean {
  return segment === segment.trim() && !['', '.', '..', '.git'].includes(segment.toLowerCase());
}

// The messages of the directory schemas appear in the folder form.
const driveDirectorySchema = z
  .string()
  .trim()
  .min(1, 'Give the folder a name.')
  .max(MAX_DIRECTORY_LENGTH, `Keep the name to ${MAX_DIRECTORY_LENGTH} characters.`)
  .regex(/^\P{Cc}*$/u, 'Keep the name on one line.');

const githubDirectorySchema = driveDirectorySchema.refine(
  (path) => !path.includes('\\') && path.split('/').every(isSafePathSegment),
  'Use a name like habit-board, or a path like backups/habits.',
);

/** A Drive directory is one folder's name. A GitHub directory is a path in the repository. */
export const DIRECTORY_SCHEMAS = { github: githubDirectorySchema, drive: driveDirectorySchema };

const githubNameSchema = z
  .string()
  .regex(/^[\w.-]{1,100}$/)
  .refine(isSafePathSegment, 'must not be a relative path segment');

export const githubRepositorySchema = z.object({ owner: githubNameSchema, name: githubNameSchema });
export type GithubRepository = z.infer<typeof githubRepositorySchema>;

export const backupLocationSchema = z.discriminatedUnion('provider', [
  z.object({
    provider: z.literal('github'),
    repository: githubRepositorySchema,
    directory: githubDirectorySchema,
  }),
  z.object({ provider: z.literal('drive'), directory: driveDirectorySchema }),
]);
export type BackupLocation = z.infer<typeof backupLocationSchema>;

const credentialSchema = z.string().min(1).max(4096);

export const providerTokensSchema = z.object({
  accessToken: credentialSchema,
  /** Null when `accessToken` does not expire. */
  refreshToken: credentialSchema.nullable(),
});
export type ProviderTokens = z.infer<typeof providerTokensSchema>;

export const tokenRefreshRequestSchema = z.object({
  provider: backupProviderSchema,
  refreshToken: credentialSchema,
});

export const providerListResponseSchema = z.object({ providers: z.array(backupProviderSchema) });

const webUrlSchema = z.url({ protocol: /^https?$/ });

export const deviceCodeSchema = z.object({
  deviceCode: credentialSchema,
  userCode: z.string(),
  verificationUrl: webUrlSchema,
  expiresInSeconds: z.number(),
  intervalSeconds: z.number(),
});
export type DeviceCode = z.infer<typeof deviceCodeSchema>;

export const deviceTokenRequestSchema = z.object({ deviceCode: credentialSchema });
export const deviceTokenResponseSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('pending') }),
  z.object({ status: z.literal('slowDown'), intervalSeconds: z.number() }),
  z.object({ status: z.literal('authorized'), tokens: providerTokensSchema }),
]);
export type DeviceTokenResponse = z.infer<typeof deviceTokenResponseSchema>;

export const repositoryPageQuerySchema = z.object({ page: z.coerce.number().int().min(1) });
export const repositoryPageSchema = z.object({
  /** Private, writable repositories only, so a page can be empty and still have a successor. */
  repositories: z.array(githubRepositorySchema),
  nextPage: z.int().nullable(),
  /** The GitHub page on which the user grants access to more repositories. */
  installationUrl: webUrlSchema,
});
export type RepositoryPage = z.infer<typeof repositoryPageSchema>;

export const driveAuthorizationRequestSchema = z.object({
  /** Base64url SHA-256 of the PKCE code verifier. */
  codeChallenge: z.string().regex(/^[\w-]{43}$/),
  state: z.string().regex(/^[\w-]{16,128}$/),
});
export type DriveAuthorizationRequest = z.infer<typeof driveAuthorizationRequestSchema>;
export const driveAuthorizationResponseSchema = z.object({ authorizationUrl: webUrlSchema });

export const driveTokenRequestSchema = z.object({
  code: credentialSchema,
  codeVerifier: z.string().regex(/^[\w.~-]{43,128}$/),
});
export type DriveTokenRequest = z.infer<typeof driveTokenRequestSchema>;

export const driveDirectoryListSchema = z.object({ directories: z.array(z.string()) });

export const fileRequestSchema = z.object({
  location: backupLocationSchema,
  fileName: z.string().regex(/^\w[\w-]{0,80}\.(json|md)$/),
});
export type FileRequest = z.infer<typeof fileRequestSchema>;

/** The provider's hash of a file's content. */
const fileVersionSchema = z.string().min(1).max(128);

export const fileVersionResponseSchema = z.object({ version: fileVersionSchema.nullable() });

const remoteFileSchema = z.object({ content: z.string(), version: fileVersionSchema });
export type RemoteFile = z.infer<typeof remoteFileSchema>;
export const fileReadResponseSchema = z.object({ file: remoteFileSchema.nullable() });

export const fileWriteRequestSchema = fileRequestSchema.extend({
  content: z.string(),
  /** The version that this write replaces, or null when the file must not exist yet. */
  expectedVersion: fileVersionSchema.nullable(),
});
export type FileWriteRequest = z.infer<typeof fileWriteRequestSchema>;

export const writtenFileSchema = z.object({ version: fileVersionSchema, url: webUrlSchema });
export type WrittenFile = z.infer<typeof writtenFileSchema>;
