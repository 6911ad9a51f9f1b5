import { sql, type Kysely } from 'kysely';

const SCHEMA = [
  `create table passkeys (
    id text primary key, user_id text not null references users (id), credential_id text not null unique,
    public_key text not null, counter text not null, name text not null,
    created_at text not null, last_used_at text)`,
  `create index passkeys_by_user on passkeys (user_id)`,
  `create table passkey_challenges (
    challenge text primary key, user_id text not null, expires_at text not null)`,
];

export async function addPasskeys(db: Kysely<unknown>): Promise<void> {
  for (const statement of SCHEMA) await sql.raw(statement).execute(db);
}
