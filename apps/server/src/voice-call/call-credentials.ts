import { generateToken, hashToken } from '../auth/secrets';
import type { RequestSession } from '../auth/session-guard';
import { getExpiryTime, type Clock } from '../clock';
import type { Database } from '../database/database';

const CREDENTIAL_LIFETIME_SECONDS = 60;

export type CallCredentials = ReturnType<typeof createCallCredentials>;

/** Stores credentials as hashes in PostgreSQL, so that any instance can redeem one. */
export function createCallCredentials(database: Database, getCurrentTime: Clock) {
  return {
    async issueCredential({ userId, sessionId }: RequestSession): Promise<string> {
      const credential = generateToken();
      await database
        .insertInto('call_credentials')
        .values({
          credential_hash: hashToken(credential),
          user_id: userId,
          session_id: sessionId,
          expires_at: getExpiryTime(getCurrentTime, CREDENTIAL_LIFETIME_SECONDS),
        })
        .execute();
      return credential;
    },

    /** Deletes an unexpired `credential` and returns its session. Of two racing calls, one wins. */
    redeemCredential(credential: string): Promise<RequestSession | undefined> {
      return database
        .deleteFrom('call_credentials')
        .where('credential_hash', '=', hashToken(credential))
        .where('expires_at', '>', getCurrentTime())
        .returning(['user_id as userId', 'session_id as sessionId'])
        .executeTakeFirst();
    },

    async isSessionActive({ sessionId }: RequestSession): Promise<boolean> {
      const row = await database
        .selectFrom('sessions')
        .select('id')
        .where('id', '=', sessionId)
        .where('expires_at', '>', getCurrentTime())
        .executeTakeFirst();
      return row !== undefined;
    },
  };
}
