import { sql, type Kysely } from 'kysely';

const SCHEMA = [
  `create table users (
    id text primary key, email text not null unique, name text, created_at text not null)`,
  `create table sessions (
    token_hash text primary key, user_id text not null references users (id),
    created_at text not null, last_used_at text not null)`,
  `create table sign_in_codes (
    email text primary key, code_hash text not null, tries integer not null, expires_at text not null)`,
  `create table attempts (
    key text primary key, count integer not null, expires_at text not null)`,
  `create table circuits (
    id text primary key, seq integer not null, epoch text not null)`,
  `create table records (
    id text primary key, circuit_id text not null, entity text not null, seq integer not null,
    lookup text, json text)`,
  `create index records_by_seq on records (circuit_id, seq)`,
  `create index records_by_lookup on records (lookup) where lookup is not null`,
  `create table audit (
    circuit_id text not null, seq integer not null, entity text not null, entity_id text not null,
    json text not null, primary key (circuit_id, seq))`,
  `create index audit_by_record on audit (entity_id, seq)`,
  `create table write_keys (
    user_id text not null, key text not null, request_hash text not null, answer text not null,
    created_at text not null, primary key (user_id, key))`,
];

const APPEND_ONLY = `'The audit log is append-only'`;

const SQLITE_TRIGGERS = [
  `create trigger audit_no_update before update on audit begin select raise(abort, ${APPEND_ONLY}); end`,
  `create trigger audit_no_delete before delete on audit begin select raise(abort, ${APPEND_ONLY}); end`,
  // REPLACE removes the old row without firing a delete trigger.
  `create trigger audit_no_replace before insert on audit
    when exists (select 1 from audit where circuit_id = new.circuit_id and seq = new.seq)
    begin select raise(abort, ${APPEND_ONLY}); end`,
];

const POSTGRES_TRIGGERS = [
  `create function refuse_audit_change() returns trigger language plpgsql as
    $$ begin raise exception ${APPEND_ONLY}; end $$`,
  `create trigger audit_append_only before update or delete or truncate on audit
    for each statement execute function refuse_audit_change()`,
  // Other instances hear of a commit with no further statement from the writer.
  `create function notify_circuit_changed() returns trigger language plpgsql as
    $$ begin perform pg_notify('circuit_changed', row_to_json(new)::text); return null; end $$`,
  `create trigger circuit_changed after update on circuits
    for each row execute function notify_circuit_changed()`,
  `create function notify_session_ended() returns trigger language plpgsql as
    $$ begin perform pg_notify('session_ended', old.token_hash); return null; end $$`,
  `create trigger session_ended after delete on sessions
    for each row execute function notify_session_ended()`,
];

export async function firstSchema(db: Kysely<unknown>, onPostgres: boolean): Promise<void> {
  for (const statement of [...SCHEMA, ...(onPostgres ? POSTGRES_TRIGGERS : SQLITE_TRIGGERS)])
    await sql.raw(statement).execute(db);
}
