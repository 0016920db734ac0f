import type { Generated } from 'kysely';

export interface DatabaseSchema {
  users: { id: Generated<string>; email: string; created_at: Date };
  sign_in_codes: { email_hash: string; code_hash: string; attempt_count: number; expires_at: Date };
  sessions: { id: Generated<string>; token_hash: string; user_id: string; expires_at: Date };
  call_credentials: {
    credential_hash: string;
    user_id: string;
    session_id: string;
    expires_at: Date;
  };
  /** The layout that rate-limiter-flexible requires. `expire` is a bigint of Unix milliseconds. */
  rate_limits: { key: string; points: number; expire: string | null };
}
