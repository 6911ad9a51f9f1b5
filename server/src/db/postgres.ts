import { PostgresDialect, type Dialect, type PostgresPoolClient } from 'kysely';
import pg from 'pg';

/** Bounds what each connection keeps prepared. Statements beyond it are parsed at each use. */
const PREPARED_STATEMENTS = 300;

/** A database that vanished without a word would otherwise hold requests until TCP gives up. */
const ANSWER_WITHIN_MS = 30_000;

export function connectionOptions(url: string): pg.ClientConfig {
  return {
    connectionString: url,
    application_name: 'racetrack',
    connectionTimeoutMillis: 5_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    // A frozen instance must not keep a circuit locked against the others.
    idle_in_transaction_session_timeout: 60_000,
  };
}

/** Node ends the process on an `error` event that nobody hears. The query that met the fault reports it. */
const leaveToQueries = (): void => {};

export function postgresDialect(url: string): Dialect {
  // In pipeline mode `pg` drops a connection whose query timed out. Otherwise it would be lent out again, still stuck.
  const pool = new pg.Pool({ ...connectionOptions(url), idleTimeoutMillis: 300_000, pipeline: true });
  pool.on('error', leaveToQueries).on('connect', (client) => client.on('error', leaveToQueries));

  const names = new Map<string, string>();
  function statementName(text: string): string | undefined {
    if (!names.has(text) && names.size < PREPARED_STATEMENTS) names.set(text, `s${names.size}`);
    return names.get(text);
  }

  function configFor(text: string, values: unknown[]): pg.QueryConfig & { query_timeout?: number } {
    if (values.length > 0)
      return { text, values, name: statementName(text), query_timeout: ANSWER_WITHIN_MS };
    // Other statements without values belong to migrations, which may take long or wait for another instance's.
    return /^(begin|commit|rollback)$/.test(text) ? { text, query_timeout: ANSWER_WITHIN_MS } : { text };
  }

  // Kysely tells connections apart by the identity of these objects.
  const preparing = new WeakMap<pg.PoolClient, PostgresPoolClient>();
  async function connect(): Promise<PostgresPoolClient> {
    const client = await pool.connect();
    let connection = preparing.get(client);
    if (!connection) {
      const query = (text: string, values: unknown[]) => client.query(configFor(text, values));
      // Kysely's type also has a form of `query` for cursors, which nothing here uses.
      connection = {
        query,
        release: (destroy?: boolean) => client.release(destroy),
      } as unknown as PostgresPoolClient;
      preparing.set(client, connection);
    }
    return connection;
  }

  return new PostgresDialect({ pool: { connect, end: () => pool.end() } });
}
