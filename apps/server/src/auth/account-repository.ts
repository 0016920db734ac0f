import {
  SIGN_IN_CODE_LIFETIME_MINUTES,
  SIGN_IN_CODE_MAX_ATTEMPTS,
  type AccountSession,
} from '@habit/core';
import { getExpiryTime, HOUR_SECONDS, type Clock } from '../clock';
import type { Database } from '../database/database';
import { generateToken, hashToken, type HashWithSecret } from './secrets';

const SESSION_LIFETIME_SECONDS = 90 * 24 * HOUR_SECONDS;

export type AccountRepository = ReturnType<typeof createAccountRepository>;

/** The queries on users, sign-in codes and sessions. Codes and tokens are stored only as hashes. */
export function createAccountRepository(
  database: Database,
  hashWithSecret: HashWithSecret,
  getCurrentTime: Clock,
) {
  function hashCode(email: string, code: string): string {
    return hashWithSecret(`${email} ${code}`);
  }

  async function deleteCode(transaction: Database, email: string): Promise<void> {
    await transaction
      .deleteFrom('sign_in_codes')
      .where('email_hash', '=', hashWithSecret(email))
      .execute();
  }

  /** Counts an attempt and compares `code`. The row stays locked until `transaction` ends. */
  async function attemptCode(transaction: Database, email: string, code: string): Promise<boolean> {
    const liveCode = await transaction
      .updateTable('sign_in_codes')
      .set((expression) => ({ attempt_count: expression('attempt_count', '+', 1) }))
      .where('email_hash', '=', hashWithSecret(email))
      .where('attempt_count', '<', SIGN_IN_CODE_MAX_ATTEMPTS)
      .where('expires_at', '>', getCurrentTime())
      .returning('code_hash')
      .executeTakeFirst();
    return liveCode?.code_hash === hashCode(email, code);
  }

  async function createSession(transaction: Database, email: string): Promise<AccountSession> {
    const user = await transaction
      .insertInto('users')
      .values({ email, created_at: getCurrentTime() })
      // DO NOTHING would return no row for an existing user.
      .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
      .returning(['id', 'email'])
      .executeTakeFirstOrThrow();
    const sessionToken = generateToken();
    await transaction
      .insertInto('sessions')
      .values({
        token_hash: hashToken(sessionToken),
        user_id: user.id,
        expires_at: getExpiryTime(getCurrentTime, SESSION_LIFETIME_SECONDS),
      })
      .execute();
    return { sessionToken, user };
  }

  return {
    /** Makes `code` the only live code for `email`. */
    async saveCode(email: string, code: string): Promise<void> {
      const row = {
        email_hash: hashWithSecret(email),
        code_hash: hashCode(email, code),
        attempt_count: 0,
        expires_at: getExpiryTime(getCurrentTime, SIGN_IN_CODE_LIFETIME_MINUTES * 60),
      };
      await database
        .insertInto('sign_in_codes')
        .values(row)
        .onConflict((conflict) => conflict.column('email_hash').doUpdateSet(row))
        .execute();
    },

    /** Exchanges `code` for a session atomically. Returns null unless it is the live code. */
    redeemCode(email: string, code: string): Promise<AccountSession | null> {
      return database.transaction().execute(async (transaction) => {
        if (!(await attemptCode(transaction, email, code))) return null;
        await deleteCode(transaction, email);
        return createSession(transaction, email);
      });
    },

    async deleteSession(sessionId: string): Promise<void> {
      await database.deleteFrom('sessions').where('id', '=', sessionId).execute();
    },

    async findEmail(userId: string): Promise<string | undefined> {
      const user = await database
        .selectFrom('users')
        .select('email')
        .where('id', '=', userId)
        .executeTakeFirst();
      return user?.email;
    },

    /** Deletes the user and any pending code. Sessions and call credentials cascade. */
    async deleteUser(email: string): Promise<void> {
      await deleteCode(database, email);
      await database.deleteFrom('users').where('email', '=', email).execute();
    },
  };
}
