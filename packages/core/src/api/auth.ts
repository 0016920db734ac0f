import * as z from 'zod';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;
/** A code stops working after this many wrong attempts. */
export const SIGN_IN_CODE_MAX_ATTEMPTS = 5;

/** RFC 5321 limits a path to 256 octets, angle brackets included. */
const MAX_EMAIL_LENGTH = 254;
const INVALID_EMAIL_MESSAGE = 'Enter an email address like name@example.com.';

/** Exactly one address, trimmed and lower-cased so that its spellings share one account. */
const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH, { error: INVALID_EMAIL_MESSAGE, abort: true })
  .pipe(z.email(INVALID_EMAIL_MESSAGE));

export const signInCodeRequestSchema = z.object({ email: emailSchema });

export const sessionRequestSchema = z.object({
  email: emailSchema,
  code: z.string().regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`)),
});

const accountUserSchema = z.object({ id: z.string(), email: z.string() });

export const accountSessionSchema = z.object({ sessionToken: z.string(), user: accountUserSchema });

export type AccountUser = z.infer<typeof accountUserSchema>;
export type AccountSession = z.infer<typeof accountSessionSchema>;
