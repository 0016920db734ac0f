import { sql, type Migration } from 'kysely';

export const createAccounts: Migration = {
  async up(database) {
    await sql`
      create table users (
        id uuid primary key default gen_random_uuid(),
        email text not null unique,
        created_at timestamptz not null
      );

      create table sign_in_codes (
        email_hash text primary key,
        code_hash text not null,
        attempt_count integer not null,
        expires_at timestamptz not null
      );

      create table sessions (
        id uuid primary key default gen_random_uuid(),
        token_hash text not null unique,
        user_id uuid not null references users on delete cascade,
        expires_at timestamptz not null
      );
      create index on sessions (user_id);
      create index on sessions (expires_at);

      create table call_credentials (
        credential_hash text primary key,
        user_id uuid not null references users on delete cascade,
        session_id uuid not null references sessions on delete cascade,
        expires_at timestamptz not null
      );
      create index on call_credentials (user_id);
      create index on call_credentials (session_id);

      create table rate_limits (
        key varchar(255) primary key,
        points integer not null default 0,
        expire bigint
      );
    `.execute(database);
  },
};
