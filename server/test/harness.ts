import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { readSettings } from '../src/lib/settings';
import { startServer } from '../src/main';
import { clientOf, signInAt } from './client';

/** A PostgreSQL on which the suite may create and drop databases. Without it, the suite runs on SQLite. */
export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

async function askPostgres(statement: string, url = POSTGRES_URL) {
  const client = new pg.Client(url);
  await client.connect();
  try {
    return (await client.query(statement)).rows;
  } finally {
    await client.end();
  }
}

/** Settings for an empty data folder and an empty database, and a way to remove both. */
export async function freshStorage() {
  const env: Record<string, string> = { PORT: '0', DATA_DIR: mkdtempSync(join(tmpdir(), 'racetrack-test-')) };
  const database = `racetrack_${randomUUID().replaceAll('-', '')}`;
  if (POSTGRES_URL) {
    await askPostgres(`create database ${database}`);
    env.DATABASE_URL = Object.assign(new URL(POSTGRES_URL), { pathname: database }).href;
  }
  async function remove() {
    rmSync(env.DATA_DIR!, { recursive: true, force: true });
    if (POSTGRES_URL) await askPostgres(`drop database ${database} with (force)`);
  }
  return { env, database, remove };
}

/**
 * A real server on a free loopback port. It gets storage of its own, which `close` removes, unless `env` names a
 * DATA_DIR: pass another server's `env` to restart it, or to run beside it.
 */
export async function startTestServer(env: Record<string, string> = {}, options: { webDir?: string } = {}) {
  const storage = env.DATA_DIR ? undefined : await freshStorage();
  const allEnv = { CODES_PER_ADDRESS: '1000', CODES_PER_NETWORK: '10000', ...storage?.env, ...env };
  let printed = '';
  const output = { write: (text: string) => void (printed += text) };
  const running = await startServer(readSettings(allEnv), { ...options, output });
  return {
    url: running.url,
    env: allEnv as Record<string, string>,
    services: running.services,
    /** Its log, and the sign-in codes. */
    printed: () => printed,
    nobody: clientOf(running.url),
    signIn: (email: string) => signInAt(running.url, email, () => printed),
    /** Stops it and keeps its storage. */
    stop: running.close,
    async close() {
      await running.close();
      await storage?.remove();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
